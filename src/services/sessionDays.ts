import { max } from 'd3-array';
import { and, desc, eq, lt } from 'drizzle-orm';
import { dayOf, daySpan, shiftDay, type Day } from '@/lib/days';
import { frameOf, overlaps, type FeedingDay, type Frame, type SleepDay } from '@/lib/figures';
import { feeds, sleeps, type Baby, type Feed, type Sleep } from '@/lib/records';
import { feedsBegunIn, readFeedingFigures, readSleepFigures, sleepsReaching } from './figures';
import type { Db } from './store';

/** A page holds the whole days that this many sessions reach into. */
const PAGE_SESSIONS = 20;

export interface SessionDay<Session, Totals> {
  totals: Totals;
  /** Newest first. */
  sessions: Session[];
}

export interface DaysPage<Session, Totals> {
  /** Newest first. */
  days: SessionDay<Session, Totals>[];
  /** The `until` of the next page. */
  next: Day | null;
}

export interface PageRequest {
  baby: Baby;
  /** The latest day to list. */
  until: Day;
  now: number;
}

async function readPage<Session, Totals>(
  db: Db,
  table: typeof feeds | typeof sleeps,
  { baby, until, now }: PageRequest,
  readDays: (frame: Frame) => Promise<SessionDay<Session, Totals>[]>,
): Promise<DaysPage<Session, Totals>> {
  const { endAt } = daySpan(until);
  const latest = await db
    .select({ startAt: table.startAt, endAt: table.endAt })
    .from(table)
    .where(and(eq(table.babyId, baby.id), lt(table.startAt, endAt)))
    .orderBy(desc(table.startAt))
    .limit(PAGE_SESSIONS);
  const oldest = latest.at(-1);
  if (!oldest) return { days: [], next: null };

  const from = dayOf(oldest.startAt);
  const to = dayOf(Math.min(endAt - 1, max(latest, (session) => session.endAt) ?? endAt));
  const days = await readDays(frameOf(baby, { from, to }, now));
  return { days: days.reverse(), next: latest.length < PAGE_SESSIONS ? null : shiftDay(from, -1) };
}

/** Feeds under the day on which they start, with the report's totals for it. */
export const readFeedDays = (db: Db, request: PageRequest) =>
  readPage<Feed, FeedingDay>(db, feeds, request, async (frame) => {
    const { baby } = request;
    const { byDay } = await readFeedingFigures(db, baby.id, frame);
    const rows = await db
      .select()
      .from(feeds)
      .where(feedsBegunIn(baby.id, frame.whole))
      .orderBy(desc(feeds.startAt));
    return byDay.map((totals) => ({
      totals,
      sessions: rows.filter((feed) => dayOf(feed.startAt) === totals.date),
    }));
  });

/** Sleeps under each day that they reach into, with the report's totals for it. */
export const readSleepDays = (db: Db, request: PageRequest) =>
  readPage<Sleep, SleepDay>(db, sleeps, request, async (frame) => {
    const { baby } = request;
    const { byDay } = await readSleepFigures(db, baby.id, frame);
    const rows = await db
      .select()
      .from(sleeps)
      .where(sleepsReaching(baby.id, frame.whole))
      .orderBy(desc(sleeps.startAt));
    return byDay.map((totals) => {
      const day = daySpan(totals.date);
      return { totals, sessions: rows.filter((sleep) => overlaps(sleep, day)) };
    });
  });
