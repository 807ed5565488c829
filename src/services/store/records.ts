import isEqual from 'lodash.isequal';
import { babyIdOf, KINDS, type Draft, type Entry, type Kind, type RecordOf } from '@/lib/records';
import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';
import { findEntry, findRecord, placeEntry } from './entries';
import { enqueue } from './outbox';
import type { Tx } from './store';

function nextStamp(tx: Tx, before: Entry | null) {
  if (before && before.ownerId !== tx.userId) throw new Refusal(t('store.notYours'));
  // An edit must win over the version that it was made from, even on a phone whose clock is behind.
  return { ownerId: tx.userId, updatedAt: Math.max(tx.now, (before?.updatedAt ?? 0) + 1) };
}

async function commit<K extends Kind>(tx: Tx, kind: K, entry: Entry<K>): Promise<void> {
  await placeEntry(tx, kind, entry);
  await enqueue(tx, kind, entry.id, babyIdOf(entry));
}

interface SaveOptions {
  /** Counts the save as an edit even if nothing changed, for a member who puts their own limits back in force. */
  restamp?: boolean;
}

/** Creates, edits or restores one of this account's records and queues it. An unchanged one is left alone. */
export async function saveRecord<K extends Kind>(
  tx: Tx,
  kind: K,
  draft: Draft<K>,
  { restamp = false }: SaveOptions = {},
): Promise<RecordOf<K>> {
  const before = await findEntry(tx.db, kind, draft.id);
  const record = KINDS[kind].shape.parse({ ...draft, ...nextStamp(tx, before) }) as RecordOf<K>;
  const asBefore = { ...record, updatedAt: before?.updatedAt };
  if (!restamp && isEqual(asBefore, before)) return asBefore;
  await commit(tx, kind, record);
  return record;
}

/** Deletes one of this account's records. Gives what it held, which `saveRecord` can restore. */
export async function removeRecord<K extends Kind>(tx: Tx, kind: K, id: string): Promise<RecordOf<K> | null> {
  const before = await findRecord(tx.db, kind, id);
  if (before)
    await commit(tx, kind, { id, babyId: babyIdOf(before), ...nextStamp(tx, before), deleted: true });
  return before;
}
