import { MINUTE, type Span } from '../days';
import type { Sleep } from '../records';
import { STAGES, type Stage } from '../samples';

/** A hypnogram is stored as a letter for each minute. These are in the order of STAGES. */
export const STAGE_LETTERS = 'aldr';
export const NO_STAGE = '-';

export type StageMinutes = Pick<Sleep, 'awakeMin' | 'lightMin' | 'deepMin' | 'remMin'>;

export interface StageSpan extends Span {
  stage: Stage;
}

export function countStages(stages: string): StageMinutes {
  const count = (otherLetters: RegExp) => stages.replace(otherLetters, '').length;
  return {
    awakeMin: count(/[^a]+/g),
    lightMin: count(/[^l]+/g),
    deepMin: count(/[^d]+/g),
    remMin: count(/[^r]+/g),
  };
}

/** Each unbroken time in one stage. Minutes without a stage are in none. */
export function stageSpans({ startAt, stages }: Pick<Sleep, 'startAt' | 'stages'>): StageSpan[] {
  return [...(stages ?? '').matchAll(/(.)\1*/g)].flatMap(({ 0: letters, index }) => {
    const stage = STAGES[STAGE_LETTERS.indexOf(letters.charAt(0))];
    const from = startAt + index * MINUTE;
    return stage ? [{ stage, startAt: from, endAt: from + letters.length * MINUTE }] : [];
  });
}

export function sleepScore({ awakeMin, lightMin, deepMin, remMin }: StageMinutes): number {
  const total = awakeMin + lightMin + deepMin + remMin;
  // One division of whole numbers, so an exact half stays exact and rounds up.
  return total === 0 ? 0 : Math.round((100 * (deepMin + remMin) + 50 * lightMin) / total);
}
