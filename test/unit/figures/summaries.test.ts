import fc from 'fast-check';
import { readPacket } from '@/lib/packets';
import { POSITIONS, STAGES } from '@/lib/samples';
import { recutSummaries } from '@/services/summaries';
import { at, bodyPackets, heartRates, openNursery } from '../../support/nursery';
import { appFigures, differences, numbersOf, plainNumbers } from '../../support/plainFigures';
import { setZone } from '../../support/zone';

// Three days around a change of the clocks. London's 25 October ends where UTC's does, but starts earlier.
const FIRST_TS = Date.parse('2026-10-24T00:00:17Z') / 1000;
const RANGE = { from: '2026-10-23', to: '2026-10-27' };
const ZONES = [
  'Europe/Berlin',
  'Europe/Paris',
  'Europe/London',
  'UTC',
  'Asia/Kathmandu',
  'America/Los_Angeles',
];

const maybe = (reading) => fc.option(reading, { freq: 3 });
const packets = fc
  .record({
    seq: fc.oneof(fc.nat(3 * 1440), fc.integer({ min: 1315, max: 1325 })),
    hr: maybe(fc.integer({ min: 90, max: 190 })),
    tempC: maybe(fc.integer({ min: 350, max: 385 }).map((tenths) => tenths / 10)),
    spo2: maybe(fc.integer({ min: 88, max: 100 })),
    pos: maybe(fc.constantFrom(...POSITIONS)),
    stage: maybe(fc.constantFrom(...STAGES)),
  })
  .map((fields) => readPacket('body', { ...fields, ts: FIRST_TS + fields.seq * 60 }));

const steps = fc.array(
  fc.oneof(
    { weight: 2, arbitrary: fc.array(packets, { minLength: 1, maxLength: 25, size: 'max' }) },
    { weight: 1, arbitrary: fc.constantFrom(...ZONES) },
  ),
  { minLength: 3, maxLength: 10 },
);

it('agree with the samples, and with a rebuild, whatever the order of packets and zones', async () => {
  const property = fc.asyncProperty(steps, async (schedule) => {
    setZone(ZONES[0]);
    const now = Date.parse('2026-11-01T12:00Z');
    const { store, babyId, backfill } = await openNursery({ now });
    const baby = { id: babyId, birthDate: '2026-06-05' };
    const read = (figures) => store.read((db) => figures(db, baby, RANGE, now));
    const stored = () =>
      store.driver.query('select * from vital_days natural full join stage_days order by startAt', []);

    for (const step of schedule) await (typeof step === 'string' ? setZone(step) : backfill(step));
    const plain = await read(plainNumbers);
    expect(differences(numbersOf(await read(appFigures)), plain)).toEqual([]);

    await recutSummaries(store);
    expect(differences(numbersOf(await read(appFigures)), plain)).toEqual([]);

    const kept = await stored();
    await store.driver.exec("update vital_days set zone = 'elsewhere'");
    await recutSummaries(store);
    expect(await stored()).toEqual(kept);
  });
  await fc.assert(property, { seed: 11, numRuns: 20 });
});

it('spare a report from reading samples, again once a change of zone has been worked through', async () => {
  const now = Date.parse('2026-11-01T12:00Z');
  const { store, babyId, backfill } = await openNursery({ now });
  await backfill([readPacket('body', { seq: 1, ts: FIRST_TS, hr: 130, stage: 'deep' })]);
  async function readsSamples() {
    const tables = new Set();
    await store.read((db) => appFigures(db, { id: babyId, birthDate: '2026-06-05' }, RANGE, now), tables);
    return tables.has('samples');
  }

  expect(await readsSamples()).toBe(false);
  setZone('Asia/Tokyo');
  expect(await readsSamples()).toBe(true);
  await recutSummaries(store);
  expect(await readsSamples()).toBe(false);
  expect(await store.driver.query('select distinct zone from vital_days', [])).toEqual([['Asia/Tokyo']]);
});

it('keep the part of a new day that the old zone had cut into another', async () => {
  const { store, babyId, backfill } = await openNursery();
  await backfill(bodyPackets(at('00:00') - 60_000, heartRates(120)));
  setZone('UTC');
  await backfill(bodyPackets(at('00:00'), heartRates(140), 2));
  const day = { from: '2026-06-14', to: '2026-06-14' };
  const { vitals } = await store.read((db) =>
    appFigures(db, { id: babyId, birthDate: '2026-06-05' }, day, store.clock.now),
  );
  expect(vitals.heartRate.whole.stats).toMatchObject({ readings: 2, mean: 130 });
});

it('are pooled by month, and a pool is passed over once a late packet or a new zone has outdated it', async () => {
  const now = Date.parse('2026-11-05T12:00Z');
  const { store, babyId, backfill } = await openNursery({ now });
  const read = (figures) =>
    store.read((db) =>
      figures(db, { id: babyId, birthDate: '2026-06-05' }, { from: '2026-08-20', to: '2026-11-05' }, now),
    );
  async function pooledWhileRight() {
    expect(differences(numbersOf(await read(appFigures)), await read(plainNumbers))).toEqual([]);
    return (await store.driver.query('select readings from vital_months order by startAt', [])).flat();
  }
  const hear = (time, ...rates) =>
    backfill(bodyPackets(Date.parse(time), heartRates(...rates), Date.parse(time) / 60_000));

  for (const time of ['08-02T12:00', '08-31T23:59', '10-25T02:59', '11-02T12:00'])
    await hear(`2026-${time}`, 95, 140);
  await recutSummaries(store);
  expect(await pooledWhileRight()).toEqual([3, 1, 2]);
  await hear('2026-09-10T08:00', 190);
  expect(await pooledWhileRight()).toEqual([3, 1, 2]);
  await recutSummaries(store);
  setZone('UTC');
  expect(await pooledWhileRight()).toEqual([3, 2, 2]);
  await recutSummaries(store);
  expect(await pooledWhileRight()).toEqual([4, 1, 2]);
});

it('never give the typical day by the clock of another zone’s pool', async () => {
  setZone('Europe/London');
  const now = Date.parse('2026-11-05T12:00Z');
  const { store, babyId, backfill } = await openNursery({ now });
  await backfill(bodyPackets(Date.parse('2026-10-24T08:00Z'), heartRates(130)));
  await recutSummaries(store);
  setZone('UTC');
  const { vitals } = await store.read((db) =>
    appFigures(db, { id: babyId, birthDate: '2026-06-05' }, RANGE, now),
  );
  expect(vitals.heartRate.typicalDay.findIndex(Boolean)).toBe(8);
});
