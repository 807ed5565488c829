import { and, eq, gte, or } from 'drizzle-orm';
import { SECOND } from '@/lib/days';
import { sleeps } from '@/lib/records';
import { SHORTEST_SLEEP, SLEEP_REACH, traceSleeps } from '@/lib/sleep';
import type { Tx } from '../store';
import { lacksSamples, replaceDerived, type Scope } from './derived';
import { readStreamSince } from './samples';
import type { Stream } from './streams';

/** Traces again every sleep that is going on, or that samples from `from` on could join, split or end. */
export async function deriveSleeps(tx: Tx, stream: Stream, { from, now }: Scope): Promise<void> {
  const { sensorId, babyId } = stream;
  const withinReach = and(eq(sleeps.ongoing, false), gte(sleeps.endAt, from - SLEEP_REACH));
  const before = await tx.db
    .select()
    .from(sleeps)
    .where(and(eq(sleeps.sensorId, sensorId), or(eq(sleeps.ongoing, true), withinReach)));
  const earliestEnd = Math.min(from - SLEEP_REACH, ...before.map((sleep) => sleep.endAt));
  // A doze that was too short to keep has no record, and may yet turn out to be the start of a sleep.
  const earliestStart = Math.min(earliestEnd - SHORTEST_SLEEP, ...before.map((sleep) => sleep.startAt));
  const samples = await readStreamSince(tx.db, stream, earliestStart);

  const keptUntil = Math.max(
    0,
    ...before.filter((sleep) => lacksSamples(sleep, samples)).map((sleep) => sleep.endAt),
  );
  const kept = before
    .filter(({ startAt, endAt }) => endAt <= keptUntil && endAt - startAt >= SHORTEST_SLEEP)
    .map((sleep) => ({ ...sleep, ongoing: false }));
  const traced = traceSleeps(
    samples.filter(({ ts }) => ts * SECOND >= keptUntil),
    now,
  )
    .filter((sleep) => sleep.endAt >= earliestEnd)
    .map((sleep) => ({ ...sleep, id: `${sensorId}_${sleep.startAt / SECOND}`, sensorId, babyId }));
  await replaceDerived(tx, 'sleep', before, [...kept, ...traced]);
}
