import { createContext, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { accountKnown as knownMark, type Sync } from '@/services/sync/engine';
import { syncOf } from '@/services/sync/phoneSync';
import { useStore } from './account';
import { useCloud } from './cloud';
import { useRequired } from './required';
import { useStoreQuery } from './storeQueries';

interface SyncState extends Pick<Sync, 'ensureRange'> {
  /** This phone has at some time fetched the account's user, memberships and babies. */
  accountKnown: boolean;
  /** There is no network, or the server does not answer. */
  offline: boolean;
}

export const SyncContext = createContext<SyncState | null>(null);

export const useSync = () => useRequired(SyncContext);

export function SyncProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const cloud = useCloud();
  const [{ onStatus, isOffline, ensureRange }] = useState(() => syncOf(store, cloud));
  const offline = useSyncExternalStore(onStatus, isOffline);
  const accountKnown = useStoreQuery(['accountKnown'], knownMark.read).data === true;
  const state = useMemo(() => ({ accountKnown, offline, ensureRange }), [accountKnown, offline, ensureRange]);
  return <SyncContext value={state}>{children}</SyncContext>;
}
