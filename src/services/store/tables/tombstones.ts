import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Kind } from '@/lib/records';

/** A deleted record leaves its own table for this one, so no query has to filter it out. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    kind: text().$type<Kind>().notNull(),
    id: text().notNull(),
    babyId: text(),
    ownerId: text().notNull(),
    updatedAt: integer().notNull(),
  },
  (tombstone) => [primaryKey({ columns: [tombstone.kind, tombstone.id] })],
);
