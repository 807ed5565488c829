import type { AlertEvent } from '../records';
import type { Metric, Vital } from '../samples';

/** In bpm, °C or %. The position has no numbers: its `enabled` is the prone alert. */
export interface Limit {
  enabled: boolean;
  low: number | null;
  high: number | null;
}

export type Limits = Record<Metric, Limit>;

export type Side = AlertEvent['side'];

export const DEFAULT_LIMITS: Limits = {
  heartRate: { enabled: true, low: 100, high: 180 },
  skinTemp: { enabled: true, low: 35.5, high: 38 },
  spo2: { enabled: true, low: 92, high: null },
  position: { enabled: true, low: null, high: null },
};

/** What a parent may choose as a limit. Readings beyond these are kept, and alert. */
export const LIMIT_BOUNDS: Record<Vital, { min: number; max: number }> = {
  heartRate: { min: 40, max: 250 },
  skinTemp: { min: 30, max: 42 },
  spo2: { min: 70, max: 100 },
};

/** Which limit a reading is past. One that equals a limit is inside it. */
export function sideOf(value: number, { low, high }: Pick<Limit, 'low' | 'high'>): 'low' | 'high' | null {
  if (low !== null && value < low) return 'low';
  return high !== null && value > high ? 'high' : null;
}

export const isSameLimit = (a: Limit, b: Limit) =>
  a.enabled === b.enabled && a.low === b.low && a.high === b.high;
