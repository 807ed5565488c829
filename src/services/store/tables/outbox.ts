import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { CloudKind } from '@/lib/records/cloud';

/** What the server has yet to confirm. A row names a record, and its latest version is what gets sent. */
export const outbox = sqliteTable(
  'outbox',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    kind: text().$type<CloudKind>().notNull(),
    id: text().notNull(),
    babyId: text(),
    /** Raised by each further change, so that confirming an earlier version leaves the row queued. */
    revision: integer().notNull().default(1),
    /** Denied, yet not to be reverted. It stands aside until there is reason to try again. */
    held: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (row) => [uniqueIndex('outbox_by_record').on(row.kind, row.id)],
);

export type QueueRow = typeof outbox.$inferSelect;
