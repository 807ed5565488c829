import { BleManager } from 'react-native-ble-plx';

import type { SensorLink, SensorSession } from '@/services/sensorLink';

import { createForegroundService } from './foregroundService';
import { createRadio } from './radio';
import { createScanner } from './scanner';
import { openSession } from './session';

function startBluetooth() {
  const ble = new BleManager({
    restoreStateIdentifier: 'pipit-sensors',
    // Each session finds its restored connection for itself and subscribes again.
    restoreStateFunction: () => {},
  });
  const radio = createRadio(ble);
  const sessions = new Set<SensorSession>();
  const runService = createForegroundService();

  // Android 14 crashes an app that starts this type of service without the Bluetooth permission.
  let permitted = false;
  const updateService = () => runService(permitted && sessions.size > 0);
  radio.watch((state) => {
    permitted = state !== 'denied' && state !== 'unavailable';
    updateService();
  });

  return { ble, radio, scanner: createScanner(ble, radio), sessions, updateService };
}

export function createBluetoothLink(): SensorLink {
  // iOS asks for permission as soon as a manager exists, so it is made on first use: when pairing
  // opens, or at launch on a phone with a paired sensor.
  let started: ReturnType<typeof startBluetooth> | undefined;
  const bluetooth = () => (started ??= startBluetooth());

  return {
    requestAccess: () => bluetooth().radio.requestAccess(),
    watchRadio: (listener) => bluetooth().radio.watch(listener),
    scan: (onFound) => bluetooth().scanner.listen((sensor) => onFound(sensor)),
    open(target, listener) {
      const { sessions, updateService } = bluetooth();
      const session = openSession(bluetooth(), target, listener);
      sessions.add(session);
      updateService();
      return {
        backfill: session.backfill,
        close() {
          session.close();
          sessions.delete(session);
          updateService();
        },
      };
    },
  };
}
