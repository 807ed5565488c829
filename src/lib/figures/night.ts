import { range, union } from 'd3-array';
import { MINUTE, type Span } from '../days';
import type { Sleep } from '../records';
import type { Stage } from '../samples';
import { countStages, type StageMinutes } from '../sleep';
import { NIGHT_HOURS } from '../summaries';
import { overlapOf, overlaps } from './frame';
import { totalOf } from './trend';
import type { Frame } from './types';

/** What the figures need of a sleep session. */
export type SleepRow = Span & StageMinutes & Pick<Sleep, 'score' | 'stages'>;

export interface Night extends Span {
  stages: Record<Stage, number>;
  /** Cut to the range. */
  sleeps: SleepRow[];
}

export const stageTotals = (rows: StageMinutes[], over = 1): Record<Stage, number> => ({
  awake: totalOf(rows, 'awakeMin') / over,
  light: totalOf(rows, 'lightMin') / over,
  deep: totalOf(rows, 'deepMin') / over,
  rem: totalOf(rows, 'remMin') / over,
});

const sharedOut = (sleep: SleepRow, share: number): StageMinutes => ({
  awakeMin: sleep.awakeMin * share,
  lightMin: sleep.lightMin * share,
  deepMin: sleep.deepMin * share,
  remMin: sleep.remMin * share,
});

/** The stages of some of a sleep's minutes. Where that is most of them, it is quicker to count the others. */
function countBetween(sleep: SleepRow, stages: string, first: number, until: number): StageMinutes {
  if (until - first < stages.length / 2) return countStages(stages.slice(first, until));
  const others = countStages(stages.slice(0, first) + stages.slice(until));
  return {
    awakeMin: sleep.awakeMin - others.awakeMin,
    lightMin: sleep.lightMin - others.lightMin,
    deepMin: sleep.deepMin - others.deepMin,
    remMin: sleep.remMin - others.remMin,
  };
}

/** The part of a sleep inside a span. Without a hypnogram, its stages are shared out in proportion. */
export function cutSleep(sleep: SleepRow, span: Span): SleepRow {
  if (sleep.startAt >= span.startAt && sleep.endAt <= span.endAt) return sleep;
  const { startAt, endAt } = overlapOf(sleep, span);
  const first = Math.round((startAt - sleep.startAt) / MINUTE);
  const until = Math.round((endAt - sleep.startAt) / MINUTE);
  const { awakeMin, lightMin, deepMin, remMin } =
    sleep.stages === null
      ? sharedOut(sleep, (endAt - startAt) / (sleep.endAt - sleep.startAt) || 0)
      : countBetween(sleep, sleep.stages, first, until);
  const stages = sleep.stages?.slice(first, until) ?? null;
  return { startAt, endAt, score: sleep.score, stages, awakeMin, lightMin, deepMin, remMin };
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
