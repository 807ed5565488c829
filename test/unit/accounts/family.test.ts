import { measurements } from '@/lib/records';
import { addBaby, editBaby, readShownBaby, showBaby } from '@/services/family/babies';
import { acceptNotice, editProfile } from '@/services/family/profile';
import { findRecord, placeEntry, saveRecord } from '@/services/store';
import { openTestStore } from '../../support/store';

const MIRA = { name: 'Mira', birthDate: '2026-06-05', sex: 'female', dueDate: null };
const NOT_MEASURED = { weightKg: null, heightCm: null, headCm: null };

async function storeWithMira() {
  const store = await openTestStore();
  await store.write((tx) =>
    addBaby(tx, 'mira', { details: MIRA, atBirth: { ...NOT_MEASURED, weightKg: 3.4 } }),
  );
  return {
    store,
    weighings: async () =>
      (await store.read((db) => db.select().from(measurements))).map(({ date, weightKg }) => [
        date,
        weightKg,
      ]),
    setBirthDate: (birthDate) =>
      store.write(async (tx) => editBaby(tx, await readShownBaby(tx.db), { ...MIRA, birthDate })),
  };
}

test('birth values become the first measurement, and a baby without any gets none', async () => {
  const { store, weighings } = await storeWithMira();
  await store.write((tx) => addBaby(tx, 'zoe', { details: { ...MIRA, name: 'Zoe' }, atBirth: NOT_MEASURED }));
  expect(await weighings()).toEqual([['2026-06-05', 3.4]]);
  expect(await store.read(readShownBaby)).toMatchObject({ name: 'Zoe' });

  await store.write((tx) => showBaby(tx, 'not-on-this-phone'));
  expect(await store.read(readShownBaby)).toMatchObject({ name: 'Mira' });
});

test('a corrected birth date takes the birth weight along, and rescores feeds for the new age', async () => {
  const { store, weighings, setBirthDate } = await storeWithMira();
  const { now } = store.clock;
  const session = {
    id: 'feed',
    babyId: 'mira',
    sensorId: 'bottle',
    startAt: now - 600_000,
    endAt: now,
    ongoing: false,
  };
  const milk = { initialMl: 120, suckedMl: 70, avgFlowMlMin: 8, peakFlowMlMin: 9, liquidTempC: 37 };
  await store.write((tx) => saveRecord(tx, 'feed', { ...session, ...milk, source: 'bottle', score: 92 }));

  await setBirthDate('2026-05-30');
  expect(await weighings()).toEqual([['2026-05-30', 3.4]]);
  expect(await store.read((db) => findRecord(db, 'feed', 'feed'))).toMatchObject({ score: 74 });
});

test('a birth date after a measurement is refused, and nothing changes', async () => {
  const { store, weighings, setBirthDate } = await storeWithMira();
  const sams = {
    ...NOT_MEASURED,
    id: 'sams',
    babyId: 'mira',
    ownerId: 'sam',
    updatedAt: 1,
    date: '2026-06-07',
    weightKg: 3.3,
  };
  await store.write((tx) => placeEntry(tx, 'measurement', sams));

  await expect(setBirthDate('2026-06-08')).rejects.toThrow('a measurement from before that day');
  expect(await store.read(readShownBaby)).toMatchObject(MIRA);
  expect(await weighings()).toContainEqual(['2026-06-05', 3.4]);
});

test('accepting the notice creates the user, and never resets one that has arrived meanwhile', async () => {
  const store = await openTestStore();
  const accept = () =>
    store.write((tx) =>
      acceptNotice(tx, { id: 'anna', email: 'anna@example.com', displayName: null }, 'imperial'),
    );
  const user = () => store.read((db) => findRecord(db, 'user', 'anna'));
  await accept();
  expect(await user()).toMatchObject({
    displayName: 'Anna',
    units: 'imperial',
    disclaimerAcceptedAt: store.clock.now,
  });

  await store.write((tx) => editProfile(tx, { displayName: 'Annie', units: 'metric' }));
  await accept();
  expect(await user()).toMatchObject({ displayName: 'Annie', units: 'metric' });
});
