import { recordedBaby } from '../../support/recorded';

const MEASUREMENTS = [
  { date: '2026-05-01', weightKg: 3.4, heightCm: 50 },
  { date: '2026-05-15', weightKg: 3.75 },
  { date: '2026-05-22', weightKg: 4.05, heightCm: 53 },
  { date: '2026-05-31', weightKg: 4.45 },
  { date: '2026-06-20', weightKg: 5.2, headCm: 38 },
].map((entry) => ({ type: 'measurement', ...entry }));

async function growthOf(earlier) {
  const { figures } = await recordedBaby(MEASUREMENTS, { sex: 'male', birthDate: '2026-05-01' });
  return (await figures('2026-05-15', '2026-05-31', earlier)).growth;
}

it('uses nothing from outside the range, not even for a gain', async () => {
  const { weightKg, heightCm, headCm, entries } = await growthOf(false);
  expect(entries.map(({ date }) => date)).toEqual(['2026-05-31', '2026-05-22', '2026-05-15']);
  expect([weightKg.points[0].gain, heightCm.gain, headCm.latest]).toEqual([null, null, null]);
  expect(weightKg.gain).toMatchObject({ since: '2026-05-15', days: 16, perWeek: expect.closeTo(0.30625, 6) });
  expect(weightKg.latest.percentile).toBeCloseTo(49.8, 1);
  expect(weightKg.halves.map(({ value }) => value)).toEqual([4.05, 4.45]);
});

it('adds earlier measurements as hollow points when asked, but never later ones', async () => {
  const { weightKg, heightCm, headCm, entries, entriesInRange } = await growthOf(true);
  expect([entries.length, entriesInRange, headCm.points]).toEqual([4, 3, []]);
  expect(weightKg.points.map(({ earlier }) => earlier)).toEqual([true, false, false, false]);
  expect(weightKg.points[1].gain.perWeek).toBeCloseTo(0.175, 6);
  expect(heightCm.gain).toMatchObject({ since: '2026-05-01', perWeek: 1 });
});
