import { and, eq, gte, lt } from 'drizzle-orm';
import type { Span } from '@/lib/days';
import {
  feedingFigures,
  type FeedRow,
  type SleepRow,
  sleepFigures,
  type FeedingFigures,
  type Frame,
  type SleepFigures,
} from '@/lib/figures';
import { feeds, sleeps } from '@/lib/records';
import type { Db } from '../store';
import { reaching } from '../store/reaching';
import { selectValues } from '../store/selectValues';
import { stageDays } from '../store/tables/summaries';
import { readSummaries } from '../summaries';

export const feedsBegunIn = (babyId: string, { startAt, endAt }: Span) =>
  and(eq(feeds.babyId, babyId), gte(feeds.startAt, startAt), lt(feeds.startAt, endAt));

export const sleepsReaching = (babyId: string, span: Span) => reaching(sleeps, babyId, span);

async function readFeedRows(db: Db, babyId: string, span: Span): Promise<FeedRow[]> {
  const rows = await selectValues(
    db,
    feeds,
    ['startAt', 'endAt', 'ongoing', 'source', 'suckedMl', 'avgFlowMlMin', 'liquidTempC', 'score'],
    feedsBegunIn(babyId, span),
  );
  return rows.map((row) => ({
    startAt: row[0],
    endAt: row[1],
    ongoing: row[2] === 1,
    source: row[3],
    suckedMl: row[4],
    avgFlowMlMin: row[5],
    liquidTempC: row[6],
    score: row[7],
  }));
}

async function readSleepRows(db: Db, babyId: string, span: Span): Promise<SleepRow[]> {
  const rows = await selectValues(
    db,
    sleeps,
    ['startAt', 'endAt', 'score', 'stages', 'awakeMin', 'lightMin', 'deepMin', 'remMin'],
    sleepsReaching(babyId, span),
  );
  return rows.map((row) => ({
    startAt: row[0],
    endAt: row[1],
    score: row[2],
    stages: row[3],
    awakeMin: row[4],
    lightMin: row[5],
    deepMin: row[6],
    remMin: row[7],
  }));
}

export async function readFeedingFigures(db: Db, babyId: string, frame: Frame): Promise<FeedingFigures> {
  return feedingFigures(frame, await readFeedRows(db, babyId, frame.whole));
}

export async function readSleepFigures(db: Db, babyId: string, frame: Frame): Promise<SleepFigures> {
  const summaries = await readSummaries(db, stageDays, ['staged'], babyId, frame.days);
  return sleepFigures(frame, await readSleepRows(db, babyId, frame.whole), summaries);
}
