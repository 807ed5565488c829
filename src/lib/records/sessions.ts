import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { flag, ofBaby } from './columns';

const session = () => ({
  ...ofBaby(),
  /** Null when it was entered and not derived from packets. */
  sensorId: text(),
  startAt: integer().notNull(),
  /** While `ongoing`, how far it has come. */
  endAt: integer().notNull(),
  ongoing: flag(),
});

export const feeds = sqliteTable(
  'feeds',
  {
    ...session(),
    source: text({ enum: ['bottle', 'breast'] }).notNull(),
    initialMl: real(),
    suckedMl: real(),
    avgFlowMlMin: real(),
    peakFlowMlMin: real(),
    liquidTempC: real(),
    score: integer(),
  },
  // Holds all that the figures need, so that a year is read without its rows, which are mostly ids.
  (feed) => [
    index('feeds_by_start').on(
      feed.babyId,
      feed.startAt,
      feed.endAt,
      feed.ongoing,
      feed.source,
      feed.suckedMl,
      feed.avgFlowMlMin,
      feed.liquidTempC,
      feed.score,
    ),
  ],
);
export const feedShape = createSelectSchema(feeds);
export type Feed = typeof feeds.$inferSelect;

/** A finished bottle feed's flow samples, packed into one row under the feed's id. */
export const flows = sqliteTable('flows', {
  ...ofBaby(),
  sensorId: text().notNull(),
  packed: text().notNull(),
});
export const flowShape = createSelectSchema(flows);
export type Flow = typeof flows.$inferSelect;

export const sleeps = sqliteTable(
  'sleeps',
  {
    ...session(),
    awakeMin: integer().notNull(),
    lightMin: integer().notNull(),
    deepMin: integer().notNull(),
    remMin: integer().notNull(),
    score: integer().notNull(),
    /** The hypnogram, a letter for each minute (see `stageSpans`). Null when only the minutes for each stage are known. */
    stages: text(),
  },
  (sleep) => [
    // Holds what a year's counts and scores need, so that they are read without the hypnograms.
    index('sleeps_by_start').on(sleep.babyId, sleep.startAt, sleep.endAt, sleep.score),
    index('sleeps_by_end').on(sleep.ongoing, sleep.endAt),
  ],
);
export const sleepShape = createSelectSchema(sleeps);
export type Sleep = typeof sleeps.$inferSelect;
