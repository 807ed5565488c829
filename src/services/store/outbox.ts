import { sql } from 'drizzle-orm';
import type { Tx } from './store';
import { outbox, type QueuedKind } from './tables/outbox';

export async function enqueue(tx: Tx, kind: QueuedKind, id: string, babyId: string | null): Promise<void> {
  await tx.db
    .insert(outbox)
    .values({ kind, id, babyId })
    .onConflictDoUpdate({ target: [outbox.kind, outbox.id], set: { revision: sql`${outbox.revision} + 1` } });
}
