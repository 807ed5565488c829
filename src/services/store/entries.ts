import { and, eq } from 'drizzle-orm';
import { isTombstone, KINDS, type Entry, type Kind, type RecordOf } from '@/lib/records';
import type { Db, Tx } from './store';
import { tombstones } from './tables/tombstones';

const tableOf = (kind: Kind) => KINDS[kind].table;
const tombstoneOf = (kind: Kind, id: string) => and(eq(tombstones.kind, kind), eq(tombstones.id, id));

export async function findRecord<K extends Kind>(db: Db, kind: K, id: string): Promise<RecordOf<K> | null> {
  const table = tableOf(kind);
  const [record] = await db.select().from(table).where(eq(table.id, id));
  return (record as RecordOf<K> | undefined) ?? null;
}

/** The record, or its tombstone if it has been deleted. */
export async function findEntry<K extends Kind>(db: Db, kind: K, id: string): Promise<Entry<K> | null> {
  const record = await findRecord(db, kind, id);
  if (record) return record;
  const [row] = await db.select().from(tombstones).where(tombstoneOf(kind, id));
  return row
    ? { id, babyId: row.babyId, ownerId: row.ownerId, updatedAt: row.updatedAt, deleted: true }
    : null;
}

/** Removes every trace of a record from this phone, and tells nobody. */
export async function eraseEntry({ db }: Tx, kind: Kind, id: string): Promise<void> {
  const table = tableOf(kind);
  await db.delete(table).where(eq(table.id, id));
  await db.delete(tombstones).where(tombstoneOf(kind, id));
}

/** Stores an entry exactly as given, without stamping or queueing it. */
export async function placeEntry<K extends Kind>(tx: Tx, kind: K, entry: Entry<K>): Promise<void> {
  await eraseEntry(tx, kind, entry.id);
  if (isTombstone(entry)) await tx.db.insert(tombstones).values({ ...entry, kind });
  else await tx.db.insert(tableOf(kind)).values(entry);
}
