import { and, eq, gte, or } from 'drizzle-orm';
import { SECOND } from '@/lib/days';
import { sleeps } from '@/lib/records';
import { SHORTEST_SLEEP, SLEEP_REACH, traceSleeps } from '@/lib/sleep';
import type { Tx } from '../store';
import { replaceDerived, type Scope } from './derived';
import { readStreamSince } from './samples';
import type { Stream } from './streams';

/** Traces again every sleep that samples from `from` on could join, split or end. */
export async function deriveSleeps(tx: Tx, stream: Stream, { from, now, ended }: Scope): Promise<void> {
  const { sensorId, babyId } = stream;
  const withinReach = and(eq(sleeps.ongoing, false), gte(sleeps.endAt, from - SLEEP_REACH));
  const before = await tx.db
    .select({ id: sleeps.id, startAt: sleeps.startAt, endAt: sleeps.endAt })
    .from(sleeps)
    .where(and(eq(sleeps.sensorId, sensorId), or(eq(sleeps.ongoing, true), withinReach)));
  const earliestEnd = Math.min(from - SLEEP_REACH, ...before.map((sleep) => sleep.endAt));
  // A doze that was too short to keep has no record, and may yet turn out to be the start of a sleep.
  const earliestStart = Math.min(earliestEnd - SHORTEST_SLEEP, ...before.map((sleep) => sleep.startAt));
  const drafts = traceSleeps(await readStreamSince(tx.db, stream, earliestStart), ended ? Infinity : now)
    .filter((sleep) => sleep.endAt >= earliestEnd)
    .map((sleep) => ({ ...sleep, id: `${sensorId}_${sleep.startAt / SECOND}`, sensorId, babyId }));
  await replaceDerived(tx, 'sleep', before, drafts);
}
