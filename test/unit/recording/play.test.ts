import { heartRates, times } from '../../support/nursery';
import { bottleFeed, everyMinute, recordedBaby, sleep } from '../../support/recorded';

const HIGH_160 = { type: 'rule', metric: 'heartRate', enabled: true, high: 160 };

it('takes packets that come after a later one for backfill, and repeats for nothing', async () => {
  const packets = everyMinute(
    '2026-06-15T10:00',
    heartRates(times(5, 130), times(4, 170), times(21, 130), 128),
  );
  const { vitals } = await (await recordedBaby([HIGH_160, packets.at(-1), ...packets, ...packets])).figures();
  expect(vitals.heartRate.whole.stats.readings).toBe(31);
  expect(vitals.alerts).toMatchObject([
    { startAt: Date.parse('2026-06-15T10:06'), endedAt: Date.parse('2026-06-15T10:11'), missed: true },
  ]);
});

it('applies a rule to the packets that follow it, also in a recording of the future', async () => {
  const episodeAt = (time) => everyMinute(`2028-06-15T${time}`, heartRates(170, 170, times(3, 130)));
  const lines = [
    ...episodeAt('10:00'),
    HIGH_160,
    ...episodeAt('10:05'),
    { ...HIGH_160, enabled: false },
    ...episodeAt('10:10'),
  ];
  const { alerts } = (await (await recordedBaby(lines)).figures()).vitals;
  expect(alerts).toMatchObject([{ startAt: Date.parse('2028-06-15T10:06'), limit: 160, missed: false }]);
});

it('scores finished records by the app’s own rules', async () => {
  const lines = [
    bottleFeed('2026-06-15T08:00', 70, { avgFlowMlMin: 8 }),
    sleep('2026-06-15T22:00', '2026-06-16T00:00', { deepMin: 40, remMin: 30, lightMin: 40, awakeMin: 10 }),
  ];
  const { range, figures } = await recordedBaby(lines, { birthDate: '2026-06-05' });
  expect(range).toEqual({ from: '2026-06-15', to: '2026-06-15' });
  expect(await figures()).toMatchObject({
    feeding: { whole: { stats: { bottle: { score: 92 } } } },
    sleep: { whole: { stats: { score: 75 } } },
  });
});
