import { extent } from 'd3-array';
import { and, desc, eq, ne } from 'drizzle-orm';
import { phoneTimeZone, SECOND, type Span } from '@/lib/days';
import { spanOfDays } from '@/lib/figures/frame';
import type { Sample } from '@/lib/samples';
import { addSamples, emptySummary, type DaySummary } from '@/lib/summaries';
import type { Db, Store, Tx } from '../store';
import { reaching } from '../store/reaching';
import { stageDays, vitalDays, vitalMonths } from '../store/tables/summaries';
import { daysTouching, isSameSpan, summarizeStored, type SummaryTable } from './days';
import { poolPastMonths, poolsIn } from './months';

const isDay = (table: SummaryTable, babyId: string, day: Span | SummaryTable) =>
  and(eq(table.babyId, babyId), eq(table.startAt, day.startAt), eq(table.endAt, day.endAt));

async function removeDay({ db }: Tx, babyId: string, day: Span): Promise<void> {
  for (const table of [vitalDays, stageDays]) await db.delete(table).where(isDay(table, babyId, day));
}

async function insertDay(
  { db }: Tx,
  babyId: string,
  day: Span,
  { staged, ...vitals }: DaySummary,
): Promise<void> {
  const key = { babyId, startAt: day.startAt, endAt: day.endAt, zone: phoneTimeZone() };
  await db.insert(vitalDays).values({ ...key, ...vitals });
  await db.insert(stageDays).values({ ...key, staged });
}

async function updateDay({ db }: Tx, babyId: string, day: Span, summary: DaySummary): Promise<void> {
  const { staged, totals, tracked, positions, heartRate, skinTemp, spo2 } = summary;
  await db
    .update(vitalDays)
    .set({ totals, tracked, positions, heartRate, skinTemp, spo2 })
    .where(isDay(vitalDays, babyId, day));
  await db
    .update(stageDays)
    .set({ staged })
    .where(isDay(stageDays, babyId, day));
}

/** Replaces a day that another zone cut with the days that hold its samples here. Gives those days. */
async function recutDay(tx: Tx, babyId: string, old: Span): Promise<Span[]> {
  await removeDay(tx, babyId, old);
  await tx.db.delete(vitalMonths).where(poolsIn(babyId, old));
  const days = daysTouching(old);
  for (const day of days) {
    await removeDay(tx, babyId, day);
    await insertDay(tx, babyId, day, await summarizeStored(tx.db, babyId, day));
  }
  return days;
}

/** Adds samples that have just been stored to their days' summaries. */
export async function summarizeSamples(tx: Tx, babyId: string, samples: Sample[]): Promise<void> {
  const [first, last] = extent(samples, (sample) => sample.ts * SECOND);
  if (first === undefined) return;
  const days = daysTouching({ startAt: first, endAt: last + 1 });
  const rows = await tx.db
    .select({ vitals: vitalDays, staged: stageDays.staged })
    .from(vitalDays)
    .innerJoin(stageDays, isDay(stageDays, babyId, vitalDays))
    .where(reaching(vitalDays, babyId, spanOfDays(days)));

  // A summary that lacked these samples would be trusted again if the phone went back to its zone.
  const rebuilt: Span[] = [];
  for (const { vitals } of rows) {
    if (!days.some((day) => isSameSpan(day, vitals))) rebuilt.push(...(await recutDay(tx, babyId, vitals)));
  }

  for (const day of days) {
    const added = samples.filter(({ ts }) => ts * SECOND >= day.startAt && ts * SECOND < day.endAt);
    if (added.length === 0 || rebuilt.some((done) => isSameSpan(done, day))) continue;
    const row = rows.find(({ vitals }) => isSameSpan(vitals, day));
    if (row) await updateDay(tx, babyId, day, addSamples({ ...row.vitals, staged: row.staged }, day, added));
    else await insertDay(tx, babyId, day, addSamples(emptySummary(), day, added));
  }
}

const newestCutElsewhere = (db: Db) =>
  db
    .select({ babyId: vitalDays.babyId, startAt: vitalDays.startAt, endAt: vitalDays.endAt })
    .from(vitalDays)
    .where(ne(vitalDays.zone, phoneTimeZone()))
    .orderBy(desc(vitalDays.startAt))
    .limit(1);

/**
 * Rebuilds the days that another time zone cut, one a transaction so that live packets get their turn,
 * and then the months that their days have outgrown.
 */
export async function recutSummaries(store: Store): Promise<void> {
  const recutNewest = async (tx: Tx) => {
    const [old] = await newestCutElsewhere(tx.db);
    return old && recutDay(tx, old.babyId, old);
  };
  while (await store.write(recutNewest));
  await store.write(poolPastMonths);
}
