import { desc, eq } from 'drizzle-orm';
import { HOUR, SECOND } from '@/lib/days';
import { feeds, sleeps } from '@/lib/records';
import { newestSampleTs, readSamples } from './ingest/samples';
import type { Db } from './store';

/**
 * The last hour of samples, or after a silence the hour before it. It looks an hour ahead too, so
 * that a phone whose clock is behind sees that it is, and takes no old sample for the newest.
 */
export async function readLatestSamples(db: Db, babyId: string, now: number) {
  const around = (instant: number) => readSamples(db, babyId, instant - HOUR, instant + HOUR);
  const recent = await around(now);
  if (recent.length > 0) return recent;
  const newest = await newestSampleTs(db, babyId);
  return newest === undefined ? [] : around(newest * SECOND);
}

/** A breastfeed entered during a bottle feed starts after it, so the newest alone is not enough. */
const RECENT_FEEDS = 4;

/** The last few feeds, newest first, and the last sleep. */
export async function readLatestSessions(db: Db, babyId: string) {
  const [sleep] = await db
    .select()
    .from(sleeps)
    .where(eq(sleeps.babyId, babyId))
    .orderBy(desc(sleeps.startAt))
    .limit(1);
  return {
    feeds: await db
      .select()
      .from(feeds)
      .where(eq(feeds.babyId, babyId))
      .orderBy(desc(feeds.startAt))
      .limit(RECENT_FEEDS),
    sleep: sleep ?? null,
  };
}
