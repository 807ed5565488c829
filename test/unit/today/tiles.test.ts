import fc from 'fast-check';
import { DEFAULT_LIMITS } from '@/lib/alerts';
import { DAY, HOUR, MINUTE } from '@/lib/days';
import { isInProgress } from '@/lib/inProgress';
import { recentValues, tileOf } from '@/lib/tiles';
import { placeSamples } from '@/services/ingest';
import { readLatestSamples, readLatestSessions } from '@/services/latest';
import {
  at,
  bodyPackets,
  bottlePackets,
  drinking,
  heartRates,
  openNursery,
  stages,
} from '../../support/nursery';

async function openToday() {
  const phone = await openNursery();
  const latest = (now) => phone.store.read((db) => readLatestSamples(db, phone.babyId, now));
  const tile = async (metric, now, limit = DEFAULT_LIMITS[metric]) =>
    tileOf(await latest(now), metric, limit, now);
  const pull = (samples) =>
    phone.store.write((tx) => placeSamples(tx, phone.ids.body, phone.babyId, samples));
  return { ...phone, latest, tile, pull };
}

const sample = (time, heartRate) => ({
  seq: time / 1000,
  ts: time / 1000,
  heartRate,
  skinTemp: null,
  spo2: null,
  position: null,
  stage: null,
});

test('a reading is live for three minutes, however often sync delivers it again', async () => {
  const today = await openToday();
  await today.hear(bodyPackets(at('02:00'), heartRates(128), 500));
  today.store.clock.now = at('02:03');
  await today.pull(await today.samples());

  expect(await today.tile('heartRate', at('02:03:00'))).toMatchObject({
    state: 'live',
    reading: { value: 128 },
  });
  expect(await today.tile('heartRate', at('02:03:01'))).toMatchObject({ state: 'stale' });
  expect((await today.tile('heartRate', at('02:10'))).reading).toEqual({ value: 128, age: 10 * MINUTE });
  expect((await today.tile('heartRate', at('09:00'))).reading).toEqual({ value: 128, age: 7 * HOUR });
});

test('placeholders are no reading, and do not refresh their tile', async () => {
  const today = await openToday();
  const readings = [
    { hr: 120, spo2: 97 },
    { hr: 0, spo2: 255 },
    { hr: 0, spo2: 255 },
  ];
  await today.hear(
    bodyPackets(
      at('08:00'),
      readings.map((reading) => ({ ...reading, tempC: 36.5 })),
    ),
  );

  for (const metric of ['heartRate', 'spo2']) {
    expect(await today.tile(metric, at('08:02'))).toMatchObject({
      state: 'missing',
      reading: { age: 2 * MINUTE },
    });
  }
  expect(await today.tile('position', at('08:02'))).toEqual({
    state: 'missing',
    reading: null,
    outside: null,
  });
  expect(await today.tile('skinTemp', at('08:02'))).toMatchObject({
    state: 'live',
    reading: { value: 36.5, age: 0 },
  });
});

test('a sensor whose clock runs ahead neither gives a negative age nor stays live', async () => {
  const today = await openToday();
  await today.hear(bodyPackets(at('12:00:45'), heartRates(128), 50), () => at('12:00'));
  expect(await today.tile('heartRate', at('12:00'))).toMatchObject({
    state: 'live',
    reading: { value: 128, age: 0 },
  });

  await today.hear(bodyPackets(at('12:01') + DAY, heartRates(130), 51), () => at('12:01'));
  expect((await today.tile('heartRate', at('12:04:01'))).state).toBe('stale');
  expect((await today.tile('heartRate', at('12:01') + DAY)).state).toBe('stale');
});

test.each([10, 180])(
  'a phone %i minutes behind the sensor’s phone takes no old reading for a live one',
  async (behind) => {
    const today = await openToday();
    await today.pull(Array.from({ length: 240 }, (_, minute) => sample(at('08:00') + minute * MINUTE, 120)));
    expect(await today.tile('heartRate', at('11:59') - behind * MINUTE)).toMatchObject({
      state: 'stale',
      reading: { age: null },
    });
  },
);

test('a baby without samples has no reading', async () => {
  const today = await openToday();
  expect(await today.tile('spo2', at('12:00'))).toEqual({ state: 'stale', reading: null, outside: null });
});

test('only a live reading is held against the limits, and only while its rule is on', async () => {
  const today = await openToday();
  await today.hear(bodyPackets(at('08:00'), [{ hr: 181, tempC: 38, spo2: 91, pos: 'prone' }]));
  const outside = async (...args) => (await today.tile(...args)).outside;

  expect(await outside('heartRate', at('08:00'))).toBe('high');
  expect(await outside('skinTemp', at('08:00'))).toBeNull();
  expect(await outside('spo2', at('08:00'))).toBe('low');
  expect(await outside('position', at('08:00'))).toBe('prone');
  expect(await outside('heartRate', at('08:04'))).toBeNull();
  expect(await outside('spo2', at('08:00'), { ...DEFAULT_LIMITS.spo2, enabled: false })).toBeNull();
});

test('a live tile always shows the newest packet’s own value, at most three minutes old', () => {
  const step = fc.tuple(fc.integer({ min: 1, max: 400 }), fc.option(fc.integer({ min: 30, max: 254 })));
  const property = fc.property(
    fc.array(step, { minLength: 1 }),
    fc.integer({ min: 0, max: 400 }),
    (steps, wait) => {
      let time = at('08:00');
      const samples = steps.map(([seconds, rate]) => sample((time += seconds * 1000), rate));
      const newest = samples.at(-1).heartRate;
      const { state, reading } = tileOf(samples, 'heartRate', DEFAULT_LIMITS.heartRate, time + wait * 1000);
      expect(state === 'live' && reading.value).toBe(wait <= 180 && (newest ?? false));
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a tile’s trend breaks where readings are missing', () => {
  const samples = [
    sample(at('07:00'), 99),
    sample(at('08:00'), 120),
    sample(at('08:01'), null),
    sample(at('08:03:01'), 130),
  ];
  expect(recentValues(samples, 'heartRate', 5)).toEqual([null, 120, null, null, 130]);
});

test('a session that its phone never closed stops being in progress', async () => {
  const { store, babyId, hear } = await openNursery();
  await hear(bodyPackets(at('08:00'), stages(['deep', 30])));
  await hear(bottlePackets(at('08:30'), drinking(120, 110, 60)));
  const { feeds, sleep } = await store.read((db) => readLatestSessions(db, babyId));
  const inProgress = (time) => [feeds[0], sleep].map((session) => isInProgress(session, at(time)));

  expect(inProgress('08:34')).toEqual([true, true]);
  expect(inProgress('08:44')).toEqual([false, true]);
  expect(inProgress('08:50')).toEqual([false, false]);
});
