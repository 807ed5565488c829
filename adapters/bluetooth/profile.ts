// The GATT profile is Pipit's own assumption, and docs/sensor-protocol.md describes it. Values
// are base64 on both sides of react-native-ble-plx.
import { SENSOR_KINDS, type SensorKind } from '@/lib/records';
import type { PacketMark } from '@/services/sensorLink';

const own = (id: string) => `7b1d${id}-5a3e-4c8f-9b62-e4a07c31d9f5`;
const standard = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;

export interface Attribute {
  service: string;
  characteristic: string;
}

export const sensorServices: Record<SensorKind, string> = {
  body: own('0100'),
  bottle: own('0200'),
};

export function attributesOf(kind: SensorKind) {
  const service = sensorServices[kind];
  return {
    live: { service, characteristic: own('0001') },
    history: { service, characteristic: own('0002') },
    control: { service, characteristic: own('0003') },
    status: { service, characteristic: own('0004') },
    serialNumber: { service: standard('180a'), characteristic: standard('2a25') },
    firmware: { service: standard('180a'), characteristic: standard('2a26') },
    battery: { service: standard('180f'), characteristic: standard('2a19') },
  } satisfies Record<string, Attribute>;
}

/** Enough for any ordinary packet to travel in one notification. A smaller one still works. */
export const PREFERRED_MTU = 247;

/** The first byte of each notification. The rest is a piece of one message. */
export const frameHeader = { first: 0x80, last: 0x40, counter: 0x3f };

export function kindAdvertisedBy(serviceUuids: string[] | null): SensorKind | undefined {
  const advertised = serviceUuids?.map((uuid) => uuid.toLowerCase());
  return SENSOR_KINDS.find((kind) => advertised?.includes(sensorServices[kind]));
}

function command(opcode: number, ...values: number[]): string {
  const view = new DataView(new ArrayBuffer(1 + 4 * values.length));
  view.setUint8(0, opcode);
  values.forEach((value, index) => view.setUint32(1 + 4 * index, value, true));
  return btoa(String.fromCharCode(...new Uint8Array(view.buffer)));
}

export const setClockCommand = (seconds: number) => command(0x01, seconds);

export const sendAfterCommand = (after: PacketMark | null) =>
  after ? command(0x02, after.seq, after.ts) : command(0x02);

const viewOf = (value: string) =>
  new DataView(Uint8Array.from(atob(value), (byte) => byte.charCodeAt(0)).buffer);

export function readStatus(value: string): PacketMark {
  const view = viewOf(value);
  return { seq: view.getUint32(0, true), ts: view.getUint32(4, true) };
}

export const readBattery = (value: string) => Math.min(100, viewOf(value).getUint8(0));

/** Firmware often pads its strings with zero bytes. */
export const readText = (value: string) => atob(value).replace(/\0+$/, '');
