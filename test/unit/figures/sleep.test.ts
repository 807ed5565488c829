import { chartPeriods } from '@/lib/figures';
import { stages } from '../../support/nursery';
import { everyMinute, recordedBaby, sleep } from '../../support/recorded';
import { setZone } from '../../support/zone';

const minutesByDay = (figures) =>
  Object.fromEntries(figures.sleep.byDay.map(({ date, minutes }) => [date, minutes]));

/** A day that begins with a sleep and is tracked for so many minutes. */
const trackedDay = (day, asleep, tracked) =>
  everyMinute(`${day}T00:00`, stages(['deep', asleep], ['awake', tracked - asleep]));

it('splits a sleep at midnight, also for a report of its second day alone', async () => {
  setZone('America/Chicago');
  const { figures } = await recordedBaby([sleep('2026-01-09T21:30', '2026-01-10T05:15')]);
  const both = await figures();
  expect(minutesByDay(both)).toEqual({ '2026-01-09': 150, '2026-01-10': 315 });
  expect(both.sleep.whole.stats).toMatchObject({
    totals: { minutes: 465, sessions: 1 },
    longest: 465,
    longestPerDay: 465,
  });

  const morning = (await figures('2026-01-10', '2026-01-10')).sleep;
  expect(morning).toMatchObject({
    sessions: 1,
    whole: { stats: { minutesPerDay: 315, stagesPerDay: { light: 315 } } },
  });
  expect(morning.latestNight.startAt).toBe(Date.parse('2026-01-10T00:00'));
});

it('takes no minute from outside the range into the longest stretch', async () => {
  const { figures } = await recordedBaby([
    sleep('2026-01-09T21:30', '2026-01-10T05:15'),
    sleep('2026-01-10T13:00', '2026-01-10T14:00'),
  ]);
  const statsOn = async (day) => (await figures(day, day)).sleep.whole.stats;
  expect(await statsOn('2026-01-09')).toMatchObject({ longest: 150, longestPerDay: 150 });
  expect(await statsOn('2026-01-10')).toMatchObject({ longest: 315 });
});

it('counts the repeated hour of the night on which the clocks go back', async () => {
  const { figures } = await recordedBaby([sleep('2026-10-24T20:00Z', '2026-10-25T05:00Z')]);
  expect(minutesByDay(await figures())).toEqual({ '2026-10-24': 120, '2026-10-25': 420 });
});

it('gives each day the stages that were slept on it', async () => {
  const { figures } = await recordedBaby(everyMinute('2026-06-01T23:00', stages(['deep', 70], ['rem', 50])));
  expect((await figures()).sleep.series.map(({ stats }) => stats.stagesPerDay)).toEqual([
    { awake: 0, light: 0, deep: 60, rem: 0 },
    { awake: 0, light: 0, deep: 10, rem: 50 },
  ]);
});

it('counts a minute once where sleeps overlap', async () => {
  const { figures } = await recordedBaby([
    sleep('2026-06-01T10:00', '2026-06-01T12:00'),
    sleep('2026-06-01T10:30', '2026-06-01T11:00'),
    sleep('2026-06-01T11:00', '2026-06-01T13:00'),
  ]);
  expect((await figures()).sleep.whole.stats).toMatchObject({
    minutesPerDay: 180,
    stagesPerDay: { light: 180 },
  });
});

it('leaves a day under 80% tracked out of the average, but not out of totals and extremes', async () => {
  const { figures } = await recordedBaby([
    ...trackedDay('2026-06-01', 600, 1440),
    ...trackedDay('2026-06-02', 700, 1152),
    ...trackedDay('2026-06-03', 900, 1151),
  ]);
  const { partDays, partDaysCounted, whole } = (await figures()).sleep;
  expect([partDays, partDaysCounted]).toEqual([['2026-06-03'], false]);
  expect(whole).toMatchObject({ daysWithData: 3, daysCounted: 2 });
  expect(whole.stats).toMatchObject({
    minutesPerDay: 650,
    longestPerDay: 650,
    longest: 900,
    totals: { minutes: 2200 },
  });
});

it('counts every day, and says so, when the sensor is mostly worn at night', async () => {
  const { figures } = await recordedBaby([
    ...trackedDay('2026-06-01', 600, 1440),
    ...trackedDay('2026-06-02', 300, 400),
    ...trackedDay('2026-06-03', 300, 400),
  ]);
  const { sleep: trend } = await figures();
  expect(trend).toMatchObject({
    partDaysCounted: true,
    whole: { daysCounted: 3, stats: { minutesPerDay: 400 } },
  });
  const marked = chartPeriods({ ...trend, today: '2026-06-03' }).map(({ part }) => part);
  expect(marked).toEqual([false, false, true]);
});

describe('the latest night', () => {
  const nap = sleep('2026-06-02T08:30', '2026-06-02T09:30');
  const tonight = sleep('2026-06-02T19:50', '2026-06-03T02:00');
  const nightOf = async (...sleeps) =>
    (await (await recordedBaby(sleeps)).figures('2026-06-01', '2026-06-02')).sleep.latestNight;

  it('is the last whole one, without the morning’s nap', async () => {
    const night = await nightOf(
      sleep('2026-06-01T19:54', '2026-06-02T00:40'),
      sleep('2026-06-02T05:06', '2026-06-02T06:41'),
      nap,
      tonight,
    );
    expect(night).toMatchObject({
      startAt: Date.parse('2026-06-01T19:54'),
      endAt: Date.parse('2026-06-02T06:41'),
      stages: { light: 381 },
    });
  });

  it('shows nothing from after the range', async () => {
    expect((await nightOf(tonight)).endAt).toBe(Date.parse('2026-06-03T00:00'));
  });

  it('is missing where there are only naps', async () => {
    expect(await nightOf(nap)).toBeNull();
  });
});

it('gives whole days to a session that a stuck sensor kept going, also under another one', async () => {
  const { figures } = await recordedBaby([
    sleep('2026-06-01T22:00', '2026-06-05T02:00'),
    sleep('2026-06-03T23:00', '2026-06-04T01:00'),
  ]);
  expect(minutesByDay(await figures('2026-06-02', '2026-06-03'))).toEqual({
    '2026-06-02': 1440,
    '2026-06-03': 1440,
  });
});
