import { HOUR, MINUTE, SECOND } from '@/lib/days';
import { photoPath } from '@/services/files/paths';
import { ingestPackets, settle } from '@/services/ingest';
import { updateSensor } from '@/services/monitor/pairing';
import { findEntry, removeRecord, saveRecord } from '@/services/store';
import { outbox } from '@/services/store/tables/outbox';
import { at, bodyPackets, bottlePackets, drinking, times } from '../nursery';
import { diceFor } from '../../sim/baby/dice';
import { SENSOR_IDS, syncedFamily } from './family';
import { Ledger } from './ledger';
import { syncWorld } from './world';

const STEPS_A_SCHEDULE = 16;
const FAULTS = {
  failedRead: 0.05,
  brokenWatch: 0.03,
  repeatedResult: 0.2,
  lostAnswer: 0.15,
  repeatedWrite: 0.15,
};

/** Runs a change without waiting for it, since the phone may be killed first. Once it commits, the ledger has it. */
function save({ phone, ledger }, change, seqs = []) {
  const queued = [];
  void phone.store
    .write(async (tx) => {
      await change(tx);
      for (const { kind, id } of await tx.db.select().from(outbox)) {
        if (kind !== 'sampleBlock') queued.push([kind, await findEntry(tx.db, kind, id)]);
      }
    })
    .then(() => {
      queued.forEach(([kind, entry]) => ledger.saved(kind, entry));
      ledger.seqs.push(...seqs);
    });
}

const upTo = (dice, count) => Math.ceil(dice.between(0, count));
const someId = ({ phone, dice }) => `${phone.userId}-${upTo(dice, 3)}`;

/** Each step with how likely it is. A step is done on either phone, but the sensors talk to the first. */
const STEPS = {
  editNote: [
    6,
    (step) => {
      const note = {
        id: someId(step),
        babyId: 'mira',
        text: `Edit ${step.number}`,
        photoIds: [],
        createdAt: 0,
      };
      save(step, (tx) => saveRecord(tx, 'note', note));
    },
  ],
  addPhoto: [
    1,
    async (step) => {
      const photo = { id: someId(step), babyId: 'mira', noteId: 'note', width: 4, height: 3 };
      await step.phone.files.write(photoPath(step.phone.userId, photo), Uint8Array.of(7));
      save(step, (tx) => saveRecord(tx, 'photo', photo));
    },
  ],
  remove: [
    3,
    (step) => save(step, (tx) => removeRecord(tx, step.dice.pick({ note: 3, photo: 1 }), someId(step))),
  ],
  changeSensor: [
    2,
    (step) => {
      const change = step.dice.chance(0.5) ? { batteryPct: step.number } : { name: `Name ${step.number}` };
      if (step.phone.userId === 'anna') save(step, (tx) => updateSensor(tx, SENSOR_IDS.body, change));
    },
  ],
  hearBody: [
    3,
    (step) => {
      const { dice, sensors, first } = step;
      const reading = { hr: dice.chance(0.3) ? 200 : 130, stage: dice.pick({ deep: 2, awake: 1 }) };
      const packets = bodyPackets(
        at('00:00') + sensors.body * MINUTE,
        times(upTo(dice, 18), reading),
        sensors.body,
      );
      sensors.body += packets.length;
      const live = packets.map((packet) => ({ ...packet, heardAt: packet.ts * SECOND }));
      save(
        { ...step, phone: first },
        (tx) => ingestPackets(tx, SENSOR_IDS.body, live),
        live.map(({ seq }) => seq),
      );
    },
  ],
  hearBottle: [
    2,
    (step) => {
      const { dice, sensors, first } = step;
      const left = 240 - sensors.bottle;
      const packets = bottlePackets(
        at('08:00') + sensors.bottle * SECOND,
        drinking(left, left - 5, 4),
        sensors.bottle,
      );
      sensors.bottle += packets.length;
      const live = packets.map((packet) => ({ ...packet, heardAt: packet.ts * SECOND }));
      save({ ...step, phone: first }, async (tx) => {
        await ingestPackets(tx, SENSOR_IDS.bottle, live);
        if (dice.chance(0.3)) await settle(tx, SENSOR_IDS.bottle, 'disconnect');
      });
    },
  ],
  outage: [3, ({ phone }) => phone.setOnline(!phone.online)],
  kill: [3, ({ phone, dice }) => (phone.stepsToLive = upTo(dice, 40) - 1)],
  skew: [
    1,
    ({ phone, dice }) => (phone.clockAhead = Math.round(dice.around(0, dice.chance(0.5) ? SECOND : HOUR))),
  ],
  backUp: [1, ({ phone }) => (phone.backup = phone.backUp())],
  // What a phone has not yet sent is lost with the phone, so only one that has sent everything is replaced.
  restore: [1, ({ phone }) => phone.backup && phone.count('outbox') === 0 && phone.restore(phone.backup)],
};
const WEIGHTS = Object.fromEntries(Object.entries(STEPS).map(([name, [weight]]) => [name, weight]));

async function startingPoint() {
  const { anna, sam, database, addPhone, clock } = await syncedFamily();
  const blank = await addPhone('sam', { online: false });
  const [images, now] = [[anna, sam, blank].map((phone) => phone.backUp().image), clock.now()];
  return { images, now, collections: database.collections };
}
let start;

/** Plays one seeded schedule of edits and faults on two phones, lets them settle, and audits them. */
export async function playFaultSchedule(seed) {
  const { images, now, collections } = await (start ??= startingPoint());
  const dice = diceFor('sync', seed);
  let calm = false;
  const world = syncWorld({
    now,
    weather: {
      latency: () => Math.round(dice.between(0, dice.chance(0.1) ? 3000 : 100)),
      happens: (fault) => !calm && dice.chance(FAULTS[fault]),
    },
  });
  collections.forEach((documents, name) => world.database.collections.set(name, new Map(documents)));
  const [userId, image] = dice.chance(0.6) ? ['anna', images[0]] : ['sam', images[1]];
  const first = await world.addPhone('anna', { image: images[0] });
  await world.addPhone(userId, { image: dice.chance(0.25) ? images[2] : image });

  const { phones, clock } = world;
  const ledger = new Ledger();
  const sensors = { body: 45, bottle: 1 };
  let kills = 0;
  for (let number = 0; number < STEPS_A_SCHEDULE; number += 1) {
    const phone = phones[upTo(dice, 2) - 1];
    if (!phone.running) await phone.start().then(() => (kills += 1));
    await STEPS[dice.pick(WEIGHTS)][1]({ phone, first, dice, ledger, sensors, number });
    await clock.advance(Number(dice.pick({ 0: 3, 40: 3, 400: 3, 5000: 2, 70_000: 1 })));
  }

  calm = true;
  for (const phone of phones) {
    phone.stepsToLive = Infinity;
    if (!phone.online) phone.setOnline(true);
    if (!phone.running) await phone.start();
  }
  await clock.advance(HOUR + 5 * MINUTE);
  const audit = await ledger.audit(phones);
  phones.forEach((phone) => phone.disk.database.close());
  return { seed, kills, ...audit };
}
