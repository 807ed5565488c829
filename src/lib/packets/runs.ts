import type { SensorKind } from '../records';
import type { Mark } from './decode';

/** Seconds from one packet to the next. */
export const PERIOD: Record<SensorKind, number> = { body: 60, bottle: 1 };

/** What a counter restart adds to the stored seq: more than any counter can reach. */
export const BASE_STEP = 1e10;

/** How many seconds of packets a sensor keeps for backfill. */
export const BUFFER_SECONDS = 24 * 60 * 60;

/** How far a stamp may stray from the sensor's beat and still be on it. */
const JITTER_SECONDS = 2;

/**
 * Packets with consecutive seqs on a steady beat. A day of readings or a whole feed is one run, so
 * repeats and holes can be told from a few rows, also when the packets themselves have been packed away.
 */
export interface Run {
  /** Added to the sensor's seq to give the stored one. */
  base: number;
  firstSeq: number;
  lastSeq: number;
  /** The stamp that seq 0 would have had on this beat. A restart, a pause or a jump of the clock changes it. */
  origin: number;
  /** Added to the sensor's stamp to give the phone's time. */
  shift: number;
  /** The last packet's second, in the phone's time. */
  lastTs: number;
}

const originOf = ({ seq, ts }: Mark, period: number) => ts - seq * period;

export const isOnBeat = (origin: number, packet: Mark, period: number) =>
  Math.abs(originOf(packet, period) - origin) <= JITTER_SECONDS;

export const holds = (run: Run, packet: Mark, period: number) =>
  packet.seq >= run.firstSeq && packet.seq <= run.lastSeq && isOnBeat(run.origin, packet, period);

/** The phone's second for a seq on the run's beat. */
export const timeOnBeat = (run: Run, seq: number, period: number) => run.origin + seq * period + run.shift;

export const byRunOrder = (a: Run, b: Run) => a.lastTs - b.lastTs || a.base - b.base || a.lastSeq - b.lastSeq;

/** New packets that will make, or lengthen, one run. */
export interface Stretch<P extends Mark> {
  origin: number;
  first: P;
  last: P;
  packets: P[];
}

export function stretchesOf<P extends Mark>(sorted: P[], known: Run[], period: number): Stretch<P>[] {
  const stretches: Stretch<P>[] = [];
  let open: Stretch<P> | undefined;
  for (const packet of sorted) {
    if (open && packet.seq === open.last.seq + 1 && isOnBeat(open.origin, packet, period)) {
      open.packets.push(packet);
      open.last = packet;
    } else {
      const before = known.find(
        (run) => run.lastSeq + 1 === packet.seq && isOnBeat(run.origin, packet, period),
      );
      open = {
        origin: before?.origin ?? originOf(packet, period),
        first: packet,
        last: packet,
        packets: [packet],
      };
      stretches.push(open);
    }
  }
  return stretches;
}

/** Adds a stretch to `runs`, on the end of the run that it continues if there is one, and gives its run. */
export function addStretch(
  runs: Run[],
  { origin, first, last }: Stretch<Mark>,
  { base, shift }: Pick<Run, 'base' | 'shift'>,
): Run {
  const end = { lastSeq: last.seq, lastTs: last.ts + shift };
  const continued = runs.find(
    (run) =>
      run.lastSeq + 1 === first.seq && run.origin === origin && run.base === base && run.shift === shift,
  );
  if (continued) return Object.assign(continued, end);
  const run = { base, shift, origin, firstSeq: first.seq, ...end };
  runs.push(run);
  return run;
}

/**
 * The last packet that has no hole before it, leaving out holes that the sensor's buffer has lost.
 * Null when the sensor may hold packets from before all of these.
 */
export function lastWholeMark(runs: Run[], period: number, now: number): Mark | null {
  let whole: Run | undefined;
  for (const run of [...runs].sort(byRunOrder)) {
    const follows = whole ? run.firstSeq === whole.lastSeq + 1 : run.firstSeq <= 1;
    if (!follows && timeOnBeat(run, run.firstSeq - 1, period) >= now - BUFFER_SECONDS) break;
    whole = run;
  }
  return whole ? { seq: whole.lastSeq, ts: whole.lastTs - whole.shift } : null;
}
