import type { Span } from '@/lib/days';

export interface TimedValue {
  at: number;
  value: number;
}

/** Puts a null between points that lie too far apart to be joined. */
export function breakAtGaps(points: readonly TimedValue[], longestStep: number) {
  const broken: (TimedValue | null)[] = [];
  let last = Infinity;
  for (const point of points) {
    if (point.at - last > longestStep) broken.push(null);
    broken.push(point);
    last = point.at;
  }
  return broken;
}

/** The stretches of `whole`, longer than `least`, that no span covers. Spans come in order of their starts. */
export function uncovered(spans: readonly Span[], whole: Span, least: number) {
  const gaps: Span[] = [];
  let reached = whole.startAt;
  for (const { startAt, endAt } of [...spans, { startAt: whole.endAt, endAt: whole.endAt }]) {
    const next = Math.min(startAt, whole.endAt);
    if (next - reached > least) gaps.push({ startAt: reached, endAt: next });
    reached = Math.max(reached, endAt);
  }
  return gaps;
}
