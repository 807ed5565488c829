import { secondOf, type Packet } from './decode';
import { PERIOD, timeOnBeat, type Run, type Stretch } from './runs';

/** A live packet stamped further than this from its arrival shows a wrong clock. */
const WRONG_CLOCK_SECONDS = 120;

/** A stamp that runs ahead keeps its reading fresh for too long, so far less is let through that way. */
const AHEAD_SECONDS = 10;

/** A clock that has lost power counts from 1970 or 2000. */
const EARLIEST_STAMP = Date.UTC(2010, 0) / 1000;

export const hasLostTheTime = ({ ts }: Packet) => ts < EARLIEST_STAMP;

export const showsWrongClock = ({ ts, heardAt }: Packet) =>
  heardAt !== undefined && Math.abs(ts - secondOf(heardAt)) > WRONG_CLOCK_SECONDS;

export interface ClockEvidence {
  /** The phone's second. */
  now: number;
  /** How many seconds the sensor's clock was ahead when the phone connected. */
  clockAhead: number;
  /** The latest run on the stretch's own beat, whose clock it shares. */
  sameBeat: Run | undefined;
  /** The run that is nearest to it in the sensor's count. */
  nearest: Run | undefined;
}

/** The seconds to add to a stretch's stamps to get the phone's time. Null if nothing says when it was made. */
export function shiftFor(
  { first, last, packets }: Stretch<Packet>,
  { now, clockAhead, sameBeat, nearest }: ClockEvidence,
): number | null {
  const live = last.heardAt === undefined ? packets.find((packet) => packet.heardAt !== undefined) : last;
  if (live?.heardAt !== undefined) {
    const lag = secondOf(live.heardAt) - live.ts;
    // On a known beat the clock has not moved, so a packet that lags was held up on its way, and is old.
    if (sameBeat && sameBeat.shift <= lag + AHEAD_SECONDS) return sameBeat.shift;
    return lag >= -AHEAD_SECONDS && lag <= WRONG_CLOCK_SECONDS ? 0 : lag;
  }

  // The clock may have gone wrong after these were made, and then its error would move them out of order.
  const keepsOrder = nearest?.lastSeq !== first.seq - 1 || first.ts - clockAhead >= nearest.lastTs;
  const guesses = [
    sameBeat?.shift,
    Math.abs(clockAhead) > AHEAD_SECONDS && keepsOrder ? -clockAhead : undefined,
    0,
    last.ts - now <= WRONG_CLOCK_SECONDS ? Math.min(0, now - last.ts) : undefined,
    // A body sensor never rests, so its count tells the time. A bottle's does not.
    nearest &&
      (first.kind === 'body' ? timeOnBeat(nearest, first.seq, PERIOD.body) - first.ts : nearest.shift),
  ];
  const isPossible = (shift: number | undefined) =>
    shift !== undefined && first.ts + shift >= EARLIEST_STAMP && last.ts + shift <= now + AHEAD_SECONDS;
  return guesses.find(isPossible) ?? null;
}
