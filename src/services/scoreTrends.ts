// The report's score trends, from only the columns that they rest on: a year of whole rows is slow to read.
import {
  feedingFigures,
  sleepFigures,
  type BottleStats,
  type Frame,
  type SleepStats,
  type Trend,
} from '@/lib/figures';
import { feeds, sleeps } from '@/lib/records';
import { feedsBegunIn, sleepsReaching } from './figures';
import type { Db } from './store';
import { selectColumns } from './store/selectColumns';
import { stageDays } from './store/tables/summaries';
import { readSummaries } from './summaries';

type FeedScores = Trend<{ bottle: Pick<BottleStats, 'score' | 'days'> | null }>;
type SleepScores = Trend<Pick<SleepStats, 'score'>>;

export async function readFeedScores(db: Db, babyId: string, frame: Frame): Promise<FeedScores> {
  const { startAt, ongoing, source, score } = await selectColumns(
    db,
    feeds,
    ['startAt', 'ongoing', 'source', 'score'],
    feedsBegunIn(babyId, frame.whole),
  );
  const rows = startAt.map((at, row) => ({
    startAt: at,
    endAt: at,
    ongoing: ongoing[row]!,
    source: source[row]!,
    score: score[row] ?? null,
    suckedMl: null,
    avgFlowMlMin: null,
    liquidTempC: null,
  }));
  return feedingFigures(frame, rows);
}

export async function readSleepScores(db: Db, babyId: string, frame: Frame): Promise<SleepScores> {
  const { startAt, endAt, score } = await selectColumns(
    db,
    sleeps,
    ['startAt', 'endAt', 'score'],
    sleepsReaching(babyId, frame.whole),
  );
  const rows = startAt.map((at, row) => ({
    startAt: at,
    endAt: endAt[row]!,
    score: score[row]!,
    stages: null,
    awakeMin: 0,
    lightMin: 0,
    deepMin: 0,
    remMin: 0,
  }));
  return sleepFigures(frame, rows, await readSummaries(db, stageDays, ['staged'], babyId, frame.days));
}
