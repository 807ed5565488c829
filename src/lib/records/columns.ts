import { integer, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

/** What every synced record carries. The later `updatedAt` wins a conflict; the owner never changes. */
export const owned = () => ({
  id: text().primaryKey(),
  ownerId: text().notNull(),
  updatedAt: integer().notNull(),
});

export const ofBaby = () => ({ ...owned(), babyId: text().notNull() });

export const flag = () => integer({ mode: 'boolean' }).notNull();

export const dayShape = z.iso.date();

/** The `ownerId` of records that only Cloud Functions write. */
export const SERVER_OWNER = 'server';

export const MAX_NAME_LENGTH = 60;
export const MAX_QUESTION_LENGTH = 280;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_NOTE_PHOTOS = 6;
export const MAX_PHOTO_BYTES = 700_000;
