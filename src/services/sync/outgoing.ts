import { SECOND } from '@/lib/days';
import { isTombstone, type Entry } from '@/lib/records';
import { documentPath, HAPPENED_AT } from '@/lib/records/cloud';
import type { Sample } from '@/lib/samples';
import { readSampleBlock } from '../ingest';
import { findEntry, type Db } from '../store';
import type { QueueRow } from '../store/tables/outbox';
import { fileOf, type Version } from './adopt';
import { isMember, type SyncContext } from './context';
import type { Pacer } from './pacing';
import { nextRows } from './queue';
import { packBlock } from './sampleBlocks';
import type { Write } from './server';

export const FULL_BATCH = 50;
/** Room for the rows that the pacer keeps waiting, so that they never crowd out one that is due. */
const PACED_ROWS = 50;

interface Batch {
  rows: QueueRow[];
  /** None for a row whose record or file is gone. */
  writes: Write[];
  written: Version[];
  riders: Version[];
  /** How long until the first row that is not yet due will be. */
  nextDue: number;
}

function happenedAt(entry: Entry): number {
  if ('endAt' in entry) return entry.endAt;
  if ('endedAt' in entry) return entry.endedAt ?? entry.updatedAt;
  return 'createdAt' in entry ? entry.createdAt : entry.updatedAt;
}

async function recordWrite(db: Db, { store, files }: SyncContext, row: QueueRow, { kind, entry }: Version) {
  const path = documentPath(kind, row.id, row.babyId);
  const write: Write = { path, fields: { ...entry, [HAPPENED_AT]: happenedAt(entry) }, mode: 'set' };
  // An edit must not bring back a baby that was deleted from another phone.
  if (kind === 'baby' && (await isMember(db, row.id, store.userId))) write.mode = 'update';
  const file = kind === 'photo' && !isTombstone(entry) && fileOf(store.userId, kind, entry);
  if (file) write.fields.jpeg = await files.read(file);
  return write.fields.jpeg === null ? null : write;
}

/** A feed rides only with readings of its own time, which is where its deletion clears it away. */
const mayRide = ({ kind, entry }: Version, samples: Sample[]) =>
  kind !== 'feed' || ('startAt' in entry && samples.some(({ ts }) => ts * SECOND >= entry.startAt));

async function addBlock(db: Db, batch: Batch, ownerId: string, { id }: QueueRow, waiting: Version[]) {
  const block = await readSampleBlock(db, id);
  if (!block?.samples.length) return;
  const riders = waiting.filter((rider) => mayRide(rider, block.samples));
  const path = documentPath('sampleBlock', id, block.babyId);
  batch.writes.push({ path, fields: packBlock({ ...block, id, ownerId }, riders), mode: 'merge' });
  batch.riders.push(...riders);
}

/** A batch is about one baby, since the rules may look up only so many memberships. A photo is large enough alone. */
const mayShareBatch = (first: QueueRow, row: QueueRow) =>
  row.babyId === first.babyId && ![first.kind, row.kind].includes('photo');

export async function nextBatch(db: Db, context: SyncContext, pacer: Pacer, size: number): Promise<Batch> {
  const { store, clock } = context;
  pacer.tick(clock.now());
  const due: { row: QueueRow; record: Version | null }[] = [];
  const waiting: { row: QueueRow; record: Version; delay: number }[] = [];

  for (const row of await nextRows(db, store.userId, size + PACED_ROWS)) {
    if (due[0] && !mayShareBatch(due[0].row, row)) continue;
    const { kind } = row;
    const entry = kind === 'sampleBlock' ? null : await findEntry(db, kind, row.id);
    const record = kind !== 'sampleBlock' && entry ? { kind, entry } : null;
    const delay = record ? pacer.delay(record) : 0;
    if (record && delay > 0) waiting.push({ row, record, delay });
    else if (due.push({ row, record }) === size) break;
  }

  const nextDue = Math.min(...waiting.map(({ delay }) => delay));
  const batch: Batch = { rows: due.map(({ row }) => row), writes: [], written: [], riders: [], nextDue };
  const carrier = batch.rows.find((row) => row.kind === 'sampleBlock');
  const riders = waiting.filter(({ row }) => row.babyId === carrier?.babyId).map(({ record }) => record);
  for (const { row, record } of due) {
    if (row.kind === 'sampleBlock')
      await addBlock(db, batch, store.userId, row, row === carrier ? riders : []);
    if (!record) continue;
    const write = await recordWrite(db, context, row, record);
    if (write) batch.writes.push(write);
    batch.written.push(record);
  }
  return batch;
}
