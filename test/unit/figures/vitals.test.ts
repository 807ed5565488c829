import { frameOf } from '@/lib/figures';
import { readPositionTrend, readVitalHours, readVitalTrend } from '@/services/figures';
import { heartRates, times } from '../../support/nursery';
import { everyMinute, recordedBaby } from '../../support/recorded';

const LIMITS = { type: 'rule', metric: 'heartRate', enabled: true, low: 100, high: 160 };

it('counts a reading on a limit as inside', async () => {
  const { figures } = await recordedBaby([
    LIMITS,
    ...everyMinute('2026-06-01T12:00', heartRates(99, 100, 130, 160, 160, 161, times(4, 130))),
  ]);
  const { heartRate, spo2, alerts } = (await figures()).vitals;
  expect(heartRate.shares).toEqual({ below: 0.1, inside: 0.8, above: 0.1 });
  expect(heartRate.whole.stats).toEqual({ readings: 10, min: 99, mean: 133, max: 161 });
  expect([spo2.shares, alerts]).toEqual([null, []]);
});

it('does the same for temperatures, which floating point could tip over', async () => {
  const rule = { type: 'rule', metric: 'skinTemp', enabled: true, low: 35.8, high: 37.3 };
  const { figures } = await recordedBaby([
    rule,
    ...everyMinute(
      '2026-06-01T12:00',
      [35.7, 35.8, 37.3, 37.4].map((tempC) => ({ tempC })),
    ),
  ]);
  expect((await figures()).vitals.skinTemp.shares).toEqual({ below: 0.25, inside: 0.5, above: 0.25 });
});

it('leaves placeholders out of the means', async () => {
  const readings = [
    [120, 97],
    [0, 255],
    [0, 255],
    [130, 98],
    [140, 96],
  ].map(([hr, spo2]) => ({ hr, spo2, tempC: 36.5 }));
  const { heartRate, spo2, skinTemp } = (
    await (await recordedBaby(everyMinute('2026-06-01T12:00', readings))).figures()
  ).vitals;
  expect(
    [heartRate, spo2, skinTemp].map(({ whole, tracked }) => [
      whole.stats.readings,
      whole.stats.mean,
      tracked,
    ]),
  ).toEqual([
    [3, 130, 3 / 1440],
    [3, 97, 3 / 1440],
    [5, 36.5, 5 / 1440],
  ]);
});

it('weights a mean by readings, and keeps one minute’s extreme through five years', async () => {
  const { figures } = await recordedBaby([
    ...everyMinute('2026-06-01T12:00', heartRates(times(9, 120))),
    ...everyMinute('2026-06-02T12:00', heartRates(220)),
  ]);
  const { frame, vitals } = await figures('2022-01-01', '2026-12-31');
  expect([frame.grain, frame.series.length]).toEqual(['month', 60]);
  expect(vitals.heartRate.series.filter(({ stats }) => stats)).toMatchObject([
    { from: '2026-06-01', stats: { mean: 130, max: 220 } },
  ]);
});

it('measures coverage from birth until now, and joins a gap across midnight', async () => {
  const { figures } = await recordedBaby(
    [
      ...everyMinute('2026-06-14T00:00', heartRates(times(600, 130))),
      ...everyMinute('2026-06-14T10:05', heartRates(times(55, 130))),
      ...everyMinute('2026-06-14T20:00', times(60, { stage: 'deep' })),
      ...everyMinute('2026-06-15T04:55', heartRates(times(425, 130))),
    ],
    { birthDate: '2026-06-14', now: '2026-06-15T12:00' },
  );
  expect((await figures('2026-06-13', '2026-06-16')).vitals.coverage).toMatchObject({
    share: 0.5,
    series: [null, 655 / 1440, 425 / 720, null],
    gaps: [{ startAt: Date.parse('2026-06-14T11:00'), endAt: Date.parse('2026-06-15T04:55') }],
  });
});

it.each([
  ['2026-03-29', 23, [60, undefined, 60], 102],
  ['2026-10-25', 25, [60, 120, 60], 104],
])('follows the clock through %s, which has %i hours', async (day, hours, readings, rateAtThree) => {
  const rates = Array.from({ length: hours }, (_, hour) => times(60, 100 + hour));
  const { store, baby, figures } = await recordedBaby(everyMinute(`${day}T00:00`, heartRates(...rates)));
  const { frame, vitals } = await figures();
  expect(vitals.coverage.share).toBe(1);
  expect(vitals.heartRate.typicalDay.slice(1, 4).map((stats) => stats?.readings)).toEqual(readings);
  expect(vitals.heartRate.typicalDay[3].mean).toBe(rateAtThree);
  const byHour = await store.read((db) => readVitalHours(db, baby.id, 'heartRate', frame));
  expect(byHour.map(({ stats }) => stats.mean)).toEqual(rates.map(([rate]) => rate));
});

it('keeps an episode’s own limit, and charts nothing from outside the range', async () => {
  const packets = everyMinute('2026-06-01T23:45', heartRates(times(19, 130), 170, 175, 171, times(40, 130)));
  const { figures } = await recordedBaby([LIMITS, ...packets, { ...LIMITS, high: 200 }]);
  const { alerts, episodeCharts } = (await figures('2026-06-02', '2026-06-02')).vitals;
  expect(alerts).toMatchObject([
    { number: 1, startAt: Date.parse('2026-06-02T00:05'), minutes: 4, extreme: 175, limit: 160 },
  ]);
  expect(episodeCharts[0].points[0].at).toBe(Date.parse('2026-06-02T00:00'));
  expect((await figures('2026-06-01', '2026-06-01')).vitals.alerts).toEqual([]);
});

it('gives a screen the same figures as the report', async () => {
  const readings = [...times(30, { hr: 140, pos: 'upright' }), ...times(90, { hr: 120, pos: 'back' })];
  const { store, baby, range, figures } = await recordedBaby(everyMinute('2026-06-01T19:00', readings));
  const { heartRate, positions } = (await figures()).vitals;
  expect([positions.day.shares.back, positions.night.shares.back, positions.all.shares.back]).toEqual([
    0.5, 1, 0.75,
  ]);

  const year = frameOf(baby, { from: range.from, to: '2027-05-31' }, store.clock.now, 'day');
  expect((await store.read((db) => readVitalTrend(db, baby.id, 'heartRate', year))).series[0]).toEqual(
    heartRate.whole,
  );
  expect((await store.read((db) => readPositionTrend(db, baby.id, year))).whole.stats).toEqual(positions.all);
});
