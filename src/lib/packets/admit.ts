import { greatest, least, max, sort } from 'd3-array';
import { hasLostTheTime, shiftFor, type ClockEvidence } from './clock';
import { byTime, type Packet } from './decode';
import { addStretch, BASE_STEP, byRunOrder, holds, isOnBeat, stretchesOf, type Run } from './runs';

export interface Admission<P> {
  /** The packets that are new, oldest first, each with its stored seq and the phone's time. */
  fresh: P[];
  changedRuns: Run[];
  /** A live packet did not follow the newest one, so the sensor holds packets that the phone lacks. */
  gap: boolean;
}

function withoutRepeats<P extends Packet>(packets: P[], known: Run[], period: number): P[] {
  const kept: P[] = [];
  let holder: Run | undefined;
  let previous: P | undefined;
  for (const packet of [...packets].sort(byTime)) {
    if (!holder || !holds(holder, packet, period)) holder = known.find((run) => holds(run, packet, period));
    if (holder) continue;
    if (!previous || byTime(previous, packet) !== 0) kept.push(packet);
    else if (packet.heardAt !== undefined && previous.heardAt === undefined) kept[kept.length - 1] = packet;
    previous = kept[kept.length - 1];
  }
  return kept;
}

/**
 * Sorts one sensor's packets into new ones and repeats. `known` must hold its newest run, and
 * every run that has or adjoins one of their seqs.
 */
export function admit<P extends Packet>(
  packets: P[],
  known: Run[],
  { period, ...clock }: { period: number } & Pick<ClockEvidence, 'now' | 'clockAhead'>,
): Admission<P> {
  const runs = known.map((run) => ({ ...run }));
  const changed = new Set<Run>();
  const fresh: P[] = [];
  let newest = greatest(runs, byRunOrder);
  let gap = false;

  const stretches = stretchesOf(withoutRepeats(packets, known, period), known, period);
  // Those from a clock that had lost the time go last, since only their neighbours can place them.
  for (const stretch of sort(
    stretches,
    ({ first }) => hasLostTheTime(first),
    ({ first }) => first.ts,
  )) {
    const { first, last } = stretch;
    const seqsAway = (run: Run) => Math.max(run.firstSeq - last.seq, first.seq - run.lastSeq);
    const sameBeat = greatest(
      runs.filter((run) => isOnBeat(run.origin, first, period)),
      byRunOrder,
    );
    const nearest = least(
      runs.filter((run) => run.base === newest?.base && seqsAway(run) > 0),
      seqsAway,
    );
    const shift = shiftFor(stretch, { ...clock, sameBeat, nearest });
    // Left as a hole, it is asked for again, by when a live packet will have shown the time.
    if (shift === null) continue;

    const restarted = !sameBeat && newest && first.seq <= newest.lastSeq && first.ts + shift > newest.lastTs;
    const usual = (sameBeat ?? newest)?.base ?? 0;
    const taken = runs.some((run) => run.base === usual && seqsAway(run) <= 0);
    const base = restarted || taken ? (max(runs, (run) => run.base) ?? 0) + BASE_STEP : usual;

    if (last.heardAt !== undefined && first.seq !== (newest?.lastSeq ?? 0) + 1) gap = true;
    const run = addStretch(runs, stretch, { base, shift });
    changed.add(run);
    if (!newest || byRunOrder(run, newest) > 0) newest = run;
    for (const packet of stretch.packets) {
      fresh.push(base || shift ? { ...packet, seq: packet.seq + base, ts: packet.ts + shift } : packet);
    }
  }
  return { fresh: fresh.sort(byTime), changedRuns: [...changed], gap };
}
