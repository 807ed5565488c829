import { MINUTE, type Span } from '../days';
import type { Sleep } from '../records';
import type { Stage } from '../samples';
import { countStages, type StageMinutes } from '../sleep';
import { minutesOf, spanOfDays } from './frame';
import { totalOf } from './trend';
import type { DaySpan } from './types';

/** What the figures need of a sleep session. */
export type SleepRow = Span & StageMinutes & Pick<Sleep, 'score' | 'stages'>;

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

const without = (sleep: SleepRow, part: StageMinutes): StageMinutes => ({
  awakeMin: sleep.awakeMin - part.awakeMin,
  lightMin: sleep.lightMin - part.lightMin,
  deepMin: sleep.deepMin - part.deepMin,
  remMin: sleep.remMin - part.remMin,
});

/** A sleep before and after an instant inside it. Without a hypnogram, its stages are shared out in proportion. */
function splitSleep(sleep: SleepRow, at: number): [before: SleepRow, after: SleepRow] {
  const minute = Math.round((at - sleep.startAt) / MINUTE);
  const before = { startAt: sleep.startAt, endAt: at, stages: sleep.stages?.slice(0, minute) ?? null };
  const after = { startAt: at, endAt: sleep.endAt, stages: sleep.stages?.slice(minute) ?? null };
  // Counting is slow, so only the shorter part is counted.
  const shorter = minutesOf(before) < minutesOf(after) ? before : after;
  const counted =
    shorter.stages === null
      ? sharedOut(sleep, minutesOf(shorter) / minutesOf(sleep))
      : countStages(shorter.stages);

  function partOf(part: typeof before): SleepRow {
    const { startAt, endAt, stages } = part;
    const { awakeMin, lightMin, deepMin, remMin } = part === shorter ? counted : without(sleep, counted);
    return { startAt, endAt, score: sleep.score, stages, awakeMin, lightMin, deepMin, remMin };
  }
  return [partOf(before), partOf(after)];
}

/** The part of a sleep inside a span that it reaches into. */
export function cutSleep(sleep: SleepRow, { startAt, endAt }: Span): SleepRow {
  const rest = sleep.startAt < startAt ? splitSleep(sleep, startAt)[1] : sleep;
  return rest.endAt > endAt ? splitSleep(rest, endAt)[0] : rest;
}

/** Sleeps, in order of their start, cut at each midnight. Where two sensors' sessions overlap, a minute is in one part. */
export function dayParts(days: DaySpan[], sleeps: SleepRow[]): SleepRow[][] {
  const parts = days.map((): SleepRow[] => []);
  const uncounted = spanOfDays(days);
  let index = 0;
  for (const sleep of sleeps) {
    if (sleep.endAt <= uncounted.startAt || uncounted.startAt === uncounted.endAt) continue;
    let rest = cutSleep(sleep, uncounted);
    while (days[index]!.endAt <= rest.startAt) index += 1;
    for (; rest.endAt > days[index]!.endAt; index += 1) {
      const halves = splitSleep(rest, days[index]!.endAt);
      parts[index]!.push(halves[0]);
      rest = halves[1];
    }
    parts[index]!.push(rest);
    uncounted.startAt = rest.endAt;
  }
  return parts;
}
