import { MINUTE, type Span } from '@/lib/days';
import type { Vital } from '@/lib/samples';
import { diceFor } from './dice';
import type { DayPlan, SimulatedBaby } from './routine';

/** Each comes back after so many days, so that any month has an episode or two. */
const EPISODES = [
  { vital: 'heartRate', every: 23, first: 14, hour: 18.7, peak: [190, 196], minutes: 6 },
  { vital: 'spo2', every: 29, first: 24, hour: 26.6, peak: [88.6, 90], minutes: 3.5 },
  { vital: 'skinTemp', every: 97, first: 61, hour: 21, peak: [38.2, 38.4], minutes: 70 },
] as const;

const LONG_GAP = { every: 37, first: 30, fromHour: 17.67, hours: 38.58 };

/** What goes wrong on a day: time without packets, and readings drawn toward an episode's peak. */
export function upsetsOf({ seed, calm }: SimulatedBaby, plan: DayPlan) {
  const dice = diceFor(seed, 'upsets', plan.age);
  const gapHour = LONG_GAP.fromHour - 24 * ((plan.age % LONG_GAP.every) - LONG_GAP.first);
  const gaps: Span[] = [{ startAt: plan.at(gapHour), endAt: plan.at(gapHour + LONG_GAP.hours) }];
  // The sensor comes off for a bath.
  if (dice.chance(0.06)) gaps.push({ startAt: plan.at(17.9), endAt: plan.at(dice.between(18.2, 18.4)) });
  const episodes = EPISODES.filter(({ every, first }) => !calm && plan.age % every === first).map(
    (episode) => ({
      ...episode,
      at: plan.at(episode.hour + dice.between(0, 1)),
      peak: dice.between(episode.peak[0], episode.peak[1]),
    }),
  );

  return {
    isSilent: (at: number) => !calm && gaps.some((gap) => at >= gap.startAt && at < gap.endAt),
    /** A wriggle costs the optical readings for a minute. */
    losesContact: () => !calm && dice.chance(0.002),
    disturb(vital: Vital, at: number, usual: number): number {
      const episode = episodes.find((candidate) => candidate.vital === vital);
      if (!episode) return usual;
      const nearness = Math.exp(-(((at - episode.at) / (episode.minutes * MINUTE)) ** 2));
      return usual + (episode.peak - usual) * nearness;
    },
  };
}
