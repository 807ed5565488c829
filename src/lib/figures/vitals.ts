import type { Span } from '../days';
import type { Position, Vital } from '../samples';
import type { Coverage, Extremes, Trend } from './types';

type Limit = { enabled: boolean; low: number | null; high: number | null };

export interface VitalStats extends Extremes {
  readings: number;
  /** Over every reading, part days included: it rests on `daysWithData`. */
  mean: number;
}

export interface VitalTrend extends Trend<VitalStats> {
  /** For each of the 24 hours on the clock. */
  typicalDay: (VitalStats | null)[];
  /** Shares of the readings, against today's limits. A reading on a limit is inside. */
  shares: { below: number; inside: number; above: number } | null;
  /** The share of the lived range that has this reading. */
  tracked: number;
}

export interface PositionSplit {
  readings: number;
  shares: Record<Position, number>;
}

export interface Episode {
  /** From 1, oldest first: the number in its marker. */
  number: number;
  metric: Vital | 'position';
  side: 'low' | 'high' | 'prone';
  startAt: number;
  /** Null while it is open. */
  endedAt: number | null;
  /** From opening until it ended, or until now. */
  minutes: number;
  /** Null for the prone position. */
  extreme: number | null;
  limit: number | null;
  /** It was over before its readings reached a phone. */
  missed: boolean;
  acknowledged: { name: string | null; at: number } | null;
}

export interface EpisodeChart extends Span {
  episode: Episode & { metric: Vital; limit: number };
  /** The episode's readings, with a quarter of an hour on either side. */
  points: { at: number; value: number }[];
}

export interface VitalsFigures extends Record<Vital, VitalTrend> {
  limits: Record<Vital | 'position', Limit>;
  /** Of the minutes that have any vital or a position. */
  coverage: Coverage;
  /** Night is 20:00 to 06:00 on the clock, so the split tells nothing about sleep. */
  positions: Record<'night' | 'day' | 'all', PositionSplit | null>;
  /** Every episode that opened in the range. */
  alerts: Episode[];
  /** The two longest episodes that have readings to draw. */
  episodeCharts: EpisodeChart[];
}
