import { hasFlow, type FlowPoint } from './flow';

const REFILL_ML = 10;
const REFILL_SECONDS = 5;

/** Readings are hundredths, so this forgives floating point and nothing else. */
const isRefillSized = (ml: number) => ml > REFILL_ML - 0.005;

type Level = FlowPoint & { remainingMl: number };

export const hasLevel = (point: FlowPoint): point is Level => point.remainingMl !== null;

/** Whether the levels from `start` on pass the test for 5 s. */
function lasts(levels: Level[], start: number, test: (ml: number) => boolean): boolean {
  const lastSecond = levels[start]!.ts + REFILL_SECONDS - 1;
  for (let at = start; at < levels.length; at += 1) {
    if (!test(levels[at]!.remainingMl)) return false;
    if (levels[at]!.ts >= lastSecond) return true;
  }
  return false;
}

/** A bottle that is tilted reads low for a moment, and coming back from that is no refill. */
function isDip(levels: Level[], start: number, from: number): boolean {
  const until = levels[start]!.ts + REFILL_SECONDS;
  for (let at = start + 1; at < levels.length && levels[at]!.ts < until; at += 1) {
    if (!isRefillSized(Math.abs(from - levels[at]!.remainingMl))) return true;
  }
  return false;
}

/**
 * The first level less the one at `endTs`, with what was drunk before each refill added.
 * Points after `endTs` only show whether a change lasted. Null if no level was read.
 */
export function suckedVolume(points: FlowPoint[], endTs: number): number | null {
  const levels = points.filter(hasLevel);
  if (!levels[0]) return null;
  let drunkBefore = 0;
  let full = levels[0].remainingMl;
  let level = full;
  // Milk that is poured away before a refill goes without flow, and was not drunk.
  let drunkTo = full;
  let pouring = false;

  for (let at = 0; at < levels.length && levels[at]!.ts <= endTs; at += 1) {
    const point = levels[at]!;
    const ml = point.remainingMl;
    if (isRefillSized(ml - drunkTo)) {
      const from = drunkTo;
      if (!lasts(levels, at, (later) => isRefillSized(later - from))) continue;
      drunkBefore += full - drunkTo;
      full = drunkTo = ml;
      pouring = true;
    } else if (isRefillSized(level - ml) && isDip(levels, at, level)) {
      continue;
    } else if (pouring && (ml >= full || point.flowMlMin === 0)) {
      full = drunkTo = ml;
    } else if (hasFlow(point)) {
      drunkTo = Math.min(drunkTo, ml);
      pouring = false;
    }
    level = ml;
  }
  return Math.round((drunkBefore + Math.max(0, full - level)) * 100) / 100;
}
