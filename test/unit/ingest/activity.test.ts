import { lastDays } from '@/lib/days';
import { frameOf } from '@/lib/figures';
import { readSleepFigures } from '@/services/figures';
import { readActivity } from '@/services/ingest';
import { saveRecord } from '@/services/store';
import { at, bodyPackets, bottlePackets, drinking, openNursery, stages } from '../../support/nursery';
import { setZone } from '../../support/zone';

let phone;
beforeEach(async () => {
  phone = await openNursery({ now: Date.parse('2026-12-01') });
});

const split = (day, now = phone.store.clock.now) =>
  phone.store.read((db) => readActivity(db, phone.babyId, day, now));

test('overlapping entries are all kept, each minute counts once, and feeding wins', async () => {
  await phone.backfill(bodyPackets(at('12:00'), stages(['awake', 60], ['light', 60], ['awake', 60])));
  const unmeasured = {
    initialMl: null,
    suckedMl: null,
    avgFlowMlMin: null,
    peakFlowMlMin: null,
    liquidTempC: null,
    score: null,
  };
  await phone.store.write((tx) =>
    saveRecord(tx, 'feed', {
      id: 'breast',
      babyId: phone.babyId,
      sensorId: null,
      source: 'breast',
      startAt: at('13:50'),
      endAt: at('14:10'),
      ongoing: false,
      ...unmeasured,
    }),
  );
  await phone.backfill(bottlePackets(at('14:05'), drinking(120, 30, 900)));

  const { minutes, total, timeline } = await split('2026-06-15');
  expect(minutes).toEqual({ feeding: 30, sleeping: 50, playing: 100, untracked: 1260 });
  expect(total).toBe(1440);
  expect(timeline.map(({ kind, startAt }) => [kind, startAt])).toEqual([
    ['untracked', at('00:00')],
    ['playing', at('12:00')],
    ['sleeping', at('13:00')],
    ['feeding', at('13:50')],
    ['playing', at('14:20')],
    ['untracked', at('15:00')],
  ]);
  expect(await phone.feeds()).toHaveLength(2);
  expect(await phone.sleeps()).toMatchObject([{ lightMin: 60 }]);
});

test('the night of the repeated autumn hour is 540 min, and its day 1,500', async () => {
  await phone.backfill(bodyPackets(Date.parse('2026-10-24T20:00Z'), stages(['deep', 540], ['awake', 1080])));
  expect(await phone.sleeps()).toMatchObject([{ deepMin: 540 }]);
  expect((await split('2026-10-24')).minutes.sleeping).toBe(120);
  expect(await split('2026-10-25')).toMatchObject({
    total: 1500,
    minutes: { sleeping: 420, playing: 1080, untracked: 0 },
  });
  expect((await split('2026-03-29')).total).toBe(1380);
});

test('a sleep is split at midnight', async () => {
  setZone('America/Chicago');
  await phone.backfill(bodyPackets(Date.parse('2026-01-09T21:30-06:00'), stages(['light', 465])));
  expect((await split('2026-01-09')).minutes.sleeping).toBe(150);
  expect((await split('2026-01-10')).minutes.sleeping).toBe(315);
});

test('today stops at the present minute', async () => {
  await phone.backfill(bodyPackets(at('14:00'), stages(['awake', 53])));
  expect(await split('2026-06-15', at('14:52:40'))).toMatchObject({
    total: 892,
    minutes: { playing: 52, untracked: 840 },
  });
  expect(await split('2026-06-15', at('00:00:30'))).toMatchObject({ total: 0, timeline: [] });
});

test.each(['00', '20', '40'])(
  'a sleep heard at %s s past each minute is as long in the split as on Sleep',
  async (second) => {
    const now = at(`14:52:${second}`);
    await phone.hear(bodyPackets(at(`14:00:${second}`), stages(['deep', 53])));
    const frame = frameOf({ birthDate: '2026-06-05' }, lastDays(1, '2026-06-15'), now);
    const { byDay } = await phone.store.read((db) => readSleepFigures(db, phone.babyId, frame));
    expect([(await split('2026-06-15', now)).minutes.sleeping, byDay[0].minutes]).toEqual([53, 53]);
  },
);

test('a second of drift across a minute’s edge is no gap', async () => {
  const stamps = ['10:00:59', '10:02:00', '10:02:59', '10:04:00'].map((time) => ({ ts: at(time) / 1000 }));
  await phone.backfill(bodyPackets(0, stamps));
  expect((await split('2026-06-15')).timeline.map((span) => span.kind)).toEqual([
    'untracked',
    'playing',
    'untracked',
  ]);
});
