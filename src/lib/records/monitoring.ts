import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { METRICS } from '../samples';
import { flag, MAX_NAME_LENGTH, ofBaby } from './columns';

export const SENSOR_KINDS = ['body', 'bottle'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

/** Owned by the member who paired it, as is everything derived from its packets. */
export const sensors = sqliteTable('sensors', {
  ...ofBaby(),
  kind: text({ enum: SENSOR_KINDS }).notNull(),
  /** The serial number from the firmware, never the id that a phone's Bluetooth stack hands out. */
  hardwareId: text().notNull(),
  name: text({ length: MAX_NAME_LENGTH }).notNull(),
  firmware: text().notNull(),
  batteryPct: integer(),
  lastSeenAt: integer(),
  state: text({ enum: ['unpaired', 'connecting', 'connected', 'disconnected'] }).notNull(),
});
export const sensorShape = createSelectSchema(sensors);
export type Sensor = typeof sensors.$inferSelect;

/**
 * One member's version of a metric's limits; the latest is in force for all.
 * For the position, `enabled` is the prone alert.
 */
export const alertRules = sqliteTable('alert_rules', {
  ...ofBaby(),
  metric: text({ enum: METRICS }).notNull(),
  enabled: flag(),
  low: real(),
  high: real(),
});
export const alertRuleShape = createSelectSchema(alertRules);
export type AlertRule = typeof alertRules.$inferSelect;
export const alertRuleId = (babyId: string, metric: string, userId: string) =>
  `${babyId}_${metric}_${userId}`;

export const alertEvents = sqliteTable(
  'alert_events',
  {
    ...ofBaby(),
    sensorId: text().notNull(),
    metric: text({ enum: METRICS }).notNull(),
    side: text({ enum: ['high', 'low', 'prone'] }).notNull(),
    /** The time of the sample that opened it. */
    startAt: integer().notNull(),
    endedAt: integer(),
    /** The reading that opened it, the furthest one, and the limit then in force. Null for prone. */
    value: real(),
    extreme: real(),
    limit: real(),
    /** How many times it has fired, and when it last did. */
    firings: integer().notNull(),
    firedAt: integer().notNull(),
    /** No phone heard of it while it was going on, so it has not fired. */
    missed: flag(),
  },
  (event) => [
    index('alert_events_by_start').on(event.babyId, event.startAt),
    index('alert_events_by_end').on(event.endedAt),
  ],
);
export const alertEventShape = createSelectSchema(alertEvents);
export type AlertEvent = typeof alertEvents.$inferSelect;

/** One member's acknowledgement of an event, given at `updatedAt`. */
export const acknowledgements = sqliteTable(
  'acknowledgements',
  { ...ofBaby(), eventId: text().notNull() },
  (acknowledgement) => [index('acknowledgements_by_event').on(acknowledgement.eventId)],
);
export const acknowledgementShape = createSelectSchema(acknowledgements);
export type Acknowledgement = typeof acknowledgements.$inferSelect;
export const acknowledgementId = (eventId: string, userId: string) => `${eventId}_${userId}`;
