// A second way to the report's numbers, from raw rows and date-fns: the tests' oracle and the benchmark's yardstick.
import { and, between, eq, gt, gte, lt, sql } from 'drizzle-orm';
import { frameOf } from '@/lib/figures';
import { growthPoints, MEASURES } from '@/lib/growth';
import { feeds, measurements, sleeps } from '@/lib/records';
import { VITALS } from '@/lib/samples';
import { limitsInForce, readAlerts } from '@/services/alerts';
import {
  readFeedingFigures,
  readGrowthFigures,
  readSleepFigures,
  readVitalsFigures,
} from '@/services/figures';
import { groupByDay, periodsOf } from './periods';
import { plainFeeding, plainSleep } from './sessions';
import { plainVitals } from './vitals';

const alertNumbers = ({ metric, startAt, extreme, limit }) => ({ metric, startAt, extreme, limit });
const growthNumbers = ({ date, value, z, percentile, gain }) => ({ date, value, z, percentile, gain });

/** Straight from the driver. Drizzle's mapping would make this side slow for a reason that is beside the point. */
async function rawSamples(db, baby, { startAt, endAt }) {
  const rows = await db.values(sql`
    select ts, heartRate, skinTemp, spo2, position, stage from samples join streams using (sensorKey)
    where babyId = ${baby.id} and ts >= ${startAt / 1000} and ts < ${endAt / 1000} order by ts`);
  return rows.map((row) => ({
    ts: row[0],
    heartRate: row[1],
    skinTemp: row[2],
    spo2: row[3],
    position: row[4],
    stage: row[5],
  }));
}

export async function plainNumbers(db, baby, range, now) {
  const frame = frameOf(baby, range, now);
  const { startAt, endAt } = frame.whole;
  const rowsOf = (table, ...conditions) =>
    db
      .select()
      .from(table)
      .where(and(eq(table.babyId, baby.id), ...conditions));
  const samples = await rawSamples(db, baby, frame.whole);
  const samplesByDay = groupByDay(samples, (sample) => sample.ts * 1000);
  const measured = await rowsOf(measurements, between(measurements.date, range.from, range.to));
  return {
    feeding: plainFeeding(frame, await rowsOf(feeds, gte(feeds.startAt, startAt), lt(feeds.startAt, endAt))),
    sleep: plainSleep(
      frame,
      await rowsOf(sleeps, gt(sleeps.endAt, startAt), lt(sleeps.startAt, endAt)),
      samplesByDay,
    ),
    vitals: plainVitals(frame, await limitsInForce(db, baby.id), samples, samplesByDay),
    alerts: (await readAlerts(db, baby.id, startAt, endAt)).map(alertNumbers),
    growth: MEASURES.map((measure) => growthPoints(baby, measured, measure).map(growthNumbers)),
  };
}

/** All four sections, as the app reads them. */
export async function appFigures(db, baby, range, now, earlierGrowth = false) {
  const frame = frameOf(baby, range, now);
  return {
    frame,
    feeding: await readFeedingFigures(db, baby.id, frame),
    sleep: await readSleepFigures(db, baby.id, frame),
    vitals: await readVitalsFigures(db, baby.id, frame),
    growth: await readGrowthFigures(db, baby, frame, earlierGrowth),
  };
}

const periodNumbers = (trend) =>
  periodsOf(trend).map(({ daysWithData, daysCounted, stats }) => ({ daysWithData, daysCounted, stats }));
const vitalNumbers = (trend) => ({
  periods: periodNumbers(trend),
  typicalDay: trend.typicalDay,
  shares: trend.shares,
});

/** The app's figures in the shape of the plain ones. */
export const numbersOf = ({ feeding, sleep, vitals, growth }) => ({
  feeding: periodNumbers(feeding),
  sleep: periodNumbers(sleep),
  vitals: {
    ...Object.fromEntries(VITALS.map((vital) => [vital, vitalNumbers(vitals[vital])])),
    positions: vitals.positions,
    coverage: { minutes: vitals.coverage.minutes, gaps: vitals.coverage.gaps },
  },
  alerts: vitals.alerts.map(alertNumbers),
  growth: MEASURES.map((measure) => growth[measure].points.map(growthNumbers)),
});

/** Where two sets of numbers differ by more than the order of adding explains. */
export function differences(a, b, path = '') {
  if (
    a === b ||
    (typeof a === 'number' && typeof b === 'number' && Math.abs(a - b) <= 1e-9 * Math.max(1, Math.abs(a)))
  )
    return [];
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object')
    return [`${path}: ${JSON.stringify(a)} and ${JSON.stringify(b)}`];
  return Object.keys({ ...a, ...b }).flatMap((key) => differences(a[key], b[key], `${path}.${key}`));
}
