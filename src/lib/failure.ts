import { t } from '@/locales';
import { Refusal } from './refusal';

// SQLite, iOS, Android and browsers each word a full disk in their own way.
const DISK_FULL = /disk is full|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i;

/** What to tell a parent about an error. Only a Refusal's own text is ever shown. */
export function failureMessage(error: unknown, otherwise: string = t('store.failed')): string {
  if (error instanceof Refusal) return error.message;
  if (DISK_FULL.test(String(error))) return t('store.diskFull');
  return error instanceof Error && error.cause ? failureMessage(error.cause, otherwise) : otherwise;
}
