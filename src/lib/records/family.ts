import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createSelectSchema } from 'drizzle-zod';
import { dayShape, MAX_NAME_LENGTH, ofBaby, owned } from './columns';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const SEXES = ['female', 'male'] as const;
export type Sex = (typeof SEXES)[number];

/** The signed-in account. Its id is the Firebase uid. */
export const users = sqliteTable('users', {
  ...owned(),
  email: text().notNull(),
  displayName: text({ length: MAX_NAME_LENGTH }).notNull(),
  disclaimerAcceptedAt: integer(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  pushToken: text(),
});
export const userShape = createSelectSchema(users);
export type User = typeof users.$inferSelect;

/** A baby's `babyId` is its own id. */
export const babies = sqliteTable('babies', {
  ...ofBaby(),
  name: text({ length: MAX_NAME_LENGTH }).notNull(),
  birthDate: text().notNull(),
  dueDate: text(),
  sex: text({ enum: SEXES }).notNull(),
  createdAt: integer().notNull(),
});
export const babyShape = createSelectSchema(babies, { birthDate: dayShape, dueDate: dayShape.nullable() });
export type Baby = typeof babies.$inferSelect;

/** Written by the server alone. It carries the member's name, since nobody else may read their User. */
export const memberships = sqliteTable('memberships', {
  ...ofBaby(),
  userId: text().notNull(),
  role: text({ enum: ['parent', 'caregiver'] }).notNull(),
  displayName: text({ length: MAX_NAME_LENGTH }).notNull(),
});
export const membershipShape = createSelectSchema(memberships);
export type Membership = typeof memberships.$inferSelect;
export const membershipId = (babyId: string, userId: string) => `${babyId}_${userId}`;

/** The baby's current invite code, under the baby's id. Written by the server alone. */
export const invites = sqliteTable('invites', { ...ofBaby(), code: text().notNull() });
export const inviteShape = createSelectSchema(invites);
export type Invite = typeof invites.$inferSelect;
