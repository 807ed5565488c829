import { eq } from 'drizzle-orm';
import { membershipId, memberships } from '@/lib/records';
import type { Clock } from '../clock';
import type { Files } from '../files/paths';
import type { Db, Store, Tx } from '../store';
import type { Scope } from './scope';
import type { SyncServer } from './server';

/** One account on one phone, and what it syncs with. */
export interface SyncOptions {
  store: Store;
  files: Files;
  connect(): Promise<SyncServer>;
  clock: Clock;
  /** Hears of each failure. Sync tries again by itself. */
  onFailure(error: unknown): void;
}

export interface SyncContext extends SyncOptions {
  server: SyncServer;
  scope: Scope;
}

export interface BabyContext extends SyncContext {
  babyId: string;
}

export const isMember = async (db: Db, babyId: string, userId: string) =>
  (await db.$count(memberships, eq(memberships.id, membershipId(babyId, userId)))) > 0;

/** Stores something pulled, unless the phone has forgotten the baby while it was on its way. */
export function writePulled({ store, scope, babyId }: BabyContext, job: (tx: Tx) => PromiseLike<unknown>) {
  return store.write(async (tx) => {
    if (!scope.ended && (await isMember(tx.db, babyId, tx.userId))) await job(tx);
  });
}
