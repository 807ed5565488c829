import NetInfo from '@react-native-community/netinfo';
import { onAuthStateChanged } from 'firebase/auth';
import { firestoreServer } from '@/services/sync/firestoreServer';
import { syncOf } from '@/services/sync/phoneSync';
import { openTestStore } from '../../support/store';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('@/services/files/files', () => ({}));
jest.mock('@/services/sync/firestoreServer', () => ({ firestoreServer: jest.fn() }));

test('an account has one sync, which follows the network and ends with the sign-in', async () => {
  const [unsubscribe, reconnect] = [jest.fn(), jest.fn(async () => {})];
  [NetInfo.addEventListener, onAuthStateChanged].forEach((subscribe) =>
    subscribe.mockReturnValue(unsubscribe),
  );
  firestoreServer.mockReturnValue({ watch: () => unsubscribe, reconnect });
  const store = await openTestStore();
  const sync = syncOf(store, {});
  await new Promise(setImmediate);
  const [[onNetwork], [, onUser]] = [
    NetInfo.addEventListener.mock.lastCall,
    onAuthStateChanged.mock.lastCall,
  ];

  const offline = [null, false, true].map((isConnected) => onNetwork({ isConnected }) ?? sync.isOffline());
  expect(offline).toEqual([false, true, false]);
  expect(reconnect).toHaveBeenCalledTimes(1);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  onUser({ uid: 'anna' });
  expect(syncOf(store, {})).toBe(sync);
  expect(unsubscribe).not.toHaveBeenCalled();
  onUser(null);
  expect(unsubscribe).toHaveBeenCalledTimes(4);
  const next = syncOf(store, {});
  expect(next).not.toBe(sync);
  next.stop();
});
