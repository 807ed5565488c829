import { z } from 'zod';
import { t } from '@/locales';
import { MINUTE, SECOND } from './days';
import { MAX_NAME_LENGTH, type Sensor } from './records';
import type { Sample } from './samples';
import { isLive } from './tiles';

/** The parent is told after this long without a packet, or without a heart rate or SpO2 in them. */
export const SILENCE_LIMIT = 5 * MINUTE;

const LONGEST_FEED = 45 * MINUTE;
const LOW_BATTERY_PCT = 20;
const BATTERY_STEP_PCT = 10;

/** Pairing the same sensor again continues its record, so its buffered day is not stored twice. */
export const sensorIdOf = (babyId: string, userId: string, hardwareId: string) =>
  `${babyId}_${userId}_${hardwareId.replace(/[^A-Za-z0-9-]/g, '-')}`;

/** The end of the serial number, which is printed on the sensor and tells two of a kind apart. */
export const serialTail = (hardwareId: string) => hardwareId.slice(-4);

export const sensorNameSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, t('sensors.settings.nameMissing'))
    .max(MAX_NAME_LENGTH, t('sensors.settings.nameTooLong', { limit: MAX_NAME_LENGTH })),
});

export type Signal = 'strong' | 'good' | 'weak';

export function signalOf(rssi: number): Signal {
  if (rssi >= -60) return 'strong';
  return rssi >= -80 ? 'good' : 'weak';
}

/** Other phones learn the battery level in steps, since each change is a write to the server. */
export const batteryStep = (pct: number | null) => (pct === null ? null : Math.ceil(pct / BATTERY_STEP_PCT));

export interface SensorStatus {
  sensor: Sensor;
  /** `idle`: a bottle sleeps between feeds, which is no fault. */
  connection: 'connected' | 'connecting' | 'disconnected' | 'idle';
  batteryPct: number | null;
  lowBattery: boolean;
  onThisPhone: boolean;
  /** Packets that could not be read since the app started. */
  dropped: number;
}

interface LinkView {
  connection: 'connected' | 'connecting' | 'disconnected';
  batteryPct: number | null;
  reached: boolean;
  catchingUp: boolean;
  dropped: number;
}

/** `link` is what this phone sees for itself, if the sensor is this member's. */
export function statusOf(
  sensor: Sensor,
  link: LinkView | undefined,
  heardAt: number,
  now: number,
): SensorStatus {
  // The phone that holds the connection may have died without saying so, so its word does not last.
  const proven = sensor.kind === 'body' ? isLive(heardAt, now) : now - sensor.updatedAt < LONGEST_FEED;
  const elsewhere = !link?.reached && sensor.state === 'connected' && proven;
  const mute = sensor.kind === 'body' && !link?.catchingUp && now - heardAt >= SILENCE_LIMIT;
  const here = !link || (mute && link.reached) ? 'disconnected' : link.connection;
  const connection = elsewhere ? 'connected' : here;
  const asleep = sensor.kind === 'bottle' && connection !== 'connected' && sensor.state !== 'connecting';
  const batteryPct = link?.batteryPct ?? sensor.batteryPct;
  return {
    sensor,
    connection: asleep ? 'idle' : connection,
    batteryPct,
    lowBattery: batteryPct !== null && batteryPct <= LOW_BATTERY_PCT,
    onThisPhone: link !== undefined && !elsewhere,
    dropped: link?.dropped ?? 0,
  };
}

/** Whether the latest samples, oldest first, have lacked a heart rate or an SpO2 for five minutes. */
export function hasSlipped(samples: readonly Sample[]): boolean {
  const last = samples.at(-1);
  if (!last) return false;
  return (['heartRate', 'spo2'] as const).some((vital) => {
    let since = last.ts;
    for (const sample of [...samples].reverse()) {
      // Time without packets is a disconnect, which has its own notice.
      if ((since - sample.ts) * SECOND >= SILENCE_LIMIT) break;
      since = sample.ts;
      if (sample[vital] !== null) break;
    }
    return (last.ts - since) * SECOND >= SILENCE_LIMIT;
  });
}
