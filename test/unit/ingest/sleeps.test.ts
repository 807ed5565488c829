import { sleepScore, stageSpans } from '@/lib/sleep';
import { at, bodyPackets, openNursery, stages } from '../../support/nursery';

let phone;
beforeEach(async () => {
  phone = await openNursery();
});

async function sleepsFrom(...runs) {
  await phone.backfill(bodyPackets(at('13:00'), stages(...runs)));
  return phone.sleeps();
}

test('check 8: deep 40, REM 30, light 40 and awake 10 scores 75, without the awake minutes that close it', async () => {
  expect(
    await sleepsFrom(['awake', 5], ['light', 40], ['deep', 40], ['awake', 10], ['rem', 30], ['awake', 15]),
  ).toMatchObject([
    {
      startAt: at('13:05'),
      endAt: at('15:05'),
      deepMin: 40,
      remMin: 30,
      lightMin: 40,
      awakeMin: 10,
      score: 75,
      ongoing: false,
    },
  ]);
});

test('an exact half rounds up', () => {
  expect(sleepScore({ deepMin: 28, lightMin: 1, remMin: 0, awakeMin: 71 })).toBe(29);
});

test.each([
  ['awake', 14, 1],
  ['awake', 15, 2],
  [null, 14, 1],
  [null, 15, 2],
])('stage %p for %d min leaves %d', async (stage, minutes, count) => {
  expect(await sleepsFrom(['deep', 30], [stage, minutes], ['deep', 30])).toHaveLength(count);
});

test('a short gap counts toward no stage, is left out of the score, and is a break in the hypnogram', async () => {
  const [sleep] = await sleepsFrom(['deep', 20], [null, 10], ['light', 20]);
  expect(sleep).toMatchObject({ endAt: at('13:50'), deepMin: 20, lightMin: 20, awakeMin: 0, score: 75 });
  expect(stageSpans(sleep)).toEqual([
    { stage: 'deep', startAt: at('13:00'), endAt: at('13:20') },
    { stage: 'light', startAt: at('13:30'), endAt: at('13:50') },
  ]);
});

test.each([
  [19, 0],
  [20, 1],
])('a sleep of %d min leaves %d', async (minutes, count) => {
  expect(await sleepsFrom(['light', minutes], ['awake', 15])).toHaveLength(count);
});

test('a sleep is on record from its first minute, and goes again if it ends too short', async () => {
  const packets = bodyPackets(at('13:00'), stages(['light', 5], ['awake', 15]));
  await phone.hear(packets.slice(0, -1));
  expect(await phone.sleeps()).toMatchObject([{ startAt: at('13:00'), endAt: at('13:05'), ongoing: true }]);
  await phone.hear(packets.slice(-1));
  expect(await phone.sleeps()).toEqual([]);
});

test('15 min of silence end it by the clock, and backfill can show that it went on', async () => {
  const packets = bodyPackets(at('13:00'), stages(['deep', 60]));
  await phone.hear(packets.slice(0, 25));
  await phone.settle('body', at('13:39'), 'disconnect');
  expect(await phone.sleeps()).toMatchObject([{ ongoing: true }]);
  await phone.settle('body', at('13:40'));
  expect(await phone.sleeps()).toMatchObject([{ ongoing: false, endAt: at('13:25') }]);
  await phone.hear(packets.slice(-1));
  await phone.backfill(packets);
  expect(await phone.sleeps()).toMatchObject([{ ongoing: true, startAt: at('13:00'), deepMin: 60 }]);
});

test('a packet many hours later ends it when no timer has run', async () => {
  await phone.hear(bodyPackets(at('01:00'), stages(['deep', 20])));
  await phone.hear(bodyPackets(at('20:00'), stages(['awake', 1]), 21));
  expect(await phone.sleeps()).toMatchObject([{ ongoing: false, deepMin: 20 }]);
});
