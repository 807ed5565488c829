import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MinuteRuns, ReadingSummary, VitalSummary } from '@/lib/summaries';

/** One baby's day, and the time zone that cut it. */
const ofDay = () => ({
  babyId: text().notNull(),
  startAt: integer().notNull(),
  endAt: integer().notNull(),
  zone: text().notNull(),
});

const json = <Value>() => text({ mode: 'json' }).$type<Value>();

export const vitalDays = sqliteTable(
  'vital_days',
  {
    ...ofDay(),
    tracked: json<MinuteRuns>().notNull(),
    positions: json<VitalSummary['positions']>().notNull(),
    heartRate: json<ReadingSummary>(),
    skinTemp: json<ReadingSummary>(),
    spo2: json<ReadingSummary>(),
  },
  (day) => [primaryKey({ columns: [day.babyId, day.startAt, day.endAt] })],
);

/** Kept apart from the vitals, so that a report of sleep alone never queries theirs. */
export const stageDays = sqliteTable(
  'stage_days',
  { ...ofDay(), staged: json<MinuteRuns>().notNull() },
  (day) => [primaryKey({ columns: [day.babyId, day.startAt, day.endAt] })],
);
