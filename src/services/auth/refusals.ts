import { FirebaseError } from 'firebase/app';
import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';
import type { account } from '@/locales/en/account';

const REASONS: Record<string, keyof typeof account.auth> = {
  // One message for all three, so that nobody can find out which addresses have an account.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/expired-action-code': 'linkExpired',
  'auth/invalid-action-code': 'linkExpired',
  'auth/user-mismatch': 'linkForAnother',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'tooManyTries',
  'auth/quota-exceeded': 'noMoreEmails',
  'auth/user-disabled': 'disabled',
};

export const hasCode = (error: unknown, code: string) =>
  error instanceof FirebaseError && error.code === code;

/** Throws a Firebase Authentication error again, in words that a parent can act on. */
export function refuse(cause: unknown): never {
  const reason = cause instanceof FirebaseError ? REASONS[cause.code] : undefined;
  throw new Refusal(t(`account.auth.${reason ?? 'failed'}`), { cause });
}

export function refuseLink(cause: unknown): never {
  // Firebase calls a well-formed address invalid when the link was sent to a different one.
  if (hasCode(cause, 'auth/invalid-email')) throw new Refusal(t('account.auth.linkForAnother'), { cause });
  refuse(cause);
}
