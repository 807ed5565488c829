import { keyFigure, valuesOf } from '@/lib/figures';
import { bottleFeed, breastfeed, recordedBaby } from '../../support/recorded';
import { setZone } from '../../support/zone';

const mlPerDay = (stats) => stats.bottle?.mlPerDay;

it('takes in both end days of the range, from midnight to midnight', async () => {
  setZone('America/New_York');
  const { figures } = await recordedBaby([
    bottleFeed('2026-05-31T23:59', 60),
    bottleFeed('2026-06-01T00:00', 70),
    bottleFeed('2026-06-10T08:00', 80),
    bottleFeed('2026-06-10T23:59:30', 90),
    bottleFeed('2026-06-11T00:20', 100),
  ]);
  expect((await figures('2026-06-01', '2026-06-10')).feeding.whole).toMatchObject({
    startAt: Date.parse('2026-06-01T04:00Z'),
    endAt: Date.parse('2026-06-11T04:00Z'),
    daysCounted: 2,
    stats: { totals: { feeds: 3, bottleMl: 240 }, bottle: { mlPerDay: 120 } },
  });
});

it.each([
  ['Europe/Amsterdam', '2026-02-09'],
  ['America/Los_Angeles', '2026-02-08'],
])('in %s puts a feed on the phone’s day and a weight on its own date', async (zone, date) => {
  setZone(zone);
  const { figures } = await recordedBaby([
    bottleFeed('2026-02-08T23:30Z', 80),
    { type: 'measurement', date: '2026-02-09', weightKg: 5.2 },
  ]);
  const { frame, feeding, growth } = await figures('2026-02-07', '2026-02-09');
  expect(frame.days.map(({ day }) => day)).toEqual(['2026-02-07', '2026-02-08', '2026-02-09']);
  expect(feeding.byDay).toMatchObject([{ date, feeds: 1, bottleMl: 80 }]);
  expect(growth.weightKg.latest.date).toBe('2026-02-09');
});

it('averages over the days with data, and leaves a break for one without', async () => {
  const feeds = [
    ['07', 20, 20],
    ['08', 30, 30],
    ['10', 50, 60],
  ].flatMap(([day, first, second]) => [
    bottleFeed(`2026-07-${day}T09:00`, first),
    bottleFeed(`2026-07-${day}T15:00`, second),
  ]);
  const { figures } = await recordedBaby(feeds, { birthDate: '2026-07-07' });
  const { feeding } = await figures('2026-07-01', '2026-07-10');
  expect(feeding.whole).toMatchObject({
    daysCounted: 3,
    stats: { totals: { bottleMl: 210 }, feedsPerDay: 2, bottle: { mlPerDay: 70 } },
  });
  expect(
    valuesOf(feeding, mlPerDay)
      .map(({ value }) => value)
      .slice(5),
  ).toEqual([null, 40, 60, null, 110]);
});

it('moves 90 days to weeks, and loses neither a day nor an extreme', async () => {
  const feeds = Array.from({ length: 90 }, (_, day) =>
    bottleFeed(new Date(2026, 0, day + 1, 12).toISOString(), 51 + day),
  );
  const { frame, feeding } = await (await recordedBaby(feeds)).figures();
  expect(frame).toMatchObject({ grain: 'week', tableGrain: 'week' });
  expect(feeding.whole).toMatchObject({
    daysCounted: 90,
    stats: { totals: { bottleMl: 8595 }, bottle: { mlPerDay: 95.5 } },
  });
  expect(feeding.table.map((row) => row.daysCounted)).toEqual([6, ...Array(12).fill(7)]);
  expect(feeding.series.at(-1).stats.bottle).toMatchObject({ mlPerDay: 137, dayMl: { min: 134, max: 140 } });
  expect(keyFigure(feeding, mlPerDay)).toEqual({ value: 95.5, first: 73, second: 118 });
  expect(feeding.diary).toHaveLength(14);
});

it('weights means by feeds and readings, not by days', async () => {
  const { figures } = await recordedBaby([
    bottleFeed('2026-06-01T08:00', 90, { minutes: 10, avgFlowMlMin: 9, liquidTempC: 38 }),
    bottleFeed('2026-06-01T12:00', 120, { minutes: 20, avgFlowMlMin: 6, liquidTempC: 35 }),
    bottleFeed('2026-06-02T08:00', 30, { minutes: 10, avgFlowMlMin: 3 }),
  ]);
  const { whole, series } = (await figures()).feeding;
  expect(series[0].stats).toMatchObject({ totals: { bottleMl: 210 }, bottle: { mlPerFeed: 105 } });
  expect(whole.stats.bottle).toMatchObject({
    mlPerFeed: 80,
    flowMlMin: 6,
    liquidTempC: 36,
    score: (72 + 72 + 24) / 3,
  });
});

it('counts breastfeeds in minutes, never as volume or score', async () => {
  const { figures } = await recordedBaby([
    { ...breastfeed('2026-06-01T08:00', 20), suckedMl: 99 },
    breastfeed('2026-06-01T12:00', 0),
  ]);
  expect((await figures()).feeding.whole.stats).toMatchObject({
    totals: { feeds: 2, bottleMl: 0, breastMin: 20 },
    bottle: null,
    breast: { minutesPerDay: 20, minutesPerFeed: 20 },
  });
});

describe('today', () => {
  const open = () =>
    recordedBaby([bottleFeed('2026-06-14T08:00', 500), bottleFeed('2026-06-15T08:00', 100)], {
      now: '2026-06-15T12:00',
    });

  it('is drawn, marked and in the totals, but not in the average', async () => {
    const { feeding } = await (await open()).figures();
    expect(feeding).toMatchObject({ partDays: ['2026-06-15'], partDaysCounted: false });
    expect(feeding.whole).toMatchObject({
      daysWithData: 2,
      daysCounted: 1,
      stats: { totals: { bottleMl: 600 }, bottle: { dayMl: { min: 100 } } },
    });
    expect(valuesOf(feeding, mlPerDay)[1]).toMatchObject({ value: 100, part: true });
    expect(keyFigure(feeding, mlPerDay)).toEqual({ value: 500, first: 500, second: null });
  });

  it('counts when it is the only day', async () => {
    const { feeding } = await (await open()).figures('2026-06-15', '2026-06-15');
    expect(feeding).toMatchObject({
      partDaysCounted: true,
      halves: null,
      whole: { daysCounted: 1, stats: { bottle: { mlPerDay: 100 } } },
    });
  });

  it('keeps a feed that is going on in the total and out of the means', async () => {
    const ts = Date.parse('2026-06-15T11:58') / 1000;
    const packets = Array.from({ length: 121 }, (_, seq) => ({
      type: 'bottle',
      seq,
      ts: ts + seq,
      remainingMl: 120 - seq / 10,
      flowMlMin: 6,
    }));
    const { figures } = await recordedBaby(
      [bottleFeed('2026-06-15T08:00', 150, { avgFlowMlMin: 10 }), ...packets],
      { now: '2026-06-15T12:00' },
    );
    expect((await figures()).feeding.whole.stats).toMatchObject({
      totals: { feeds: 2, bottleMl: 162 },
      bottle: { mlPerFeed: 150, score: 100 },
    });
  });
});
