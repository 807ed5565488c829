import type { Day } from '../days';

type Measure = 'weightKg' | 'heightCm' | 'headCm';

export interface Gain {
  since: Day;
  days: number;
  change: number;
  /** Null between measurements under 7 days apart. */
  perWeek: number | null;
}

export interface GrowthPoint {
  date: Day;
  measure: Measure;
  value: number;
  /** The age to plot it at: corrected where `corrected` says so. */
  ageDays: number;
  corrected: boolean;
  z: number | null;
  percentile: number | null;
  gain: Gain | null;
  /** From before the range: a hollow point. */
  earlier: boolean;
}

export interface MeasureFigures {
  /** Oldest first. */
  points: GrowthPoint[];
  /** The last one in the range. */
  latest: GrowthPoint | null;
  /** Up to the latest, from the range's first point or else the one before it. */
  gain: Gain | null;
  /** The last point in each half of the range. */
  halves: [GrowthPoint | null, GrowthPoint | null];
}

export interface GrowthEntry extends Record<Measure, GrowthPoint | null> {
  date: Day;
  ageDays: number;
  earlier: boolean;
}

export interface GrowthFigures extends Record<Measure, MeasureFigures> {
  /** The table's rows, newest first. */
  entries: GrowthEntry[];
  entriesInRange: number;
}
