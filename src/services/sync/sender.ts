import { getTableName } from 'drizzle-orm';
import { HOUR } from '@/lib/days';
import { memberships } from '@/lib/records';
import { outbox } from '../store/tables/outbox';
import type { SyncContext } from './context';
import { settleDenial } from './denials';
import { FULL_BATCH, nextBatch } from './outgoing';
import { Pacer } from './pacing';
import { releaseHeld, unqueue } from './queue';
import { Denied } from './server';

const QUEUE_TABLES = [getTableName(outbox), getTableName(memberships)];

/** Sends the queue, a batch at a time, for as long as the scope lasts. A row leaves it when the server confirms. */
export async function keepSending(context: SyncContext): Promise<never> {
  const { store, server, clock, scope } = context;
  const pacer = new Pacer();
  let size = FULL_BATCH;

  /** Gives how long nothing more will be due. */
  async function sendBatch(): Promise<number> {
    const { rows, writes, written, riders, nextDue } = await store.read((db) =>
      nextBatch(db, context, pacer, size),
    );
    if (!rows[0] || scope.ended) return nextDue;
    try {
      if (writes.length > 0) await server.commit(writes);
    } catch (error) {
      if (!(error instanceof Denied)) throw error;
      // One write spoils a whole batch, so halve it until that one stands alone.
      size = Math.ceil(rows.length / 2);
      if (rows.length === 1) await settleDenial(context, rows[0]);
      return 0;
    }
    size = Math.min(2 * size, FULL_BATCH);
    written.forEach((record) => pacer.written(record));
    riders.forEach((rider) => pacer.rode(rider));
    await store.write((tx) => unqueue(tx, rows));
    return 0;
  }

  // Android halts timers in the background, so a change must wake the sender by itself.
  const onQueued = (listener: () => void) =>
    store.onChange((written) => QUEUE_TABLES.some((table) => written.has(table)) && listener());
  let changes = 0;
  scope.onEnd(onQueued(() => changes++));
  for (;;) {
    const changesBefore = changes;
    const idleFor = await scope.persist(sendBatch, onQueued);
    if (idleFor <= 0 || changes !== changesBefore) continue;
    await scope.rest(idleFor, onQueued);
    if (changes === changesBefore) pacer.tick(clock.now(), idleFor);
  }
}

/** Tries the held rows again each hour, since what denied them may have been put right. */
export async function keepReleasing({ store, scope }: SyncContext): Promise<never> {
  for (;;) {
    await scope.rest(HOUR);
    await scope.persist(() => store.write(releaseHeld));
  }
}
