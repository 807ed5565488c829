import { Platform } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';

import type { FoundSensor, SensorListener, SensorSession, SensorTarget } from '@/services/sensorLink';

import { connect } from './connection';
import type { Radio } from './radio';
import type { Scanner } from './scanner';

/** The wait after each failure in a row. The first retry needs no timer, which iOS would suspend. */
const BACK_OFF_MS = [0, 1000, 2000, 4000, 8000, 15_000];
/** iOS suspends a woken app within about ten seconds, and with no connection pending nothing wakes it again. */
const LONGEST_BACK_OFF_MS = Platform.OS === 'ios' ? 4000 : 30_000;
/** A connection that lasted this long was not a failure. */
const STEADY_MS = 10_000;
const LOOK_AROUND_MS = 10_000;

interface Bluetooth {
  ble: BleManager;
  radio: Radio;
  scanner: Scanner;
}

/** Keeps one sensor connected until closed. */
export function openSession(
  { ble, radio, scanner }: Bluetooth,
  target: SensorTarget,
  listener: SensorListener,
): SensorSession {
  let { address } = target;
  let connection: ReturnType<typeof connect> | null = null;
  let readyAt: number | null = null;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopScan: (() => void) | null = null;
  let scanLimit: ReturnType<typeof setTimeout> | undefined;
  let running = false;

  function stopLooking() {
    clearTimeout(scanLimit);
    stopScan?.();
    stopScan = null;
  }

  function hangUp() {
    clearTimeout(retry);
    void connection?.close();
    connection = null;
    if (readyAt === null) return;
    if (Date.now() - readyAt >= STEADY_MS) failures = 0;
    readyAt = null;
    listener.onDisconnected();
  }

  function dial(to: string, justSeen: boolean) {
    const attempt = connect(ble, {
      ...target,
      address: to,
      justSeen,
      onPacket: listener.onPacket,
      onReady(greeting) {
        stopLooking();
        readyAt = Date.now();
        listener.onConnected(greeting);
      },
      onLost(cause) {
        if (connection !== attempt) return;
        connection = null;
        if (cause === 'anotherSensor') address = null;
        hangUp();
        const wait = Math.min(BACK_OFF_MS[failures++] ?? Infinity, LONGEST_BACK_OFF_MS);
        if (wait) retry = setTimeout(seek, wait);
        else seek();
      },
    });
    connection = attempt;
  }

  function onSighting(found: FoundSensor, foundAt: string) {
    if (found.hardwareId !== target.hardwareId || foundAt === address) return;
    hangUp();
    address = foundAt;
    dial(foundAt, true);
  }

  /** Waits at the known address, and scans for a while too, since an address can change. */
  function seek() {
    if (!running) return;
    // One scan spans several failures, because starts are rationed.
    stopScan ??= scanner.listen(onSighting);
    clearTimeout(scanLimit);
    if (!address) return;
    scanLimit = setTimeout(stopLooking, LOOK_AROUND_MS);
    dial(address, false);
  }

  const stopWatching = radio.watch(() => {
    if (running === radio.canConnect()) return;
    running = !running;
    failures = 0;
    stopLooking();
    hangUp();
    seek();
  });

  return {
    async backfill(after, onPacket) {
      if (!connection || readyAt === null) throw new Error('The sensor is not connected');
      await connection.backfill(after, onPacket);
    },
    close() {
      running = false;
      readyAt = null;
      stopWatching();
      stopLooking();
      hangUp();
    },
  };
}
