import { BleErrorCode, ScanMode, type BleError, type BleManager, type Device } from 'react-native-ble-plx';

import type { FoundSensor } from '@/services/sensorLink';

import { kindAdvertisedBy, sensorServices } from './profile';
import type { Radio } from './radio';

/** Android stops answering an app that starts more than five scans in 30 seconds. */
const MOST_STARTS = 4;
const START_WINDOW_MS = 31_000;
const RETRY_MS = 5000;
const WEAKEST_RSSI = -100;

type SightingListener = (sensor: FoundSensor, address: string) => void;

export type Scanner = ReturnType<typeof createScanner>;

/** Shares the phone's one scan between pairing and the sessions that are looking for a sensor. */
export function createScanner(ble: BleManager, radio: Radio) {
  const listeners = new Set<SightingListener>();
  let recentStarts = 0;
  let scanning = false;

  function stop() {
    scanning = false;
    ble.stopDeviceScan().catch(() => {});
  }

  function onError(error: BleError) {
    stop();
    if (error.errorCode === BleErrorCode.LocationServicesDisabled) radio.reportLocationOff();
    else setTimeout(update, RETRY_MS);
  }

  function onResult(error: BleError | null, device: Device | null) {
    if (error) return onError(error);
    const kind = kindAdvertisedBy(device?.serviceUUIDs ?? null);
    // The serial number comes in the scan response, which may follow in a later result.
    if (!kind || !device?.localName) return;
    // iOS reports 127 when it has no measurement.
    const rssi = device.rssi !== null && device.rssi < 0 ? device.rssi : WEAKEST_RSSI;
    for (const listener of [...listeners]) {
      listener({ hardwareId: device.localName, kind, rssi }, device.id);
    }
  }

  function update() {
    const wanted = listeners.size > 0 && radio.canScan();
    if (scanning && !wanted) stop();
    if (scanning || !wanted || recentStarts >= MOST_STARTS) return;

    scanning = true;
    recentStarts += 1;
    setTimeout(() => {
      recentStarts -= 1;
      update();
    }, START_WINDOW_MS);
    const options = { allowDuplicates: true, scanMode: ScanMode.Balanced };
    ble.startDeviceScan(Object.values(sensorServices), options, onResult).catch(onError);
  }

  radio.watch(update);

  return {
    listen(listener: SightingListener) {
      listeners.add(listener);
      update();
      return () => {
        listeners.delete(listener);
        update();
      };
    },
  };
}
