import { sideOf, type Limit, type Side } from './alerts';
import { MINUTE, SECOND } from './days';
import { POSITIONS, readingOf, type Metric, type Position, type Sample, type Vital } from './samples';

const LIVE_FOR = 3 * MINUTE;
/** Two phones' clocks may differ this much. */
const CLOCK_SLACK = 2 * MINUTE;

export interface Reading {
  value: number | Position;
  /** Never negative. Null when it is stamped so far ahead that its age cannot be known. */
  age: number | null;
}

export interface Tile {
  /** `missing`: packets still arrive, but the latest lacks this reading. */
  state: 'live' | 'stale' | 'missing';
  /** The latest there is. */
  reading: Reading | null;
  /** Where a live reading lies outside the limits. */
  outside: Side | null;
}

const ageOf = (at: number, now: number) => (at - now > CLOCK_SLACK ? null : Math.max(0, now - at));

export const isLive = (at: number, now: number) => (ageOf(at, now) ?? Infinity) <= LIVE_FOR;

function valueOf(sample: Sample, metric: Metric) {
  if (metric !== 'position') return readingOf(sample, metric);
  return sample.position === null ? null : (POSITIONS[sample.position] ?? null);
}

function sideOutside({ value }: Reading, limit: Limit): Side | null {
  if (!limit.enabled) return null;
  if (typeof value === 'number') return sideOf(value, limit);
  return value === 'prone' ? 'prone' : null;
}

/** What a tile may say, from the latest samples, oldest first. It ages from its own reading alone. */
export function tileOf(samples: readonly Sample[], metric: Metric, limit: Limit, now: number): Tile {
  const last = samples.at(-1);
  const source = samples.findLast((sample) => valueOf(sample, metric) !== null);
  const reading = source ? { value: valueOf(source, metric)!, age: ageOf(source.ts * SECOND, now) } : null;

  if (!last || !isLive(last.ts * SECOND, now)) return { state: 'stale', reading, outside: null };
  if (!reading || source !== last) return { state: 'missing', reading, outside: null };
  return { state: 'live', reading, outside: sideOutside(reading, limit) };
}

/** One value for each of the minutes up to the last sample, with null where there was no reading. */
export function recentValues(samples: readonly Sample[], vital: Vital, minutes: number): (number | null)[] {
  const values = new Array<number | null>(minutes).fill(null);
  const end = samples.at(-1)?.ts ?? 0;
  for (const sample of samples) {
    const slot = minutes - 1 - Math.round((end - sample.ts) / 60);
    if (slot >= 0) values[slot] = readingOf(sample, vital);
  }
  return values;
}
