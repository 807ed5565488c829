import type { Day, DayRange, Span } from '../days';

export interface DaySpan extends Span {
  day: Day;
}

export type Grain = 'day' | 'week' | 'month' | 'quarter' | 'year';

/** A run of whole days. `offset` is the index of the first one in its frame's `days`. */
export interface Period extends DayRange, Span {
  offset: number;
  days: number;
}

/** A range cut up once, in the phone's zone, for every section to share. */
export interface Frame {
  now: number;
  days: DaySpan[];
  whole: Period;
  /** The part of the range that could hold data: from the day of birth until now. */
  lived: Span;
  /** Null for a range of one day. */
  halves: [Period, Period] | null;
  /** What one bar or point of a chart stands for. */
  grain: Grain;
  series: Period[];
  /** What one row of a table stands for. */
  tableGrain: Grain;
  table: Period[];
  /** The last 14 days of the range, or all of a shorter one. */
  diary: DaySpan[];
}

/** What a period's averages rest on. */
export interface Basis {
  daysWithData: number;
  /** The days that count toward per-day averages. */
  daysCounted: number;
  /** All its days with data are part days: draw it, and mark it. */
  partial: boolean;
}

/** `stats` is null where nothing was recorded: a break, never a zero. */
export interface PeriodFigures<Stats> extends Period, Basis {
  stats: Stats | null;
}

/** The same statistics for the whole range, its halves, each chart point and each table row. */
export interface Trend<Stats> {
  whole: PeriodFigures<Stats>;
  halves: [PeriodFigures<Stats>, PeriodFigures<Stats>] | null;
  series: PeriodFigures<Stats>[];
  table: PeriodFigures<Stats>[];
  today: Day;
  partDays: Day[];
  /** Most days were part days, so all of them count, and the figure must say so. */
  partDaysCounted: boolean;
}

export interface Extremes {
  min: number;
  max: number;
}

/** How much of the lived range the body sensor reported on. */
export interface Coverage {
  minutes: number;
  /** From 0 to 1. */
  share: number;
  /** The minutes of each of the frame's days. */
  dayMinutes: number[];
  /** Days that are at least 80% tracked. */
  fullDays: number;
  /** A share for each period of the frame's series; null before birth and in the future. */
  series: (number | null)[];
  /** Silences of more than 5 minutes, oldest first. They may cross midnight. */
  gaps: Span[];
}
