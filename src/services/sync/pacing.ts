import isEqual from 'lodash.isequal';
import { HOUR, SECOND } from '@/lib/days';
import type { Entry } from '@/lib/records';
import type { Version } from './adopt';

/** A block goes out each minute. Progress that has waited longer has no body sensor to ride with. */
const WAIT_FOR_A_RIDE = 65 * SECOND;
/** However well its progress rides, a record's own document falls no further behind than this. */
const MOST_BEHIND = HOUR;

/** What other phones must hear of at once about a record that keeps changing. Null if that is all of it. */
function milestoneOf(entry: Entry): unknown {
  if ('hardwareId' in entry) {
    return [entry.name, entry.firmware, entry.state === 'connected', entry.state === 'unpaired'];
  }
  if ('firings' in entry) return entry.endedAt === null ? entry.firings : null;
  return 'ongoing' in entry && entry.ongoing ? 'begun' : null;
}

interface Pace {
  /** As the record's own document has it. */
  milestone: unknown;
  behindSince?: number;
  waitingSince?: number;
  /** The `updatedAt` of the version that last had a ride. */
  ridden?: number;
}

const keyOf = ({ kind, entry }: Version) => `${kind}/${entry.id}`;

/**
 * Decides when a queued record is worth a write of its own. A feed changes each second, and only its start
 * and end are. It forgets all in a restart, after which everything queued is sent at once.
 */
export class Pacer {
  private readonly paces = new Map<string, Pace>();
  /** Time that is known to have passed, so that a clock which is set back adds a minute to a wait at most. */
  private elapsed = 0;
  private clockWas = Infinity;

  /** Takes the clock's word for the time since the last call, unless a timer has shown that more has passed. */
  tick(clockNow: number, atLeast = 0): void {
    this.elapsed += Math.max(clockNow - this.clockWas, atLeast);
    this.clockWas = clockNow;
  }

  /** How long until it is worth asking again. Zero or less if the record is due. */
  delay(queued: Version): number {
    const pace = this.paces.get(keyOf(queued));
    if (!pace || !isEqual(pace.milestone, milestoneOf(queued.entry))) return 0;
    const left = (wait: number, since: number) => since + wait - this.elapsed;
    const awaitsRide = pace.ridden !== queued.entry.updatedAt;
    return Math.min(
      left(MOST_BEHIND, (pace.behindSince ??= this.elapsed)),
      awaitsRide ? left(WAIT_FOR_A_RIDE, (pace.waitingSince ??= this.elapsed)) : WAIT_FOR_A_RIDE,
    );
  }

  rode(queued: Version): void {
    const pace = this.paces.get(keyOf(queued));
    if (pace) Object.assign(pace, { ridden: queued.entry.updatedAt, waitingSince: undefined });
  }

  written(queued: Version): void {
    const milestone = milestoneOf(queued.entry);
    if (milestone === null) this.paces.delete(keyOf(queued));
    else this.paces.set(keyOf(queued), { milestone });
  }
}
