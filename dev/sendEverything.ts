import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@/lib/days';
import { systemClock } from '@/services/clock';
import type { Cloud } from '@/services/cloud/connect';
import type { Files } from '@/services/files/paths';
import type { Store } from '@/services/store';
import { outbox } from '@/services/store/tables/outbox';
import { startSync } from '@/services/sync/engine';
import { firestoreServer } from '@/services/sync/firestoreServer';
import { readUnsaved } from '@/services/sync/unsaved';

/**
 * Runs the app's own sync for a signed-in account until its queue is empty
 * and what the caller waits for has `arrived`. Fails if a write is denied.
 */
export async function sendEverything(
  store: Store,
  files: Files,
  cloud: Cloud,
  arrived: () => Promise<unknown> = async () => true,
): Promise<void> {
  let cause: unknown;
  const connect = async () => firestoreServer(cloud.auth, store.userId);
  const sync = startSync({
    store,
    files,
    connect,
    clock: systemClock,
    onFailure: (error) => (cause = error),
  });
  try {
    for (let fewest = Infinity, movedAt = Date.now(); ; await sleep(100)) {
      const queued = await store.read((db) => db.select().from(outbox));
      const denied = queued.find((row) => row.held) ?? (await store.read(readUnsaved))[0];
      if (denied) throw new Error(`The rules denied ${JSON.stringify(denied)}`);
      if (queued.length === 0 && (await arrived())) return;
      if (queued.length < fewest) [fewest, movedAt] = [queued.length, Date.now()];
      if (Date.now() - movedAt > MINUTE) throw new Error(`${fewest} changes could not be sent.`, { cause });
    }
  } finally {
    sync.stop();
  }
}
