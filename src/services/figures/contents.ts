import type { Day } from '@/lib/days';
import { vitalCoverage, type Frame } from '@/lib/figures';
import { readAlerts } from '../alerts';
import { findRecord, type Db } from '../store';
import { vitalDays } from '../store/tables/summaries';
import { readSummaries } from '../summaries';
import { readGrowthFigures } from './growth';
import { readFeedingFigures, readSleepFigures } from './sessions';

/** What a range holds for each section of a report, null where it holds nothing. */
export interface RangeContents {
  growth: { entries: number; latest: Day } | null;
  feeding: { feeds: number; days: number } | null;
  sleep: { sessions: number; days: number } | null;
  vitals: { tracked: number; alerts: number } | null;
}

export async function readRangeContents(db: Db, babyId: string, frame: Frame): Promise<RangeContents> {
  const baby = await findRecord(db, 'baby', babyId);
  const entries = baby ? (await readGrowthFigures(db, baby, frame, false)).entries : [];
  const { whole: fed } = await readFeedingFigures(db, babyId, frame);
  const sleep = await readSleepFigures(db, babyId, frame);
  const coverage = vitalCoverage(frame, await readSummaries(db, vitalDays, ['tracked'], babyId, frame.days));
  const alerts = (await readAlerts(db, babyId, frame.whole.startAt, frame.whole.endAt)).length;
  return {
    growth: entries[0] ? { entries: entries.length, latest: entries[0].date } : null,
    feeding: fed.stats && { feeds: fed.stats.totals.feeds, days: fed.daysWithData },
    sleep: sleep.whole.stats && { sessions: sleep.sessions, days: sleep.whole.daysWithData },
    vitals: coverage.minutes > 0 || alerts > 0 ? { tracked: coverage.share, alerts } : null,
  };
}
