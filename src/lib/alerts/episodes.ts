import { POSITIONS, readingOf, type Metric, type Sample } from '../samples';
import { DEFAULT_LIMITS, sideOf, type Limit, type Side } from './limits';

const READINGS_TO_OPEN: Record<Side, number> = { low: 2, high: 2, prone: 1 };
const READINGS_TO_RESOLVE = 3;
const PRONE = POSITIONS.indexOf('prone');

/** Readings further apart than this are not "in a row". */
export const RUN_BREAK_SECONDS = 5 * 60;

/** A metric's limits from the epoch second `since` on. */
export interface LimitChange extends Limit {
  metric: Metric;
  since: number;
}

/** A time past one limit, as the samples alone tell it. Its times are epoch seconds. */
export interface Episode {
  metric: Metric;
  side: Side;
  openedTs: number;
  endedTs: number | null;
  value: number | null;
  extreme: number | null;
  limit: number | null;
  /** The samples past the limit, from the one that opened it. */
  outside: Sample[];
}

function traceSide(
  samples: Sample[],
  history: LimitChange[],
  metric: Metric,
  side: Side,
  begun: Episode | undefined,
): Episode[] {
  const episodes = begun ? [begun] : [];
  const changes = history.filter((change) => change.metric === metric);
  const furthest = side === 'low' ? Math.min : Math.max;
  const tracedUntil = begun?.openedTs ?? -Infinity;
  let limit = DEFAULT_LIMITS[metric];
  let open = begun;
  let outsideRun: number[] = [];
  let insideRun = 0;
  let lastTs = -Infinity;

  function end(ts: number) {
    if (open) open.endedTs = ts;
    open = undefined;
    outsideRun = [];
  }

  function applyChangesUpTo(ts: number) {
    for (let change = changes[0]; change && change.since <= ts; change = changes[0]) {
      if (!change.enabled && change.since > tracedUntil) end(change.since);
      limit = change;
      changes.shift();
    }
  }

  for (const sample of samples) {
    const value = metric === 'position' ? sample.position : readingOf(sample, metric);
    if (value === null || sample.ts <= tracedUntil) continue;
    applyChangesUpTo(sample.ts);
    if (!limit.enabled) continue;
    if (sample.ts - lastTs > RUN_BREAK_SECONDS) {
      outsideRun = [];
      insideRun = 0;
    }
    lastTs = sample.ts;

    if (side === 'prone' ? value !== PRONE : sideOf(value, limit) !== side) {
      if (outsideRun.length > 0) outsideRun = [];
      insideRun += 1;
      if (open && insideRun >= READINGS_TO_RESOLVE) end(sample.ts);
      continue;
    }
    insideRun = 0;
    if (open) {
      open.outside.push(sample);
      if (open.extreme !== null) open.extreme = furthest(open.extreme, value);
    } else if (outsideRun.push(value) >= READINGS_TO_OPEN[side]) {
      const numbers =
        side === 'prone'
          ? { value: null, extreme: null, limit: null }
          : { value, extreme: furthest(...outsideRun), limit: limit[side] };
      open = { metric, side, openedTs: sample.ts, endedTs: null, outside: [sample], ...numbers };
      episodes.push(open);
    }
  }
  applyChangesUpTo(Infinity);
  return episodes;
}

/**
 * One metric's episodes in samples that are sorted by time. High and low are traced apart.
 * Those in `begun` are known to be open, and are carried on.
 */
export function traceEpisodes(
  samples: Sample[],
  history: LimitChange[],
  metric: Metric,
  begun: Episode[] = [],
): Episode[] {
  const sides: Side[] = metric === 'position' ? ['prone'] : ['low', 'high'];
  return sides.flatMap((side) =>
    traceSide(
      samples,
      history,
      metric,
      side,
      begun.find((each) => each.metric === metric && each.side === side),
    ),
  );
}
