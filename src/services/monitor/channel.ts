import { MINUTE, SECOND } from '@/lib/days';
import { decodePacket, secondOf, type Packet } from '@/lib/packets';
import type { Sensor } from '@/lib/records';
import { batteryStep } from '@/lib/sensors';
import { backfillFrom, ingestPackets, settle } from '../ingest';
import type { SensorGreeting, SensorLink } from '../sensorLink';
import { findRecord, type Store, type Tx, type WriteOptions } from '../store';
import { backfillInChunks } from './backfill';
import { oneAtATime } from './oneAtATime';
import { addressOf, handoverOf, updateSensor } from './pairing';

const CONNECTING_FOR = 20 * SECOND;

export interface ChannelState {
  connection: 'connecting' | 'connected' | 'disconnected';
  /** This phone has been connected to the sensor since the app started. */
  reached: boolean;
  catchingUp: boolean;
  clockWrong: boolean;
  /** Set from a failed write until what it lost has been fetched again and saved. */
  cannotSave: boolean;
  batteryPct: number | null;
  /** Packets that could not be read. */
  dropped: number;
}

interface ChannelOptions {
  store: Store;
  link: SensorLink;
  clock: () => number;
  onChange(): void;
}

export type Channel = ReturnType<typeof openChannel>;

/** Carries one sensor's packets from the link into the store. */
export function openChannel(sensor: Sensor, address: string | null, options: ChannelOptions) {
  const { store, link, clock } = options;
  const { id, kind, hardwareId } = sensor;
  const openedAt = clock();
  const state: ChannelState = {
    connection: 'connecting',
    reached: false,
    catchingUp: false,
    clockWrong: false,
    cannotSave: false,
    batteryPct: null,
    dropped: 0,
  };
  let { lastSeenAt } = sensor;
  let clockAhead = 0;
  let failures = 0;
  let caughtUpAt = -Infinity;

  function update(change: Partial<ChannelState>) {
    const keys = Object.keys(change) as (keyof ChannelState)[];
    if (keys.every((key) => state[key] === change[key])) return;
    Object.assign(state, change);
    options.onChange();
  }

  async function save<T>(
    job: (tx: Tx, saved: Sensor) => Promise<T>,
    how?: WriteOptions,
  ): Promise<T | undefined> {
    try {
      return await store.write(async (tx) => {
        // A packet can be on its way while the sensor is unpaired or its baby deleted.
        const saved = await findRecord(tx.db, 'sensor', id);
        return saved && saved.state !== 'unpaired' ? job(tx, saved) : undefined;
      }, how);
    } catch (error) {
      console.warn('Sensor data could not be saved', error);
      failures += 1;
      update({ cannotSave: true });
      return undefined;
    }
  }

  function decode(text: string): Packet[] {
    const packet = decodePacket(kind, text);
    if (!packet) update({ dropped: state.dropped + 1 });
    return packet ? [packet] : [];
  }

  async function ingestHistory(tx: Tx, texts: string[], ahead: number) {
    const handover = (await handoverOf(sensor).read(tx.db)) ?? -Infinity;
    const packets = texts.flatMap(decode).filter(({ ts }) => (ts - ahead) * SECOND > handover);
    await ingestPackets(tx, id, packets, ahead);
  }

  const catchUp = oneAtATime(async () => {
    if (state.connection !== 'connected') return;
    const failuresBefore = failures;
    update({ catchingUp: true });
    const after = await save((tx) => backfillFrom(tx.db, id, tx.now));
    // Chunks can still be waiting when the next connection finds the clock right.
    const ahead = clockAhead;
    const saveChunk = (texts: string[]) => save((tx) => ingestHistory(tx, texts, ahead));
    if (after !== undefined) await backfillInChunks(session, after, saveChunk);
    caughtUpAt = clock();
    update({ catchingUp: false, cannotSave: failures > failuresBefore });
  });

  async function onLivePacket(packet: Packet) {
    const heardAt = clock();
    const batteryPct = packet.bat ?? state.batteryPct;
    const result = await save(
      async (tx, saved) => {
        const ingested = await ingestPackets(tx, id, [{ ...packet, heardAt }]);
        if (!ingested.stored) return undefined;
        lastSeenAt = heardAt;
        if (batteryStep(batteryPct) !== batteryStep(saved.batteryPct)) {
          await updateSensor(tx, id, { batteryPct, lastSeenAt });
        }
        return ingested;
      },
      { urgent: true },
    );
    if (!result) return;
    update({ batteryPct, clockWrong: result.clockWrong });
    if (result.gap) await catchUp();
  }

  function onConnected({ address: reachedAt, firmware, batteryPct, status }: SensorGreeting) {
    clockAhead = status.ts - secondOf(clock());
    void save(async (tx) => {
      await addressOf(sensor).write(tx, reachedAt);
      await updateSensor(tx, id, { state: 'connected', firmware, batteryPct });
    });
    update({ connection: 'connected', reached: true, catchingUp: true, batteryPct });
    void catchUp();
  }

  function onDisconnected() {
    void save(async (tx) => {
      await settle(tx, id, 'disconnect');
      await updateSensor(tx, id, { state: 'disconnected', batteryPct: state.batteryPct, lastSeenAt });
    });
    update({ connection: 'disconnected', clockWrong: false });
  }

  const session = link.open(
    { hardwareId, kind, address },
    { onConnected, onDisconnected, onPacket: (text) => decode(text).forEach(onLivePacket) },
  );

  return {
    state: state as Readonly<ChannelState>,
    close: session.close,

    /** Does what the passing of time, or a change of limits, calls for. */
    async tick() {
      const now = clock();
      if (state.connection === 'connecting' && now - openedAt >= CONNECTING_FOR) {
        update({ connection: 'disconnected' });
      }
      if (state.catchingUp) return;
      if (state.cannotSave && now - caughtUpAt >= MINUTE) void catchUp();
      // The same account on a second phone sees only what has synced, and must not end a feed on that.
      if (!address && !state.reached) return;
      const failuresBefore = failures;
      await save((tx) => settle(tx, id));
      if (state.connection !== 'connected' && failures === failuresBefore) update({ cannotSave: false });
    },
  };
}
