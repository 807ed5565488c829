import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Entry, Kind } from '@/lib/records';
import type { PulledKind } from '../../sync/collections';

/** How much of one of a baby's collections this phone has pulled. */
export const cursors = sqliteTable(
  'cursors',
  {
    babyId: text().notNull(),
    kind: text().$type<PulledKind>().notNull(),
    /** The server time from which to listen. Every change before it is here, or will come with the history. */
    since: integer().notNull(),
    /** The last answer was a full page, so more changes may be waiting. */
    behind: integer({ mode: 'boolean' }).notNull(),
    /** The oldest document of the history so far. Null once all of it is here. */
    oldest: text({ mode: 'json' }).$type<[happenedAt: number, id: string]>(),
  },
  (cursor) => [primaryKey({ columns: [cursor.babyId, cursor.kind] })],
);

export type Cursor = typeof cursors.$inferSelect;

/** Edits that sync had to undo, kept until their author has seen them. */
export const unsavedEdits = sqliteTable('unsaved_edits', {
  id: integer().primaryKey({ autoIncrement: true }),
  babyId: text(),
  kind: text().$type<Kind>().notNull(),
  reason: text({ enum: ['refused', 'overtaken'] }).notNull(),
  entry: text({ mode: 'json' }).$type<Entry>().notNull(),
});

export type UnsavedEdit = typeof unsavedEdits.$inferSelect;
