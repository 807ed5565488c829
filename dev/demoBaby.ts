import { dayOf, dayStart, shiftDay } from '@/lib/days';
import { simulateBaby, type Simulation } from '../test/sim/baby';

export interface DemoBaby extends Partial<Simulation> {
  ageDays?: number;
  /** How many days before today the recording starts. All of them if left out. */
  days?: number;
}

/** A simulated baby of about four months, up to `now`. */
export function demoBaby(now: number, { ageDays = 115, days = ageDays, ...rest }: DemoBaby = {}) {
  const daysAgo = (count: number) => shiftDay(dayOf(now), -count);
  return simulateBaby({
    seed: 1,
    sex: 'female',
    birthDate: daysAgo(ageDays),
    from: dayStart(daysAgo(days)),
    to: now,
    ...rest,
  });
}
