import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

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
