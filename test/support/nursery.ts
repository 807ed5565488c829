import { readPacket } from '@/lib/packets';
import { feeds, sleeps } from '@/lib/records';
import { acknowledge, openAlerts, readAlerts, saveLimits } from '@/services/alerts';
import { backfillFrom, ingestPackets, readSamples, settle } from '@/services/ingest';
import { saveRecord } from '@/services/store';
import { openTestStore } from './store';

/** A time of day on 15 June 2026 in Berlin, in ms. */
export const at = (time) => Date.parse(`2026-06-15T${time}+02:00`);

export const times = (count, value) => Array(count).fill(value);

const packetsOf =
  (kind, period, usual) =>
  (startAt, readings, firstSeq = 1) =>
    readings.map((reading, index) =>
      readPacket(kind, { seq: firstSeq + index, ts: startAt / 1000 + index * period, ...usual, ...reading }),
    );

/** One packet a minute, or a second, from `startAt`, each with the fields given. */
export const bodyPackets = packetsOf('body', 60, {});
export const bottlePackets = packetsOf('bottle', 1, { tempC: 37 });

export const heartRates = (...rates) => rates.flat().map((hr) => ({ hr }));
export const stages = (...runs) => runs.flatMap(([stage, minutes]) => times(minutes, { stage }));

/** Readings for a steady drink whose first and last packets are `seconds` apart. */
export const drinking = (fromMl, toMl, seconds, flowMlMin = ((fromMl - toMl) * 60) / seconds) =>
  Array.from({ length: seconds + 1 }, (_, second) => ({
    remainingMl: fromMl - ((fromMl - toMl) * second) / seconds,
    flowMlMin,
  }));
export const resting = (remainingMl, seconds) => times(seconds, { remainingMl, flowMlMin: 0 });

/** A phone with one baby, ten days old unless told otherwise, and both sensors paired. */
export async function openNursery({ birthDate = '2026-06-05', now = at('23:59'), ...options } = {}) {
  const store = await openTestStore({ now, ...options });
  const babyId = 'mira';
  const ids = { body: `mira_${store.userId}_PB`, bottle: `mira_${store.userId}_PF` };
  await store.write(async (tx) => {
    await saveRecord(tx, 'baby', {
      id: babyId,
      babyId,
      name: 'Mira',
      sex: 'female',
      birthDate,
      dueDate: null,
      createdAt: 0,
    });
    for (const [kind, id] of Object.entries(ids)) {
      const details = { hardwareId: id, name: kind, firmware: '1.0', batteryPct: null, lastSeenAt: null };
      await saveRecord(tx, 'sensor', { id, babyId, kind, state: 'connected', ...details });
    }
  });
  const backfill = (packets, clockAhead) =>
    store.write((tx) => ingestPackets(tx, ids[packets[0].kind], packets, clockAhead));
  const ringing = () => store.read((db) => openAlerts(db, babyId));
  /** When each (event, firing) first showed as open, which is when a phone would notify. */
  const rung = new Map();

  return {
    store,
    babyId,
    ids,
    backfill,
    ringing,
    rings: () => [...rung.values()],
    /** Hears each packet live: at its own stamp, unless `arrival` gives the phone's time for it. */
    async hear(packets, arrival = (packet) => packet.ts * 1000) {
      let result;
      for (const packet of packets) {
        store.clock.now = arrival(packet);
        result = await backfill([{ ...packet, heardAt: store.clock.now }]);
        for (const { id, firings } of packet.kind === 'body' ? await ringing() : []) {
          if (!rung.has(`${id} ${firings}`)) rung.set(`${id} ${firings}`, store.clock.now);
        }
      }
      return result;
    },
    settle(kind, time, cause) {
      store.clock.now = time;
      return store.write((tx) => settle(tx, ids[kind], cause));
    },
    setLimit(time, metric, limit) {
      store.clock.now = time;
      const limits = { [metric]: { enabled: true, low: null, high: null, ...limit } };
      return store.write((tx) => saveLimits(tx, babyId, limits));
    },
    async acknowledge(time) {
      store.clock.now = time;
      for (const event of await ringing()) await store.write((tx) => acknowledge(tx, event));
    },
    cursor: (kind) => store.read((db) => backfillFrom(db, ids[kind], store.clock.now)),
    samples: () => store.read((db) => readSamples(db, babyId, 0, Infinity)),
    alerts: () => store.read((db) => readAlerts(db, babyId, 0, Infinity)),
    feeds: () => store.read((db) => db.select().from(feeds).orderBy(feeds.startAt)),
    sleeps: () => store.read((db) => db.select().from(sleeps).orderBy(sleeps.startAt)),
  };
}
