import { sum } from 'd3-array';
import { and, eq, gt, lt, min } from 'drizzle-orm';
import type { Span } from '@/lib/days';
import { periodsOf, spanOfDays } from '@/lib/figures/frame';
import { joinPools, poolDays } from '@/lib/figures/pooled';
import type { DaySpan } from '@/lib/figures/types';
import { VITALS } from '@/lib/samples';
import { countReadings, type VitalReadings, type VitalSummary } from '@/lib/summaries';
import type { Db, Tx } from '../store';
import { vitalDays, vitalMonths } from '../store/tables/summaries';
import { daysTouching, isSameSpan } from './days';
import { readSummaries } from './read';

type DayTotals = (Pick<VitalSummary, 'totals'> | null)[];

function monthAround(instant: number): Span {
  const date = new Date(instant);
  const firstOf = (month: number) => new Date(date.getFullYear(), month).getTime();
  return { startAt: firstOf(date.getMonth()), endAt: firstOf(date.getMonth() + 1) };
}

export const poolsIn = (babyId: string, { startAt, endAt }: Span) =>
  and(eq(vitalMonths.babyId, babyId), lt(vitalMonths.startAt, endAt), gt(vitalMonths.endAt, startAt));

const poolStored = async (db: Db, babyId: string, days: DaySpan[]) =>
  poolDays(days, await readSummaries(db, vitalDays, VITALS, babyId, days));

/** The months of these days that have readings, each with its stored pool if that is up to date. */
async function readMonths(db: Db, babyId: string, days: DaySpan[], totals: DayTotals) {
  const pools = await db
    .select()
    .from(vitalMonths)
    .where(poolsIn(babyId, spanOfDays(days)));
  return periodsOf(days, 'month').flatMap((month) => {
    const inMonth = <Entry>(entries: Entry[]) => entries.slice(month.offset, month.offset + month.days);
    const readings = sum(inMonth(totals), (day) => day && countReadings(day.totals));
    const whole = monthAround(month.startAt);
    // Samples are only ever added, so a pool with as many readings as these days has the same ones.
    const pool = pools.find((stored) => isSameSpan(stored, whole) && stored.readings === readings);
    return readings > 0 ? [{ days: inMonth(days), readings, pool }] : [];
  });
}

/** All these days' readings as one summary. `totals` are the same days' own. */
export async function readPooled(
  db: Db,
  babyId: string,
  days: DaySpan[],
  totals: DayTotals,
): Promise<VitalReadings> {
  const pools: VitalReadings[] = [];
  for (const month of await readMonths(db, babyId, days, totals))
    pools.push(month.pool ?? (await poolStored(db, babyId, month.days)));
  return joinPools(pools);
}

async function poolMonths({ db }: Tx, babyId: string, days: DaySpan[]): Promise<void> {
  const totals = await readSummaries(db, vitalDays, ['totals'], babyId, days);
  for (const month of await readMonths(db, babyId, days, totals)) {
    if (month.pool) continue;
    const span = spanOfDays(month.days);
    const pool = await poolStored(db, babyId, month.days);
    await db.delete(vitalMonths).where(poolsIn(babyId, span));
    await db.insert(vitalMonths).values({ babyId, readings: month.readings, ...span, ...pool });
  }
}

/** Stores a pool of each past month, which spares a long report from going through every hour of its days. */
export async function poolPastMonths(tx: Tx): Promise<void> {
  const endAt = monthAround(tx.now).startAt;
  const babies = await tx.db
    .select({ babyId: vitalDays.babyId, first: min(vitalDays.startAt) })
    .from(vitalDays)
    .where(lt(vitalDays.startAt, endAt))
    .groupBy(vitalDays.babyId);
  for (const { babyId, first } of babies)
    await poolMonths(tx, babyId, daysTouching({ startAt: monthAround(first!).startAt, endAt }));
}
