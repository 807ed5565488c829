import { parseISO } from 'date-fns/parseISO';
import { dayCount, dayStart, MINUTE, type Day, type DayRange, type Span } from '../days';
import type { DaySpan, Frame, Grain, Period } from './types';

const DIARY_DAYS = 14;

// The most periods of each grain that a chart or a table has room for, finest first.
type Room = [Grain, number][];
const CHART_ROOM: Room = [
  ['day', 45],
  ['week', 53],
  ['month', Infinity],
];
const TABLE_ROOM: Room = [
  ['day', 7],
  ['week', 13],
  ['month', 13],
  ['quarter', 13],
  ['year', Infinity],
];

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

/** Each day's bounds. It uses plain Dates, since without a JIT date-fns costs more than all the figures. */
export function daysOf(range: DayRange): DaySpan[] {
  const first = parseISO(range.from);
  const days: DaySpan[] = [];
  for (let start = first, count = dayCount(range); days.length < count;) {
    const end = new Date(first.getFullYear(), first.getMonth(), first.getDate() + days.length + 1);
    const day = `${start.getFullYear()}-${twoDigits(start.getMonth() + 1)}-${twoDigits(start.getDate())}`;
    days.push({ day, startAt: start.getTime(), endAt: end.getTime() });
    start = end;
  }
  return days;
}

export const minutesOf = ({ startAt, endAt }: Span): number => (endAt - startAt) / MINUTE;

/** What two spans share. Where they share nothing, it has no length. */
export function overlapOf(a: Span, b: Span): Span {
  const startAt = Math.max(a.startAt, b.startAt);
  return { startAt, endAt: Math.max(startAt, Math.min(a.endAt, b.endAt)) };
}

export const overlaps = (a: Span, b: Span): boolean => a.startAt < b.endAt && b.startAt < a.endAt;

/** From the first of these days to the end of the last. */
export const spanOfDays = (days: DaySpan[]): Span => ({
  startAt: days[0]!.startAt,
  endAt: days[days.length - 1]!.endAt,
});

/** For each day, the rows that begin on it. The rows must be in order of their start. */
export function begunOn<Row extends Span>(days: DaySpan[], rows: Row[]): Row[][] {
  let next = 0;
  return days.map(({ startAt, endAt }) => {
    while (next < rows.length && rows[next]!.startAt < startAt) next += 1;
    const first = next;
    while (next < rows.length && rows[next]!.startAt < endAt) next += 1;
    return rows.slice(first, next);
  });
}

/** For each day, the rows that reach into it. The rows must be in order of their start. */
export function reachingInto<Row extends Span>(days: DaySpan[], rows: Row[]): Row[][] {
  const found = days.map((): Row[] => []);
  let first = 0;
  for (const row of rows) {
    while (first < days.length && days[first]!.endAt <= row.startAt) first += 1;
    for (let index = first; index < days.length && days[index]!.startAt < row.endAt; index += 1)
      found[index]!.push(row);
  }
  return found;
}

function periodOf(days: DaySpan[], offset: number, until: number): Period {
  const first = days[offset]!;
  const last = days[until - 1]!;
  return {
    from: first.day,
    to: last.day,
    startAt: first.startAt,
    endAt: last.endAt,
    offset,
    days: until - offset,
  };
}

const CALENDAR_STARTS = { month: /-01$/, quarter: /-(01|04|07|10)-01$/, year: /-01-01$/ };

/** Where each period begins. Weeks are counted back from the last day, so that the latest is a whole one. */
function periodStarts(days: DaySpan[], grain: Grain): number[] {
  const starts = [0];
  for (let index = 1; index < days.length; index += 1) {
    const begins =
      grain === 'day' ||
      (grain === 'week' ? (days.length - index) % 7 === 0 : CALENDAR_STARTS[grain].test(days[index]!.day));
    if (begins) starts.push(index);
  }
  return starts;
}

export const periodsOf = (days: DaySpan[], grain: Grain): Period[] =>
  periodStarts(days, grain).map((offset, index, starts) =>
    periodOf(days, offset, starts[index + 1] ?? days.length),
  );

const finestGrain = (days: DaySpan[], room: Room): Grain =>
  room.find(([grain, most]) => periodStarts(days, grain).length <= most)![0];

/** Cuts a range into days and periods. A screen may name the charts' grain; a report takes what fits. */
export function frameOf(baby: { birthDate: Day }, range: DayRange, now: number, chartGrain?: Grain): Frame {
  const days = daysOf(range);
  const whole = periodOf(days, 0, days.length);
  const middle = Math.floor(days.length / 2);
  const grain = chartGrain ?? finestGrain(days, CHART_ROOM);
  const tableGrain = finestGrain(days, TABLE_ROOM);
  return {
    now,
    days,
    whole,
    lived: overlapOf(whole, { startAt: dayStart(baby.birthDate), endAt: now }),
    halves: middle > 0 ? [periodOf(days, 0, middle), periodOf(days, middle, days.length)] : null,
    grain,
    series: periodsOf(days, grain),
    tableGrain,
    table: periodsOf(days, tableGrain),
    diary: days.slice(-DIARY_DAYS),
  };
}
