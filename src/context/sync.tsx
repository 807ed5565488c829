import { createContext, useMemo, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import type { Sync } from '@/services/sync/engine';
import { syncOf } from '@/services/sync/phoneSync';
import { useStore } from './account';
import { useCloud } from './cloud';
import { useRequired } from './required';

interface SyncState extends Pick<Sync, 'ensureRange'> {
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
  const state = useMemo(() => ({ offline, ensureRange }), [offline, ensureRange]);
  return <SyncContext value={state}>{children}</SyncContext>;
}
