import { range, union } from 'd3-array';
import type { Span } from '../days';
import type { Stage } from '../samples';
import { NIGHT_HOURS } from '../summaries';
import { overlaps } from './frame';
import { cutSleep, stageTotals, type SleepRow } from './sleepParts';
import type { Frame } from './types';

export interface Night extends Span {
  stages: Record<Stage, number>;
  /** Cut to the range. */
  sleeps: SleepRow[];
}

/** The night that has this midnight in it. */
function nightAround(midnight: number): Span {
  const startAt = new Date(midnight - 1).setHours(NIGHT_HOURS.from, 0, 0, 0);
  return { startAt, endAt: new Date(midnight).setHours(NIGHT_HOURS.until) };
}

/**
 * The last night with sleep whose morning is in the range; failing that, the range's last evening.
 * Takes the sessions that reach into each of the frame's days.
 */
export function latestNight(frame: Frame, slept: SleepRow[][]): Night | null {
  for (const morning of [...range(slept.length).reverse(), slept.length]) {
    const night = nightAround(frame.days[morning]?.startAt ?? frame.whole.endAt);
    const found = [...union(slept[morning - 1] ?? [], slept[morning] ?? [])]
      .filter((sleep) => overlaps(sleep, night))
      .map((sleep) => cutSleep(sleep, frame.whole));
    if (!found[0]) continue;
    const endAt = Math.max(...found.map((sleep) => sleep.endAt));
    return { startAt: found[0].startAt, endAt, stages: stageTotals(found), sleeps: found };
  }
  return null;
}
