import { sort } from 'd3-array';
import { daysBetween, type Day } from '../days';
import type { Measurement } from '../records';
import { growthAge, standing, type GrowingBaby } from './percentiles';
import type { Measure } from './tables';

const WEEK_DAYS = 7;

export interface Gain {
  since: Day;
  days: number;
  /** In kg or cm. */
  change: number;
  /** Null under a week apart, where scaling up would make a feed's worth of weight look like a trend. */
  perWeek: number | null;
}

export interface GrowthPoint {
  /** The measurement's id. */
  id: string;
  date: Day;
  measure: Measure;
  value: number;
  /** The age that it is plotted at. */
  ageDays: number;
  corrected: boolean;
  z: number | null;
  percentile: number | null;
  /** Since the last earlier day with this measure. */
  gain: Gain | null;
}

type Dated = Pick<GrowthPoint, 'date' | 'value'>;

export function gainBetween(earlier: Dated, later: Dated): Gain {
  const days = daysBetween(earlier.date, later.date);
  const change = later.value - earlier.value;
  return {
    since: earlier.date,
    days,
    change,
    perWeek: days < WEEK_DAYS ? null : (change * WEEK_DAYS) / days,
  };
}

/** One measure's values, oldest first. A measurement that left it blank gives no point. */
export function growthPoints(
  baby: GrowingBaby,
  measurements: readonly Measurement[],
  measure: Measure,
): GrowthPoint[] {
  const points: GrowthPoint[] = [];
  let previous: GrowthPoint | undefined;
  const inOrder = sort(
    measurements,
    (entry) => entry.date,
    (entry) => entry.updatedAt,
  );
  for (const { id, date, [measure]: value } of inOrder) {
    if (value === null) continue;
    if (points.at(-1)?.date !== date) previous = points.at(-1);
    const { days: ageDays, corrected } = growthAge(baby, date);
    const place = standing(baby, measure, date, value) ?? { z: null, percentile: null };
    const gain = previous ? gainBetween(previous, { date, value }) : null;
    points.push({ id, date, measure, value, ageDays, corrected, ...place, gain });
  }
  return points;
}

/** A gain in weight reads better in grams or ounces. */
export const gainQuantity = (measure: Measure) => (measure === 'weightKg' ? 'weightGain' : measure);
