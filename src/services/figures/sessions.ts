import { and, eq, gte, lt } from 'drizzle-orm';
import type { Span } from '@/lib/days';
import {
  FEED_FIELDS,
  feedingFigures,
  SLEEP_FIELDS,
  sleepFigures,
  type FeedingFigures,
  type Frame,
  type SleepFigures,
} from '@/lib/figures';
import { feeds, sleeps } from '@/lib/records';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { selectRows } from '../store/selectRows';
import { stageDays } from '../store/tables/summaries';
import { readSummaries } from '../summaries';

export const feedsBegunIn = (babyId: string, { startAt, endAt }: Span) =>
  and(eq(feeds.babyId, babyId), gte(feeds.startAt, startAt), lt(feeds.startAt, endAt));

export const sleepsReaching = (babyId: string, span: Span) => reaching(sleeps, babyId, span);

export async function readFeedingFigures(db: Db, babyId: string, frame: Frame): Promise<FeedingFigures> {
  return feedingFigures(frame, await selectRows(db, feeds, FEED_FIELDS, feedsBegunIn(babyId, frame.whole)));
}

export async function readSleepFigures(db: Db, babyId: string, frame: Frame): Promise<SleepFigures> {
  return sleepFigures(
    frame,
    await selectRows(db, sleeps, SLEEP_FIELDS, sleepsReaching(babyId, frame.whole)),
    await readSummaries(db, stageDays, ['staged'], babyId, frame.days),
  );
}
