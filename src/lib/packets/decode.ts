import type { SensorKind } from '../records';
import { POSITIONS, STAGES, VITAL_SCALE, type Position, type Sample, type Stage } from '../samples';

/** A packet's place in its sensor's stream: the sensor's own counter, and its stamp in epoch seconds. */
export interface Mark {
  seq: number;
  ts: number;
}

interface Envelope extends Mark {
  bat: number | null;
  /** The phone's time, in ms, at which the packet came in live. A backfilled packet has none. */
  heardAt?: number;
}

export interface BodyPacket extends Envelope {
  kind: 'body';
  hr: number | null;
  tempC: number | null;
  spo2: number | null;
  pos: Position | null;
  stage: Stage | null;
}

export interface BottlePacket extends Envelope {
  kind: 'bottle';
  remainingMl: number | null;
  flowMlMin: number | null;
  tempC: number | null;
}

export type Packet = BodyPacket | BottlePacket;

const MAX_PACKET_BYTES = 512;
const MAX_UINT32 = 2 ** 32 - 1;

/** What a sensor sends for a heart rate that it does not have. Faster rates do occur in infants. */
const NO_HEART_RATE = 255;

/** What a sensor can truly measure, however alarming. Anything else is a missing reading. */
const POSSIBLE = {
  hr: [1, 350],
  skinTempC: [10, 50],
  spo2: [1, 100],
  bat: [0, 100],
  remainingMl: [0, 1000],
  flowMlMin: [0, 1000],
  liquidTempC: [0, 100],
} as const;

const within = (value: unknown, [min, max]: readonly [number, number]) =>
  typeof value === 'number' && value >= min && value <= max ? value : null;

const whole = (value: number | null) => (value === null ? null : Math.round(value));

const oneOf = <T>(value: unknown, names: readonly T[]) => names.find((name) => name === value) ?? null;

/** Reads a packet that has been parsed already. Null if it cannot be placed in a stream. */
export function readPacket(kind: SensorKind, json: unknown): Packet | null {
  if (typeof json !== 'object' || json === null) return null;
  const fields = json as Record<string, unknown>;
  const seq = within(fields.seq, [0, MAX_UINT32]);
  const ts = whole(within(fields.ts, [0, Number.MAX_SAFE_INTEGER]));
  if (seq === null || ts === null || !Number.isInteger(seq)) return null;
  const bat = whole(within(fields.bat, POSSIBLE.bat));
  if (kind === 'bottle') {
    return {
      kind,
      seq,
      ts,
      bat,
      remainingMl: within(fields.remainingMl, POSSIBLE.remainingMl),
      flowMlMin: within(fields.flowMlMin, POSSIBLE.flowMlMin),
      tempC: within(fields.tempC, POSSIBLE.liquidTempC),
    };
  }
  const hr = whole(within(fields.hr, POSSIBLE.hr));
  return {
    kind,
    seq,
    ts,
    bat,
    hr: hr === NO_HEART_RATE ? null : hr,
    tempC: within(fields.tempC, POSSIBLE.skinTempC),
    spo2: whole(within(fields.spo2, POSSIBLE.spo2)),
    pos: oneOf(fields.pos, POSITIONS),
    stage: oneOf(fields.stage, STAGES),
  };
}

/** Reads a packet as it came over the air. It never throws: null is a packet to count and drop. */
export function decodePacket(kind: SensorKind, text: string): Packet | null {
  if (text.length > MAX_PACKET_BYTES || new TextEncoder().encode(text).length > MAX_PACKET_BYTES) return null;
  try {
    return readPacket(kind, JSON.parse(text));
  } catch {
    return null;
  }
}

export const sampleOf = (packet: BodyPacket): Sample => ({
  seq: packet.seq,
  ts: packet.ts,
  heartRate: packet.hr,
  skinTemp: packet.tempC === null ? null : Math.round(packet.tempC * VITAL_SCALE.skinTemp),
  spo2: packet.spo2,
  position: packet.pos === null ? null : POSITIONS.indexOf(packet.pos),
  stage: packet.stage === null ? null : STAGES.indexOf(packet.stage),
});

export const byTime = (a: Mark, b: Mark) => a.ts - b.ts || a.seq - b.seq;

/** The epoch second in which an instant falls. */
export const secondOf = (instant: number) => Math.floor(instant / 1000);
