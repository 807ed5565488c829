import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What stays on this phone: last choices and drafts. A row with a `babyId` goes when that baby does. */
export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  babyId: text(),
  value: text({ mode: 'json' }).notNull(),
});
