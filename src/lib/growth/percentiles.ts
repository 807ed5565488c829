import { daysBetween, type Day } from '../days';
import type { Baby, Sex } from '../records';
import { LAST_TABLE_DAY, lmsAt, type Measure } from './tables';

/** What percentiles need to know of a baby. */
export type GrowingBaby = Pick<Baby, 'sex' | 'birthDate' | 'dueDate'>;

const FULL_TERM_MARGIN_DAYS = 21;
const LAST_CORRECTED_DAY = 730;

export interface GrowthAge {
  /** Negative before the due date of a baby whose age is corrected. */
  days: number;
  corrected: boolean;
}

/** The age that the tables are read at. Until age 2, a baby born over 3 weeks early counts from the due date. */
export function growthAge({ birthDate, dueDate }: GrowingBaby, day: Day): GrowthAge {
  const days = daysBetween(birthDate, day);
  const early = dueDate ? daysBetween(birthDate, dueDate) : 0;
  const corrected = early > FULL_TERM_MARGIN_DAYS && days <= LAST_CORRECTED_DAY;
  return { days: corrected ? days - early : days, corrected };
}

export function zScore(sex: Sex, measure: Measure, ageDays: number, value: number): number {
  const { l, m, s } = lmsAt(sex, measure, ageDays);
  return ((value / m) ** l - 1) / (l * s);
}

const TAIL_COEFFICIENTS = [1.330274429, -1.821255978, 1.781477937, -0.356563782, 0.31938153];

/** The normal distribution by Abramowitz and Stegun's formula 26.2.17, good to 0.00001 of a percentile. */
export function percentileOf(z: number): number {
  const step = 1 / (1 + 0.2316419 * Math.abs(z));
  const density = Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
  const tail = density * TAIL_COEFFICIENTS.reduce((sum, coefficient) => (sum + coefficient) * step, 0);
  return 100 * (z < 0 ? tail : 1 - tail);
}

export interface Standing {
  z: number;
  percentile: number;
}

/** Where a value stands among children of that sex and age. Null at an age that the tables do not cover. */
export function standing(baby: GrowingBaby, measure: Measure, day: Day, value: number): Standing | null {
  const { days } = growthAge(baby, day);
  if (days < 0 || days > LAST_TABLE_DAY) return null;
  const z = zScore(baby.sex, measure, days, value);
  return { z, percentile: percentileOf(z) };
}
