import { and, eq, gt, gte, lt } from 'drizzle-orm';
import { splitUntil, timelineOf, type Activity } from '@/lib/activity';
import { daySpan, HOUR, type Day } from '@/lib/days';
import { feeds, sleeps } from '@/lib/records';
import type { Db } from '../store';
import { readSamples } from './samples';

/** Longer than any session, and short enough that the look-up does not grow with the baby's age. */
const LONGEST_SESSION = 7 * 24 * HOUR;

export async function readActivity(db: Db, babyId: string, date: Day, now: number): Promise<Activity> {
  const day = daySpan(date);
  const sessionsIn = (table: typeof feeds | typeof sleeps) =>
    db
      .select({ startAt: table.startAt, endAt: table.endAt })
      .from(table)
      .where(
        and(
          eq(table.babyId, babyId),
          gte(table.startAt, day.startAt - LONGEST_SESSION),
          lt(table.startAt, day.endAt),
          gt(table.endAt, day.startAt),
        ),
      );
  const samples = await readSamples(db, babyId, day.startAt, day.endAt);
  const timeline = timelineOf({
    day,
    feeds: await sessionsIn(feeds),
    sleeps: await sessionsIn(sleeps),
    sampleTimes: samples.map((sample) => sample.ts),
  });
  return splitUntil(timeline, now);
}
