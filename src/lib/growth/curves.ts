import { range, sort } from 'd3-array';
import type { Sex } from '../records';
import { LAST_LYING_DAY, LAST_TABLE_DAY, lmsAt, type Measure } from './tables';

const PERCENTILE_CURVES = [3, 15, 50, 85, 97] as const;

const Z_OF_CURVE = { 3: -1.880794, 15: -1.036433, 50: 0, 85: 1.036433, 97: 1.880794 };
const SEGMENTS = 40;

export interface PercentileCurve {
  percentile: (typeof PERCENTILE_CURVES)[number];
  points: { ageDays: number; value: number }[];
}

/** Closer together at the young end, where the curves bend most, and on both sides of the step to standing. */
function daysToDraw(first: number, last: number): number[] {
  const spread = range(SEGMENTS + 1).map((step) =>
    Math.round(first + (last - first) * (step / SEGMENTS) ** 1.6),
  );
  const days = new Set([...spread, LAST_LYING_DAY, LAST_LYING_DAY + 1]);
  return sort(days).filter((day) => day >= first && day <= last);
}

/** The five curves over as much of these ages as the tables cover. */
export function percentileCurves(
  sex: Sex,
  measure: Measure,
  fromDay: number,
  toDay: number,
): PercentileCurve[] {
  const days = daysToDraw(Math.max(0, Math.ceil(fromDay)), Math.min(LAST_TABLE_DAY, Math.floor(toDay)));
  const rows = days.map((ageDays) => ({ ageDays, ...lmsAt(sex, measure, ageDays) }));
  return PERCENTILE_CURVES.map((percentile) => ({
    percentile,
    points: rows.map(({ ageDays, l, m, s }) => ({
      ageDays,
      value: m * (1 + l * s * Z_OF_CURVE[percentile]) ** (1 / l),
    })),
  }));
}
