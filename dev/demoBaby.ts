import { dayOf, dayStart, shiftDay } from '@/lib/days';
import { simulateBaby, type Simulation } from '../test/sim/baby';

interface DemoBaby extends Partial<Simulation> {
  ageDays?: number;
  /** How many days before today the recording starts. All of them if left out. */
  days?: number;
}

/** A simulated baby of about four months, up to `now`. */
export function demoSimulation(
  now: number,
  { ageDays = 115, days = ageDays, ...rest }: DemoBaby = {},
): Simulation {
  const daysAgo = (count: number) => shiftDay(dayOf(now), -count);
  return {
    seed: 1,
    sex: 'female',
    birthDate: daysAgo(ageDays),
    from: dayStart(daysAgo(days)),
    to: now,
    ...rest,
  };
}

export const demoBaby = (now: number, options?: DemoBaby) => simulateBaby(demoSimulation(now, options));
