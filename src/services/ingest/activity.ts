import { splitUntil, timelineOf, type Activity } from '@/lib/activity';
import { daySpan, type Day } from '@/lib/days';
import { feeds, sleeps } from '@/lib/records';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { readSamples } from './samples';

export async function readActivity(db: Db, babyId: string, date: Day, now: number): Promise<Activity> {
  const day = daySpan(date);
  const sessionsIn = (table: typeof feeds | typeof sleeps) =>
    db
      .select({ startAt: table.startAt, endAt: table.endAt })
      .from(table)
      .where(reaching(table, babyId, day));
  const samples = await readSamples(db, babyId, day.startAt, day.endAt);
  const timeline = timelineOf({
    day,
    feeds: await sessionsIn(feeds),
    sleeps: await sessionsIn(sleeps),
    sampleTimes: samples.map((sample) => sample.ts),
  });
  return splitUntil(timeline, now);
}
