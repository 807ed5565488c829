import { and, between, count, eq, max, type SQL } from 'drizzle-orm';
import type { Day, Span } from '@/lib/days';
import { begunOn, reachingInto, vitalCoverage, type Frame } from '@/lib/figures';
import { feeds, measurements, sleeps } from '@/lib/records';
import { readAlerts } from '../alerts';
import type { Db } from '../store';
import { selectColumns } from '../store/selectColumns';
import { vitalDays } from '../store/tables/summaries';
import { readSummaries } from '../summaries';
import { feedsBegunIn, sleepsReaching } from './sessions';

/** What a range holds for each section of a report, null where it holds nothing. */
export interface RangeContents {
  growth: { entries: number; latest: Day } | null;
  feeding: { feeds: number; days: number } | null;
  sleep: { sessions: number; days: number } | null;
  vitals: { tracked: number; alerts: number } | null;
}

async function readSpans(
  db: Db,
  table: typeof feeds | typeof sleeps,
  where: SQL | undefined,
): Promise<Span[]> {
  const columns = await selectColumns(db, table, ['startAt', 'endAt'], where);
  return columns.startAt.map((startAt, row) => ({ startAt, endAt: columns.endAt[row]! }));
}

const daysWithAny = (days: Span[][]) => days.filter((spans) => spans.length > 0).length;

export async function readRangeContents(db: Db, babyId: string, frame: Frame): Promise<RangeContents> {
  const { days, whole } = frame;
  const [measured] = await db
    .select({ entries: count(), latest: max(measurements.date) })
    .from(measurements)
    .where(and(eq(measurements.babyId, babyId), between(measurements.date, whole.from, whole.to)));
  const fed = await readSpans(db, feeds, feedsBegunIn(babyId, whole));
  const slept = await readSpans(db, sleeps, sleepsReaching(babyId, whole));
  const coverage = vitalCoverage(frame, await readSummaries(db, vitalDays, ['tracked'], babyId, days));
  const alerts = (await readAlerts(db, babyId, whole.startAt, whole.endAt)).length;
  return {
    growth: measured?.latest ? { entries: measured.entries, latest: measured.latest } : null,
    feeding: fed.length > 0 ? { feeds: fed.length, days: daysWithAny(begunOn(days, fed)) } : null,
    sleep: slept.length > 0 ? { sessions: slept.length, days: daysWithAny(reachingInto(days, slept)) } : null,
    vitals: coverage.minutes > 0 || alerts > 0 ? { tracked: coverage.share, alerts } : null,
  };
}
