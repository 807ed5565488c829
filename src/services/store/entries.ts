import { and, eq, inArray } from 'drizzle-orm';
import { isTombstone, KINDS, type Entry, type Kind, type RecordOf } from '@/lib/records';
import type { Db, Tx } from './store';
import { tombstones } from './tables/tombstones';

const tableOf = (kind: Kind) => KINDS[kind].table;
const tombstonesOf = (kind: Kind, ids: string[]) =>
  and(eq(tombstones.kind, kind), inArray(tombstones.id, ids));

export async function findRecord<K extends Kind>(db: Db, kind: K, id: string): Promise<RecordOf<K> | null> {
  const table = tableOf(kind);
  const [record] = await db.select().from(table).where(eq(table.id, id));
  return (record as RecordOf<K> | undefined) ?? null;
}

/** By id, each record or, if it has been deleted, its tombstone. */
export async function findEntries<K extends Kind>(
  db: Db,
  kind: K,
  ids: string[],
): Promise<Map<string, Entry<K>>> {
  const table = tableOf(kind);
  const found = (await db.select().from(table).where(inArray(table.id, ids))) as Entry<K>[];
  if (found.length < ids.length) {
    const deleted = await db.select().from(tombstones).where(tombstonesOf(kind, ids));
    for (const { id, babyId, ownerId, updatedAt } of deleted)
      found.push({ id, babyId, ownerId, updatedAt, deleted: true });
  }
  return new Map(found.map((entry) => [entry.id, entry]));
}

export const findEntry = async <K extends Kind>(db: Db, kind: K, id: string): Promise<Entry<K> | null> =>
  (await findEntries(db, kind, [id])).get(id) ?? null;

/** Removes every trace of a record from this phone, and tells nobody. */
export async function eraseEntry({ db }: Tx, kind: Kind, id: string): Promise<void> {
  const table = tableOf(kind);
  await db.delete(table).where(eq(table.id, id));
  await db.delete(tombstones).where(tombstonesOf(kind, [id]));
}

/** Stores an entry that this phone does not have, without stamping or queueing it. */
export async function insertEntry<K extends Kind>({ db }: Tx, kind: K, entry: Entry<K>): Promise<void> {
  if (isTombstone(entry)) await db.insert(tombstones).values({ ...entry, kind });
  else await db.insert(tableOf(kind)).values(entry);
}

/** Stores an entry in place of any that has its id, without stamping or queueing it. */
export async function placeEntry<K extends Kind>(tx: Tx, kind: K, entry: Entry<K>): Promise<void> {
  await eraseEntry(tx, kind, entry.id);
  await insertEntry(tx, kind, entry);
}
