import mitt from 'mitt';
import { DAY } from '@/lib/days';
import type { SensorKind } from '@/lib/records';
import type { PacketMark } from '@/services/sensorLink';

const BUFFER_MS = DAY;

/** A packet's readings. The sensor adds `seq` and `ts` unless they are given. */
export type Fields = Partial<PacketMark> & { bat?: number; [reading: string]: unknown };

/** A sensor's firmware as docs/sensor-protocol.md describes it, with faults on demand. */
export class SimulatedSensor {
  events = mitt<{ reach: undefined; packet: string }>();
  firmware = '1.4.2';
  batteryPct = 74;
  rssi = -52;
  inReach = true;
  seq = 0;
  /** Seconds by which its clock is ahead. A stuck clock ignores being set. */
  clockOffset = 0;
  clockStuck = false;
  /** Given the packets of a backfill, gives those that reach the phone. */
  garbleBackfill = (packets: string[]) => packets;
  /** The sensor goes out of reach after this many packets of its next backfill. */
  cutBackfillAfter = Infinity;
  buffer: (PacketMark & { at: number; text: string })[] = [];

  constructor(
    readonly kind: SensorKind,
    readonly hardwareId: string,
    settings: Partial<SimulatedSensor> = {},
  ) {
    Object.assign(this, settings);
  }

  isSubscribed = () => Boolean(this.events.all.get('packet')?.length);
  clock = (at = Date.now()) => Math.floor(at / 1000) + this.clockOffset;
  status = () => ({ seq: this.seq, ts: this.clock() });

  setClock(ts: number) {
    if (!this.clockStuck) this.clockOffset += ts - this.clock();
  }

  setInReach(inReach: boolean) {
    this.inReach = inReach;
    this.events.emit('reach');
  }

  /** Buffers a packet without sending it, as if its notification were lost. */
  keep(fields: Fields, at = Date.now()) {
    const packet = { seq: this.seq + 1, ts: this.clock(at), ...fields };
    const text = JSON.stringify(packet);
    this.seq = packet.seq;
    this.batteryPct = packet.bat ?? this.batteryPct;
    this.buffer.push({ seq: packet.seq, ts: packet.ts, at, text });
    this.expire();
    return text;
  }

  /** Takes a reading: buffers it and notifies the phone, if one is connected. */
  measure(fields: Fields, at?: number) {
    const text = this.keep(fields, at);
    this.transmit(text);
    return text;
  }

  /** Sends anything as a live packet: a repeat, a late one or rubbish. */
  transmit(text: string) {
    this.events.emit('packet', text);
  }

  /** A power cycle: the connection drops and the counter starts again. The buffer is in flash. */
  restart() {
    const { inReach } = this;
    this.setInReach(false);
    this.seq = 0;
    this.setInReach(inReach);
  }

  expire() {
    while ((this.buffer[0]?.at ?? Infinity) < Date.now() - BUFFER_MS) this.buffer.shift();
  }

  *backfill(after: PacketMark | null) {
    this.expire();
    const known = this.buffer.findIndex(({ seq, ts }) => seq === after?.seq && ts === after.ts);
    for (const text of this.garbleBackfill(this.buffer.slice(known + 1).map((packet) => packet.text))) {
      if (this.cutBackfillAfter-- === 0) {
        this.cutBackfillAfter = Infinity;
        return this.setInReach(false);
      }
      yield text;
    }
  }
}
