import { and, eq } from 'drizzle-orm';
import isEqual from 'lodash.isequal';
import { babyIdOf, isTombstone, type Entry, type Kind } from '@/lib/records';
import { parseEntry } from '@/lib/records/cloud';
import { photoPath, reportFolder, type Files } from '../files/paths';
import { rescoreFeeds } from '../ingest';
import { findRecord, insertEntry, placeEntry, type Tx } from '../store';
import { outbox } from '../store/tables/outbox';
import type { CloudDocument } from './server';
import { keepUnsaved, losesTyping } from './unsaved';

/** One version of a record. A photo that was pulled comes with its picture. */
export interface Version {
  kind: Kind;
  entry: Entry;
  jpeg?: unknown;
}

/** Null if the document is malformed, or claims another id or baby than the place where it was found. */
export function versionOf(kind: Kind, babyId: string | null, { id, fields }: CloudDocument): Version | null {
  const entry = parseEntry(kind, fields);
  return entry?.id === id && babyIdOf(entry) === babyId ? { kind, entry, jpeg: fields.jpeg } : null;
}

export function fileOf(userId: string, kind: Kind, entry: Entry): string | null {
  const filed = { id: entry.id, babyId: babyIdOf(entry) ?? '' };
  if (kind === 'photo') return photoPath(userId, filed);
  return kind === 'report' ? reportFolder(userId, filed) : null;
}

/** Runs before the commit, so that a kill in between has the document pulled again. */
async function placeFile({ userId }: Tx, files: Files, { kind, entry, jpeg }: Version): Promise<void> {
  const file = fileOf(userId, kind, entry);
  if (file && isTombstone(entry)) await files.remove(file);
  else if (file && ArrayBuffer.isView(jpeg)) await files.write(file, jpeg as Uint8Array);
}

/** Puts the server's version in place of this phone's. Says whether that undid an edit which was still queued. */
export async function adopt(tx: Tx, files: Files, version: Version): Promise<boolean> {
  const { kind, entry } = version;
  await placeFile(tx, files, version);
  // Only a feed's owner can write it, so each member's phone follows a corrected birth date for its own.
  if ('birthDate' in entry && entry.birthDate !== (await findRecord(tx.db, 'baby', entry.id))?.birthDate)
    await rescoreFeeds(tx, entry);
  await placeEntry(tx, kind, entry);
  const unqueued = await tx.db
    .delete(outbox)
    .where(and(eq(outbox.kind, kind), eq(outbox.id, entry.id)))
    .returning({ id: outbox.id });
  return unqueued.length > 0;
}

/** The latest `updatedAt` wins. In a tie the server's version does, since the rules keep the first that came. */
export async function adoptIfLatest(
  tx: Tx,
  files: Files,
  version: Version,
  mine: Entry | null,
): Promise<void> {
  const { kind, entry } = version;
  if (!mine) {
    await placeFile(tx, files, version);
    return insertEntry(tx, kind, entry);
  }
  if (mine.ownerId === entry.ownerId && (mine.updatedAt > entry.updatedAt || isEqual(mine, entry))) return;
  const undidEdit = await adopt(tx, files, version);
  if (undidEdit && losesTyping(mine, entry)) await keepUnsaved(tx, kind, mine, 'overtaken');
}
