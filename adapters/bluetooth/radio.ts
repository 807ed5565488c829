import { AppState, PermissionsAndroid, Platform, type Permission } from 'react-native';
import { State, type BleManager } from 'react-native-ble-plx';

import type { RadioState } from '@/services/sensorLink';

const radioStates: Record<State, RadioState | undefined> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unavailable',
  [State.Unknown]: undefined,
};

/** Matches `neverForLocation` in app.config.ts. iOS prompts by itself and reports Unauthorized. */
function neededPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= 31
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export type Radio = ReturnType<typeof createRadio>;

/** Folds the adapter's state and the permissions, which Android's state leaves out, into one. */
export function createRadio(ble: BleManager) {
  const listeners = new Set<(state: RadioState) => void>();
  let adapter = State.Unknown;
  let permitted: boolean | undefined;
  let locationOff = false;
  let state: RadioState | undefined;

  function publish() {
    if (permitted === undefined) return;
    let next = permitted ? radioStates[adapter] : 'denied';
    if (next === 'ready' && locationOff) next = 'locationOff';
    if (!next || next === state) return;
    state = next;
    for (const listener of [...listeners]) listener(next);
  }

  async function recheck() {
    const answers = await Promise.all(
      neededPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    permitted = answers.every(Boolean);
    // Only a scan can tell that location is off, so the next one finds out again.
    locationOff = false;
    publish();
  }

  ble.onStateChange((next) => {
    adapter = next;
    publish();
  }, true);
  AppState.addEventListener('change', (status) => status === 'active' && void recheck());
  void recheck();

  return {
    canScan: () => state === 'ready',
    canConnect: () => state === 'ready' || state === 'locationOff',

    watch(listener: (state: RadioState) => void) {
      listeners.add(listener);
      if (state) listener(state);
      return () => void listeners.delete(listener);
    },

    async requestAccess() {
      if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(neededPermissions());
      await recheck();
    },

    reportLocationOff() {
      locationOff = true;
      publish();
    },
  };
}
