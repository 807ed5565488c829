import { createFormat } from '@/lib/format';
import {
  gainBetween,
  growthAge,
  growthPoints,
  LAST_TABLE_DAY,
  MEASURES,
  percentileCurves,
  percentileOf,
  standing,
  zScore,
} from '@/lib/growth';

const format = createFormat({ units: 'metric', locale: 'en-GB' });
const girl = { sex: 'female', birthDate: '2026-05-01', dueDate: null };
const boy = { ...girl, sex: 'male' };
const entry = (date, values) => ({
  id: date,
  date,
  updatedAt: 0,
  weightKg: null,
  heightCm: null,
  headCm: null,
  ...values,
});
const weights = (byDate) => Object.entries(byDate).map(([date, weightKg]) => entry(date, { weightKg }));

test('check 9: a girl of 4.5 kg at 30 days is at the 71st percentile, between the 50th and 85th curves', () => {
  const { z, percentile } = standing(girl, 'weightKg', '2026-05-31', 4.5);
  expect(z).toBeCloseTo(0.555, 2);
  expect(format.ordinal(percentile)).toBe('71st');
  const [, , median, eightyFifth] = percentileCurves('female', 'weightKg', 30, 30);
  expect(median.points[0].value).toBeCloseTo(4.17, 2);
  expect(eightyFifth.points[0].value).toBeGreaterThan(4.5);
});

test.each(MEASURES)('each %s curve lies on its own percentile, and stops with the tables', (measure) => {
  for (const { percentile, points } of percentileCurves('male', measure, -30, 3000)) {
    expect([points[0].ageDays, points.at(-1).ageDays]).toEqual([0, LAST_TABLE_DAY]);
    for (const { ageDays, value } of points)
      expect(percentileOf(zScore('male', measure, ageDays, value))).toBeCloseTo(percentile, 3);
  }
});

describe('gains', () => {
  test('a loss over one day is not scaled to a week', () => {
    const points = growthPoints(girl, weights({ '2026-05-02': 3.33, '2026-05-01': 3.4 }), 'weightKg');
    expect(points[1].gain).toEqual({
      since: '2026-05-01',
      days: 1,
      change: expect.closeTo(-0.07, 6),
      perWeek: null,
    });
  });

  test('a gain over two weeks is also given for one', () => {
    const [first, , last] = growthPoints(
      girl,
      weights({ '2026-05-01': 3.4, '2026-05-02': 3.33, '2026-05-15': 3.75 }),
      'weightKg',
    );
    expect(gainBetween(first, last)).toMatchObject({
      days: 14,
      change: expect.closeTo(0.35, 6),
      perWeek: expect.closeTo(0.175, 6),
    });
  });

  test('a second weighing on one day is compared with the earlier day', () => {
    const entries = [
      ...weights({ '2026-06-01': 4, '2026-06-08': 4.2 }),
      entry('2026-06-08', { weightKg: 4.25, updatedAt: 1 }),
    ];
    expect(growthPoints(girl, entries, 'weightKg')[2].gain).toMatchObject({ days: 7, perWeek: 0.25 });
  });
});

test('a blank is no point, and one point has no trend', () => {
  const entries = [
    entry('2026-05-01', { weightKg: 3.4, heightCm: 50 }),
    entry('2026-05-31', { weightKg: 4.45 }),
  ];
  const [weight, height, head] = MEASURES.map((measure) => growthPoints(boy, entries, measure));
  expect(weight.map((point) => point.percentile.toFixed(1))).toEqual(['54.3', '49.8']);
  expect(height).toMatchObject([{ value: 50, gain: null }]);
  expect(head).toEqual([]);
});

describe('age', () => {
  const early = { ...girl, dueDate: '2026-06-30' };

  test('is corrected only for a birth more than 3 weeks early, and only until age 2', () => {
    expect(growthAge({ ...girl, dueDate: '2026-05-22' }, '2026-05-31')).toEqual({
      days: 30,
      corrected: false,
    });
    expect(growthAge({ ...girl, dueDate: '2026-05-23' }, '2026-05-31')).toEqual({ days: 8, corrected: true });
    expect(growthAge(early, '2028-04-30')).toEqual({ days: 670, corrected: true });
    expect(growthAge(early, '2028-05-01')).toEqual({ days: 731, corrected: false });
    expect(standing(early, 'weightKg', '2026-07-30', 4.5).z).toBeCloseTo(0.555, 2);
  });

  test('before the due date or past 5 years gives no percentile', () => {
    expect(standing(early, 'weightKg', '2026-06-29', 3)).toBeNull();
    expect(standing(girl, 'weightKg', '2031-05-01', 18)).not.toBeNull();
    expect(standing(girl, 'weightKg', '2031-05-02', 18)).toBeNull();
  });
});
