import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { z } from 'zod';
import { dayShape, flag, MAX_NOTE_LENGTH, MAX_NOTE_PHOTOS, MAX_QUESTION_LENGTH, ofBaby } from './columns';

export const measurements = sqliteTable('measurements', {
  ...ofBaby(),
  date: text().notNull(),
  weightKg: real(),
  heightCm: real(),
  headCm: real(),
});
export const measurementShape = createSelectSchema(measurements, { date: dayShape });
export type Measurement = typeof measurements.$inferSelect;

export const notes = sqliteTable(
  'notes',
  {
    ...ofBaby(),
    text: text({ length: MAX_NOTE_LENGTH }).notNull(),
    photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer().notNull(),
  },
  (note) => [index('notes_by_creation').on(note.babyId, note.createdAt)],
);
export const noteShape = createSelectSchema(notes, { photoIds: z.array(z.string()).max(MAX_NOTE_PHOTOS) });
export type Note = typeof notes.$inferSelect;

/** A note's photo. Its JPEG is a file on the phone and travels inside the photo's own document. */
export const photos = sqliteTable('photos', {
  ...ofBaby(),
  noteId: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
});
export const photoShape = createSelectSchema(photos);
export type Photo = typeof photos.$inferSelect;

/** In the order of their pages. */
export const REPORT_SECTIONS = ['growth', 'feeding', 'sleep', 'vitals'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** The choices that a report was made from. Its PDF stays on the phone that made it. */
export const reports = sqliteTable('reports', {
  ...ofBaby(),
  from: text().notNull(),
  to: text().notNull(),
  sections: text({ mode: 'json' }).$type<ReportSection[]>().notNull(),
  earlierGrowth: flag(),
  question: text({ length: MAX_QUESTION_LENGTH }).notNull(),
  fileName: text().notNull(),
  createdAt: integer().notNull(),
});
export const reportShape = createSelectSchema(reports, {
  from: dayShape,
  to: dayShape,
  sections: z.array(z.enum(REPORT_SECTIONS)).min(1),
});
export type Report = typeof reports.$inferSelect;
