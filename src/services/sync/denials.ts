import type { Entry, Kind } from '@/lib/records';
import { documentPath } from '@/lib/records/cloud';
import { eraseEntry, findEntry, type Tx } from '../store';
import type { QueueRow } from '../store/tables/outbox';
import { adopt, adoptIfLatest, fileOf, versionOf } from './adopt';
import type { SyncContext } from './context';
import { holdBaby, holdRow, unqueue } from './queue';
import { Denied, type CloudDocument } from './server';
import { keepUnsaved } from './unsaved';

const ALWAYS_FROM_A_SENSOR: Kind[] = ['sensor', 'alertEvent', 'flow', 'sleep'];

const isSensorData = (kind: Kind, entry: Entry) =>
  ALWAYS_FROM_A_SENSOR.includes(kind) || ('sensorId' in entry && entry.sensorId !== null);

async function settle(tx: Tx, { files }: SyncContext, row: QueueRow, document: CloudDocument | null) {
  const { kind } = row;
  if (kind === 'sampleBlock') return holdRow(tx, row);
  const mine = await findEntry(tx.db, kind, row.id);
  if (!mine) return unqueue(tx, [row]);
  const theirs = document && versionOf(kind, row.babyId, document);
  if (theirs && theirs.entry.ownerId === mine.ownerId && theirs.entry.updatedAt >= mine.updatedAt) {
    await adoptIfLatest(tx, files, theirs, mine);
    return unqueue(tx, [row]);
  }
  // Undoing the making of a user or a baby would take everything else with it.
  if (isSensorData(kind, mine) || (!theirs && (kind === 'user' || kind === 'baby'))) return holdRow(tx, row);

  const editedSince = (await unqueue(tx, [row])) === 0;
  if (editedSince) return;
  await keepUnsaved(tx, kind, mine, 'refused');
  if (theirs) return adopt(tx, files, theirs);
  const file = fileOf(tx.userId, kind, mine);
  if (file) await files.remove(file);
  return eraseEntry(tx, kind, row.id);
}

/**
 * Gets one denied write out of the queue's way. The rules do not say why they deny, so the server's own
 * version must: a later one has overtaken the edit, and an earlier one or none means that it was refused.
 */
export async function settleDenial(context: SyncContext, row: QueueRow): Promise<void> {
  const { server, store } = context;
  try {
    const document = await server.get(documentPath(row.kind, row.id, row.babyId));
    await store.write((tx) => settle(tx, context, row, document));
  } catch (error) {
    if (!(error instanceof Denied)) throw error;
    // Shut out altogether, which says nothing about the edit. If it is a removal, the memberships will show it.
    await store.write((tx) => (row.babyId ? holdBaby(tx, row.babyId) : holdRow(tx, row)));
  }
}
