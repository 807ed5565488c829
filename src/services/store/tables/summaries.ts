import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MinuteRuns, ReadingSummary, Tallies, VitalSummary } from '@/lib/summaries';

const ofSpan = () => ({ babyId: text().notNull(), startAt: integer().notNull(), endAt: integer().notNull() });

/** One baby's day, and the time zone that cut it. */
const ofDay = () => ({ ...ofSpan(), zone: text().notNull() });

const json = <Value>() => text({ mode: 'json' }).$type<Value>();

const eachVital = () => ({
  heartRate: json<ReadingSummary>(),
  skinTemp: json<ReadingSummary>(),
  spo2: json<ReadingSummary>(),
});

export const vitalDays = sqliteTable(
  'vital_days',
  {
    ...ofDay(),
    totals: json<Tallies>().notNull(),
    tracked: json<MinuteRuns>().notNull(),
    positions: json<VitalSummary['positions']>().notNull(),
    ...eachVital(),
  },
  (day) => [
    primaryKey({ columns: [day.babyId, day.startAt, day.endAt] }),
    // A row fills a page. This gives a year's chart its figures from a dozen.
    index('vital_days_totals').on(day.babyId, day.startAt, day.endAt, day.totals, day.tracked),
  ],
);

export const vitalMonths = sqliteTable(
  'vital_months',
  { ...ofSpan(), readings: integer().notNull(), ...eachVital() },
  (month) => [primaryKey({ columns: [month.babyId, month.startAt] })],
);

/** Kept apart from the vitals, so that a report of sleep alone never queries theirs. */
export const stageDays = sqliteTable(
  'stage_days',
  { ...ofDay(), staged: json<MinuteRuns>().notNull() },
  (day) => [primaryKey({ columns: [day.babyId, day.startAt, day.endAt] })],
);
