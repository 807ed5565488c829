import { sql } from 'drizzle-orm';
import type { CloudKind } from '@/lib/records/cloud';
import type { Db, Tx } from './store';
import { outbox } from './tables/outbox';

export async function enqueue(tx: Tx, kind: CloudKind, id: string, babyId: string | null): Promise<void> {
  await tx.db
    .insert(outbox)
    .values({ kind, id, babyId })
    .onConflictDoUpdate({ target: [outbox.kind, outbox.id], set: { revision: sql`${outbox.revision} + 1` } });
}

/** How many changes the server has yet to confirm. */
export const countQueued = async (db: Db): Promise<number> => db.$count(outbox);
