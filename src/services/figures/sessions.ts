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
import { selectColumns } from '../store/selectColumns';
import { stageDays } from '../store/tables/summaries';
import { readSummaries } from '../summaries';

export const feedsBegunIn = (babyId: string, { startAt, endAt }: Span) =>
  and(eq(feeds.babyId, babyId), gte(feeds.startAt, startAt), lt(feeds.startAt, endAt));

export const sleepsReaching = (babyId: string, span: Span) => reaching(sleeps, babyId, span);

async function readFeedRows(db: Db, babyId: string, span: Span): Promise<FeedRow[]> {
  const columns = await selectColumns(
    db,
    feeds,
    ['startAt', 'endAt', 'ongoing', 'source', 'suckedMl', 'avgFlowMlMin', 'liquidTempC', 'score'],
    feedsBegunIn(babyId, span),
  );
  return columns.startAt.map((startAt, row) => ({
    startAt,
    endAt: columns.endAt[row]!,
    ongoing: columns.ongoing[row]!,
    source: columns.source[row]!,
    suckedMl: columns.suckedMl[row] ?? null,
    avgFlowMlMin: columns.avgFlowMlMin[row] ?? null,
    liquidTempC: columns.liquidTempC[row] ?? null,
    score: columns.score[row] ?? null,
  }));
}

async function readSleepRows(db: Db, babyId: string, span: Span): Promise<SleepRow[]> {
  const columns = await selectColumns(
    db,
    sleeps,
    ['startAt', 'endAt', 'score', 'stages', 'awakeMin', 'lightMin', 'deepMin', 'remMin'],
    sleepsReaching(babyId, span),
  );
  return columns.startAt.map((startAt, row) => ({
    startAt,
    endAt: columns.endAt[row]!,
    score: columns.score[row]!,
    stages: columns.stages[row] ?? null,
    awakeMin: columns.awakeMin[row]!,
    lightMin: columns.lightMin[row]!,
    deepMin: columns.deepMin[row]!,
    remMin: columns.remMin[row]!,
  }));
}

export async function readFeedingFigures(db: Db, babyId: string, frame: Frame): Promise<FeedingFigures> {
  return feedingFigures(frame, await readFeedRows(db, babyId, frame.whole));
}

export async function readSleepFigures(db: Db, babyId: string, frame: Frame): Promise<SleepFigures> {
  const summaries = await readSummaries(db, stageDays, ['staged'], babyId, frame.days);
  return sleepFigures(frame, await readSleepRows(db, babyId, frame.whole), summaries);
}
