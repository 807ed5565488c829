import type { Day } from '../days';
import type { Extremes, Trend } from './types';

export interface FeedingTotals {
  feeds: number;
  bottleFeeds: number;
  breastfeeds: number;
  bottleMl: number;
  breastMin: number;
}

export interface BottleStats {
  mlPerDay: number;
  feedsPerDay: number;
  /** The smallest and largest day's volume, so that a week or month hides neither. */
  dayMl: Extremes;
  /** The rest are means over feeds, null where no feed has the value. */
  mlPerFeed: number | null;
  minutesPerFeed: number | null;
  flowMlMin: number | null;
  liquidTempC: number | null;
  score: number | null;
  /** The days that those means rest on. */
  days: number;
}

export interface BreastStats {
  minutesPerDay: number;
  feedsPerDay: number;
  dayMinutes: Extremes;
  minutesPerFeed: number | null;
}

export interface FeedingStats {
  totals: FeedingTotals;
  feedsPerDay: number;
  /** Null for a period without a feed of that kind. */
  bottle: BottleStats | null;
  breast: BreastStats | null;
}

export interface FeedingDay extends FeedingTotals {
  date: Day;
  partial: boolean;
}

export interface FeedingFigures extends Trend<FeedingStats> {
  /** The days that have data, oldest first. */
  byDay: FeedingDay[];
  /** The feeds begun on the diary's days. */
  diary: { at: number; source: 'bottle' | 'breast' }[];
}
