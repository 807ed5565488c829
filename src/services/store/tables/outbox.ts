import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Kind } from '@/lib/records';

export type QueuedKind = Kind | 'sampleBlock';

/** What the server has yet to confirm. A row names a record, and its latest version is what gets sent. */
export const outbox = sqliteTable(
  'outbox',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    kind: text().$type<QueuedKind>().notNull(),
    id: text().notNull(),
    babyId: text(),
    /** Raised by each further change, so that confirming an earlier version leaves the row queued. */
    revision: integer().notNull().default(1),
  },
  (row) => [uniqueIndex('outbox_by_record').on(row.kind, row.id)],
);
