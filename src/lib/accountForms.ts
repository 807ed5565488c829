import { z } from 'zod';
import { t } from '@/locales';
import { INVITE_LENGTH, isInviteCode, tidyInviteCode } from './invites';
import { isSameName } from './names';
import { MAX_NAME_LENGTH } from './records';

export const MIN_PASSWORD_LENGTH = 8;

export const nameField = (whenEmpty: string) =>
  z
    .string()
    .trim()
    .min(1, whenEmpty)
    .max(MAX_NAME_LENGTH, t('account.form.nameTooLong', { limit: MAX_NAME_LENGTH }));

const displayName = nameField(t('account.form.nameMissing'));

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, t('account.form.emailMissing'))
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, t('account.auth.invalidEmail'));

const password = z.string().min(1, t('account.form.passwordMissing'));
const link = z.string().trim().min(1, t('account.form.linkMissing'));

export const emailForm = z.object({ email });
export const displayNameForm = z.object({ displayName });
export const linkSignInForm = z.object({ email, link });

export const passwordSignInForm = z.object({ email, password });
export type PasswordSignIn = z.infer<typeof passwordSignInForm>;

export const newAccountForm = z.object({
  displayName,
  email,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, t('account.form.passwordShort', { length: MIN_PASSWORD_LENGTH })),
});
export type NewAccount = z.infer<typeof newAccountForm>;

/** A fresh sign-in. An account that has only ever used links has no password. */
export const proofForm = (by: 'password' | 'link') =>
  z.object({ secret: { password, link }[by] }).transform(({ secret }) => ({ by, secret }));
export type Proof = z.infer<ReturnType<typeof proofForm>>;

// A code that cannot be right is refused here, where it costs none of the hour's tries.
export const joinForm = z.object({
  code: z
    .string()
    .overwrite(tidyInviteCode)
    .length(INVITE_LENGTH, t('account.join.wrongLength', { length: INVITE_LENGTH }))
    .refine(isInviteCode, t('account.join.wrongCharacter')),
});

export const confirmNameForm = (name: string) =>
  z.object({
    name: z.string().refine((typed) => isSameName(typed, name), t('account.form.nameDiffers', { name })),
  });
