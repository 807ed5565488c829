import { openDatabase } from '@adapters/database';
import type { QueryClient } from '@tanstack/react-query';
import { noteAccount } from '@/services/auth/phoneAccounts';
import { systemClock } from '@/services/clock';
import { files } from '@/services/files/files';
import { accountFolder } from '@/services/files/paths';
import { openStore, type Store } from '@/services/store';
import { deleteDatabase } from '@/services/store/deleteDatabase';
import { createStoreClient } from './storeQueries';

export interface AccountData {
  store: Store;
  client: QueryClient;
}

// A store stays open after sign-out, so that the monitor's and sync's last writes still land.
const opened = new Map<string, Promise<AccountData>>();

async function open(userId: string): Promise<AccountData> {
  await noteAccount(userId);
  const store = await openStore(await openDatabase(userId), { userId, clock: systemClock.now });
  return { store, client: createStoreClient(store) };
}

/** The account's own database and its own query cache, so that no account can see another's. */
export function openAccountData(userId: string): Promise<AccountData> {
  const opening = opened.get(userId) ?? open(userId);
  opened.set(userId, opening);
  opening.catch(() => opened.delete(userId));
  return opening;
}

export async function eraseAccountData(userId: string): Promise<void> {
  // Closing is what removes the write-ahead log, so a database that is not open is opened first.
  const { store, client } = await openAccountData(userId);
  opened.delete(userId);
  client.clear();
  await store.close();
  await deleteDatabase(userId);
  await files.remove(accountFolder(userId));
}
