import { pushGateway } from '@adapters/pushGateway';
import { sensorLink } from '@adapters/sensorLink';
import { useQuery } from '@tanstack/react-query';
import { onAuthStateChanged, type Auth } from 'firebase/auth';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { startMonitor, type Monitor, type Overview } from '@/services/monitor';
import { notifications } from '@/services/notify/notifications';
import type { NotificationPermission } from '@/services/notify/types';
import { phoneFormat } from '@/services/phoneLocale';
import { findRecord, saveRecord, type Store } from '@/services/store';
import { useStore } from './account';
import { useCloud } from './cloud';

export { sensorLink };

/** Null until the monitor has read the store. */
export const OverviewContext = createContext<Overview | null>(null);

// A monitor lasts as long as its sign-in: Android destroys the screens while the foreground service runs on.
const running = new Map<Store, Monitor>();

function start(store: Store, auth: Auth): Monitor {
  const options = { store, link: sensorLink, notifications, formatFor: phoneFormat };
  const monitor = startMonitor({ ...options, clock: () => Date.now() });
  const stopAuth = onAuthStateChanged(auth, async (user) => {
    if (user?.uid === store.userId) return;
    stopAuth();
    running.delete(store);
    await monitor.stop();
    // If the sign-in ended with nobody looking, the scheduled notification says that readings have stopped.
    if (AppState.currentState === 'active') await notifications.withdrawAll();
  });
  running.set(store, monitor);
  return monitor;
}

export const useNotificationPermission = () =>
  useQuery<NotificationPermission>({
    queryKey: ['notificationPermission'],
    queryFn: notifications.permission,
  });

async function savePushToken(store: Store) {
  const pushToken = await pushGateway.register();
  await store.write(async (tx) => {
    const user = await findRecord(tx.db, 'user', tx.userId);
    if (user) await saveRecord(tx, 'user', { ...user, pushToken });
  });
}

export function MonitorProvider({ children }: PropsWithChildren) {
  const store = useStore();
  const { auth } = useCloud();
  const [overview, setOverview] = useState<Overview | null>(null);
  const { data: permission, refetch: recheckPermission } = useNotificationPermission();

  useEffect(() => {
    const monitor = running.get(store) ?? start(store, auth);
    const resumed = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      void monitor.refresh();
      void recheckPermission();
    });
    // A push is only a cue to look. The notification comes from the synced event, and so comes once.
    const stops = [
      monitor.watch(setOverview),
      pushGateway.onReceive(monitor.refresh),
      () => resumed.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store, auth, recheckPermission]);

  // Alerts begin with a body sensor, whoever paired it, so that is when the question makes sense.
  const shouldAsk =
    permission === 'undetermined' && overview?.sensors.some(({ sensor }) => sensor.kind === 'body');
  useEffect(() => {
    if (shouldAsk) void notifications.ask().then(() => recheckPermission());
  }, [shouldAsk, recheckPermission]);

  useEffect(() => {
    if (permission) savePushToken(store).catch((error) => console.warn('No push token was saved', error));
  }, [store, permission]);

  return <OverviewContext value={overview}>{children}</OverviewContext>;
}
