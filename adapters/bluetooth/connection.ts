import type { BleManager, Subscription } from 'react-native-ble-plx';

import type { SensorGreeting, SensorSession, SensorTarget } from '@/services/sensorLink';

import { joinFrames } from './framing';
import {
  attributesOf,
  PREFERRED_MTU,
  readBattery,
  readStatus,
  readText,
  sendAfterCommand,
  setClockCommand,
  type Attribute,
} from './profile';

const BACKFILL_STALL_MS = 20_000;

interface ConnectionOptions extends SensorTarget {
  address: string;
  /** A sensor that a scan has just seen is dialled at once. Otherwise the system waits for it. */
  justSeen: boolean;
  onReady(greeting: SensorGreeting): void;
  onPacket(text: string): void;
  /** Called once, when the system has let go of the device, unless `close` came first. */
  onLost(cause: 'dropped' | 'anotherSensor'): void;
}

interface Backfill {
  onPacket(text: string): void;
  finish(error?: Error): void;
}

/** One attempt to connect, and the connection that comes of it. */
export function connect(ble: BleManager, options: ConnectionOptions) {
  const { address } = options;
  const attributes = attributesOf(options.kind);
  const subscriptions: Subscription[] = [];
  let backfill: Backfill | null = null;
  let ended = false;

  async function close() {
    ended = true;
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    backfill?.finish(new Error('The connection ended during a backfill'));
    // This rejects when the device has gone already.
    await ble.cancelDeviceConnection(address).catch(() => {});
  }

  function lose(cause: 'dropped' | 'anotherSensor' = 'dropped') {
    if (!ended) void close().then(() => options.onLost(cause));
  }

  const read = async ({ service, characteristic }: Attribute) =>
    (await ble.readCharacteristicForDevice(address, service, characteristic)).value ?? '';

  function send(command: string) {
    const { service, characteristic } = attributes.control;
    return ble.writeCharacteristicWithResponseForDevice(address, service, characteristic, command);
  }

  function subscribe({ service, characteristic }: Attribute, onMessage: (text: string) => void) {
    const onFrame = joinFrames(onMessage);
    subscriptions.push(
      ble.monitorCharacteristicForDevice(address, service, characteristic, (error, changed) => {
        if (error) lose();
        else if (!ended && changed?.value) onFrame(changed.value);
      }),
    );
  }

  async function establish() {
    // After iOS has restored the app, the system holds the connection already.
    const restored = await ble.isDeviceConnected(address).catch(() => false);
    if (ended) return;
    if (!restored) {
      // No timeout: a pending connection is the only thing that wakes a suspended app.
      await ble.connectToDevice(address, {
        requestMTU: PREFERRED_MTU,
        autoConnect: !options.justSeen,
      });
    }
    if (ended) return;
    subscriptions.push(ble.onDeviceDisconnected(address, () => lose()));
    await ble.discoverAllServicesAndCharacteristicsForDevice(address);

    const serialNumber = readText(await read(attributes.serialNumber));
    if (serialNumber !== options.hardwareId) return lose('anotherSensor');
    const firmware = readText(await read(attributes.firmware));
    const batteryPct = readBattery(await read(attributes.battery));
    const status = readStatus(await read(attributes.status));
    await send(setClockCommand(Math.round(Date.now() / 1000)));
    if (ended) return;

    subscribe(attributes.live, options.onPacket);
    subscribe(attributes.history, (text) => (text ? backfill?.onPacket(text) : backfill?.finish()));
    options.onReady({ address, firmware, batteryPct, status });
  }

  const requestBackfill: SensorSession['backfill'] = (after, onPacket) =>
    new Promise((resolve, reject) => {
      let heard = false;
      const watchdog = setInterval(() => (heard ? (heard = false) : lose()), BACKFILL_STALL_MS);
      backfill = {
        onPacket(text) {
          heard = true;
          onPacket(text);
        },
        finish(error) {
          clearInterval(watchdog);
          backfill = null;
          if (error) reject(error);
          else resolve();
        },
      };
      send(sendAfterCommand(after)).catch((error: Error) => {
        backfill?.finish(error);
        lose();
      });
    });

  establish().catch(() => lose());

  return { backfill: requestBackfill, close };
}
