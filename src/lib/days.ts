import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `YYYY-MM-DD`. Days are cut in the phone's time zone, and sort as text. */
export type Day = string;

/** A run of days that includes both ends. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Epoch milliseconds from `startAt` up to, but not including, `endAt`. */
export interface Span {
  startAt: number;
  endAt: number;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** A length of time. A day of the calendar can be an hour shorter or longer: see `daySpan`. */
export const DAY = 24 * HOUR;

export const dayOf = (instant: number | Date): Day => lightFormat(instant, 'yyyy-MM-dd');

/** The day's first instant. */
export const dayStart = (day: Day): number => parseISO(day).getTime();

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(parseISO(day), days));

/** How many days `to` lies after `from`. From the birth date this is the age, day 0 at birth. */
export const daysBetween = (from: Day, to: Day): number =>
  // A bare date parses as UTC, where every day has 24 hours.
  (Date.parse(to) - Date.parse(from)) / DAY;

export const dayCount = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

export const rangeSpan = ({ from, to }: DayRange): Span => ({
  startAt: dayStart(from),
  endAt: dayStart(shiftDay(to, 1)),
});

/** 23, 24 or 25 hours long. */
export const daySpan = (day: Day): Span => rangeSpan({ from: day, to: day });

export const lastDays = (days: number, to: Day): DayRange => ({ from: shiftDay(to, 1 - days), to });

const readTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

// On Hermes, Date stays in the zone that the app started in, while Intl follows the phone.
const startingZone = 'HermesInternal' in globalThis ? readTimeZone() : null;

/** The IANA name of the zone that cuts days. It may build a formatter, so keep it out of loops. */
export const phoneTimeZone = (): string => startingZone ?? readTimeZone();
