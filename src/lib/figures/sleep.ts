import type { Day, Span } from '../days';
import type { Sleep } from '../records';
import type { Stage } from '../samples';
import type { Coverage, Extremes, Trend } from './types';

/** What the figures need of a sleep session. */
export type SleepRow = Pick<Sleep, 'startAt' | 'endAt' | 'score' | 'stages' | `${Stage}Min`>;

export type StageMinutes = Record<Stage, number>;

export interface SleepStats {
  /** Minutes inside sessions, and sessions begun. */
  totals: { minutes: number; sessions: number };
  minutesPerDay: number;
  stagesPerDay: StageMinutes;
  sessionsPerDay: number;
  /** The least and the most sleep in a day. */
  dayMinutes: Extremes;
  /** The average of each day's longest session, in minutes. */
  longestPerDay: number | null;
  /** The longest session of all. */
  longest: number | null;
  /** The mean over sessions. */
  score: number | null;
}

export interface SleepDay {
  date: Day;
  partial: boolean;
  minutes: number;
  sessions: number;
}

export interface Night extends Span {
  stages: StageMinutes;
  /** Cut to the range. */
  sleeps: SleepRow[];
}

export interface SleepFigures extends Trend<SleepStats> {
  /** The sessions that reach into the range, also one begun the evening before. */
  sessions: number;
  byDay: SleepDay[];
  /** Of the minutes that have a sleep stage. */
  coverage: Coverage;
  latestNight: Night | null;
  /** The sessions of the diary's days. They may cross midnight. */
  diary: Span[];
}
