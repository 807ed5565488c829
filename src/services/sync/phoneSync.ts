import NetInfo from '@react-native-community/netinfo';
import { onAuthStateChanged } from 'firebase/auth';
import { systemClock } from '../clock';
import type { Cloud } from '../cloud/connect';
import { files } from '../files/files';
import type { Store } from '../store';
import { startSync, type Sync } from './engine';

// Left alone, NetInfo polls a host of Google's. Firestore's own connection tells more, and to nobody else.
NetInfo.configure({ reachabilityShouldRun: () => false });

const running = new Map<Store, Sync>();

function start(store: Store, cloud: Cloud): Sync {
  const sync = startSync({
    store,
    files,
    // Firestore is large and no screen needs it, so it loads while they draw.
    connect: async () => (await import('./firestoreServer')).firestoreServer(cloud.auth, store.userId),
    clock: systemClock,
    onFailure: (error) => console.info('Sync will try again.', error),
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => sync.setConnected(isConnected !== false));
  const stopAuth = onAuthStateChanged(cloud.auth, (user) => {
    if (user?.uid === store.userId) return;
    running.delete(store);
    [sync.stop, stopNetInfo, stopAuth].forEach((stop) => stop());
  });
  running.set(store, sync);
  return sync;
}

/**
 * The account's sync, which lasts as long as its sign-in and not as long as a screen:
 * Android destroys the screens while monitoring goes on, and alerts must still reach the other phones.
 */
export const syncOf = (store: Store, cloud: Cloud): Sync => running.get(store) ?? start(store, cloud);
