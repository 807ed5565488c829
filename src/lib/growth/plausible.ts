import type { Day } from '../days';
import { growthAge, zScore, type GrowingBaby } from './percentiles';
import { LAST_TABLE_DAY, type Measure } from './tables';

const MAX_Z = 5;

// Outside the tables: less than the smallest baby known to have lived, and more than a large adult.
const LEAST = { weightKg: 0.2, heightCm: 20, headCm: 14 };
const MOST = { weightKg: 150, heightCm: 220, headCm: 70 };

/** The way in which a value is too far out to be anything but a slip, or null if it may be true. */
export function implausibility(
  baby: GrowingBaby,
  measure: Measure,
  day: Day,
  value: number,
): 'tooLow' | 'tooHigh' | null {
  const { days } = growthAge(baby, day);
  const z = zScore(baby.sex, measure, Math.min(Math.max(days, 0), LAST_TABLE_DAY), value);
  if (days < 0 ? value < LEAST[measure] : z < -MAX_Z) return 'tooLow';
  if (days > LAST_TABLE_DAY ? value > MOST[measure] : z > MAX_Z) return 'tooHigh';
  return null;
}
