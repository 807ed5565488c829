import { sleepFigures, type Frame, type SleepStats, type Trend } from '@/lib/figures';
import { sleeps } from '@/lib/records';
import { sleepsReaching } from './figures';
import type { Db } from './store';
import { selectColumns } from './store/selectColumns';
import { stageDays } from './store/tables/summaries';
import { readSummaries } from './summaries';

const NO_STAGES = { stages: null, awakeMin: 0, lightMin: 0, deepMin: 0, remMin: 0 };

/** The report's score trend. It leaves out the hypnograms, which are most of what a year of sleeps weighs. */
export async function readSleepScores(
  db: Db,
  babyId: string,
  frame: Frame,
): Promise<Trend<Pick<SleepStats, 'score'>>> {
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
    ...NO_STAGES,
  }));
  return sleepFigures(frame, rows, await readSummaries(db, stageDays, ['staged'], babyId, frame.days));
}
