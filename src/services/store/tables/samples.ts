import { index, integer, primaryKey, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Metric } from '@/lib/samples';

/** Gives each sensor the small integer that keys its samples on this phone. */
export const streams = sqliteTable('streams', {
  sensorKey: integer().primaryKey({ autoIncrement: true }),
  sensorId: text().notNull().unique(),
  babyId: text().notNull(),
});

export const samples = sqliteTable(
  'samples',
  {
    sensorKey: integer().notNull(),
    seq: integer().notNull(),
    ts: integer().notNull(),
    heartRate: integer(),
    skinTemp: integer(),
    spo2: integer(),
    position: integer(),
    stage: integer(),
  },
  (sample) => [
    uniqueIndex('samples_by_seq').on(sample.sensorKey, sample.seq),
    index('samples_by_time').on(sample.sensorKey, sample.ts),
  ],
);

/** Which packets each sensor has delivered. See `Run`. */
export const packetRuns = sqliteTable(
  'packet_runs',
  {
    sensorKey: integer().notNull(),
    base: integer().notNull(),
    firstSeq: integer().notNull(),
    lastSeq: integer().notNull(),
    origin: integer().notNull(),
    shift: integer().notNull(),
    lastTs: integer().notNull(),
  },
  (run) => [
    primaryKey({ columns: [run.sensorKey, run.base, run.firstSeq] }),
    index('packet_runs_by_seq').on(run.sensorKey, run.lastSeq),
    index('packet_runs_by_time').on(run.sensorKey, run.lastTs),
  ],
);

/** A bottle's stream as it is cut into spells, so that a late packet can be joined to its neighbours. */
export const bottleSpells = sqliteTable(
  'bottle_spells',
  {
    sensorKey: integer().notNull(),
    isSession: integer({ mode: 'boolean' }).notNull(),
    firstTs: integer().notNull(),
    lastTs: integer().notNull(),
    /** The feed made from it. If that record is gone, a member deleted it. */
    feedId: text(),
    /** Its packed points, less those that a finished feed's flow record holds. */
    loose: text().notNull(),
  },
  (spell) => [
    index('bottle_spells_by_time').on(spell.sensorKey, spell.lastTs),
    index('bottle_spells_by_feed').on(spell.feedId),
  ],
);

/** The limits that this phone has known, so that a late reading is judged by those of its own time. */
export const limitChanges = sqliteTable('limit_changes', {
  position: integer().primaryKey({ autoIncrement: true }),
  babyId: text().notNull(),
  metric: text().$type<Metric>().notNull(),
  /** Epoch seconds. */
  since: integer().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  low: real(),
  high: real(),
});
