import { readFileSync } from 'node:fs';
import { parseRecording } from '../../../dev/recording';
import { recorded } from '../../support/recorded';
import { describeWithSharedData, readSharedCsv, sharedPath } from '../../support/sharedData';
import { setZone } from '../../support/zone';

const linesOf = (file) => parseRecording(readFileSync(sharedPath(`real/${file}`), 'utf8')).lines;

describeWithSharedData('a real first year', () => {
  let year;
  beforeAll(async () => {
    setZone('UTC');
    year = await recorded(linesOf('year.jsonl'));
  });

  it('runs from its first feed to the end of its last sleep', async () => {
    expect(year.range).toEqual({ from: '2019-12-20', to: '2020-12-13' });
    expect((await year.figures()).sleep.sessions).toBe(1855);
  });

  it.each([
    ['2020-02-03', '2020-02-09', 64, 10, 54, 895.9, 4980, 7],
    ['2020-04-01', '2020-04-30', 237, 41, 196, 4936.1, 22019, 30],
    ['2019-12-20', '2020-12-13', 2317, 1331, 986, 211614, 279300, 360],
  ])(
    'from %s to %s has the totals that were worked out elsewhere',
    async (from, to, feeds, bottleFeeds, breastfeeds, ml, minutes, days) => {
      const { frame, feeding, sleep } = await year.figures(from, to);
      expect(feeding.whole.stats.totals).toMatchObject({
        feeds,
        bottleFeeds,
        breastfeeds,
        bottleMl: expect.closeTo(ml, 6),
      });
      expect(sleep.whole.stats.totals.minutes).toBe(minutes);
      expect(frame.whole.days).toBe(days);
      expect(new Set([...feeding.byDay, ...sleep.byDay].map((day) => day.date)).size).toBe(days);
    },
  );

  it.each([
    ['weightKg', 6, 'weight'],
    ['heightCm', 6, 'length-height'],
    ['headCm', 5, 'head-circumference'],
  ])('places every %s where WHO’s daily table does', async (measure, count, table) => {
    const { points } = (await year.figures()).growth[measure];
    const rows = readSharedCsv('real/year-growth.csv').filter((row) => row[measure] !== null);
    const girls = readSharedCsv(`who/${table}-for-age.csv`).filter((row) => row.sex === 'female');
    expect(points).toHaveLength(count);
    expect(points).toMatchObject(rows.map((row) => ({ date: row.date, value: row[measure] })));
    for (const { date, value, z } of points) {
      const { l, m, s } = girls[(Date.parse(date) - Date.parse('2019-12-20')) / 86_400_000];
      expect(Math.abs(z - ((value / m) ** l - 1) / (l * s))).toBeLessThan(0.02);
    }
  });
});

describeWithSharedData('a real night', () => {
  const minuteOf = (instant) => (instant - 1_795_123_080_000) / 60_000;

  async function night(high) {
    setZone('Europe/London');
    const lines = linesOf('night.jsonl').map((line) => (line.type === 'rule' ? { ...line, high } : line));
    return (await recorded(lines, { ended: true })).figures();
  }

  it('has its heart rates, and no other vital', async () => {
    const { vitals } = await night(150);
    expect(vitals.heartRate.whole.stats).toEqual({
      readings: 546,
      min: 94,
      mean: expect.closeTo(127.69, 2),
      max: 168,
    });
    expect([vitals.skinTemp.whole.stats, vitals.spo2.whole.stats, vitals.positions.all]).toEqual([
      null,
      null,
      null,
    ]);
  });

  it.each([
    [180, ''],
    [160, '44-47'],
    [150, '43-47 58-62 342-345 349-360 519-525 531-536 540-544'],
  ])('raises its alerts with a high limit of %i', async (high, expected) => {
    const { alerts } = (await night(high)).vitals;
    expect(alerts.map((alert) => `${minuteOf(alert.startAt)}-${minuteOf(alert.endedAt)}`).join(' ')).toBe(
      expected,
    );
  });

  it('charts its two longest episodes', async () => {
    const { episodeCharts } = (await night(150)).vitals;
    expect(
      episodeCharts.map(({ episode, points }) => [episode.number, episode.minutes, minuteOf(points[0].at)]),
    ).toEqual([
      [4, 11, 334],
      [5, 6, 504],
    ]);
  });

  it('has two sleeps, on part days that all count', async () => {
    const { sleep } = await night(150);
    expect(
      sleep.latestNight.sleeps.map((row) => ({
        ...row,
        first: minuteOf(row.startAt),
        last: minuteOf(row.endAt) - 1,
      })),
    ).toMatchObject([
      { first: 79, last: 338, awakeMin: 16, lightMin: 6, deepMin: 112, remMin: 126, score: 93 },
      { first: 377, last: 517, awakeMin: 2, lightMin: 10, deepMin: 75, remMin: 54, score: 95 },
    ]);
    expect(sleep).toMatchObject({
      sessions: 2,
      partDaysCounted: true,
      coverage: { minutes: 154 + 19 + 193 + 180 },
    });
    expect(sleep.whole.stats).toMatchObject({ totals: { minutes: 401 }, score: 94, longest: 260 });
  });
});
