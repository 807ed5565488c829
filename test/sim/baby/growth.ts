import { shiftDay } from '@/lib/days';
import { LAST_TABLE_DAY, lmsAt, type Measure } from '@/lib/growth/tables';
import { roundTo } from '@/lib/units';
import type { LineOf } from '../../../dev/recording';
import { diceFor } from './dice';
import type { SimulatedBaby } from './routine';

/** Days from one weighing to the next. Length and head are measured every other time. */
const intervalAt = (age: number) => (age <= 126 ? 7 : age <= 392 ? 28 : 84);

/** The day's measurement, if the family takes one. Each measure keeps close to a WHO curve of its own. */
export function measurementLine(
  { seed, sex, birthDate }: SimulatedBaby,
  age: number,
): LineOf<'measurement'> | null {
  const interval = intervalAt(age);
  if (age < 0 || age > LAST_TABLE_DAY || age % interval !== 0) return null;
  const measured = (measure: Measure, digits: number) => {
    const z = diceFor(seed, measure).between(-0.5, 0.5) + diceFor(seed, measure, age).between(-0.03, 0.03);
    const { m, s } = lmsAt(sex, measure, age);
    return roundTo(m * (1 + s * z), digits);
  };
  const weighed = {
    type: 'measurement' as const,
    date: shiftDay(birthDate, age),
    weightKg: measured('weightKg', 2),
  };
  return age % (2 * interval) === 0
    ? { ...weighed, heightCm: measured('heightCm', 1), headCm: measured('headCm', 1) }
    : weighed;
}
