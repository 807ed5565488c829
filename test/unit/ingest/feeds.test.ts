import { expectedMl, packFlow, scoreFeed, unpackFlow } from '@/lib/feeding';
import { deleteFeed, readFlow, rescoreFeeds, restoreFeed } from '@/services/ingest';
import { findEntry, findRecord, placeEntry } from '@/services/store';
import { at, bottlePackets, drinking, openNursery, resting } from '../../support/nursery';

let phone;
beforeEach(async () => {
  phone = await openNursery();
});

const packetsOf = (...readings) => bottlePackets(at('08:00'), readings.flat());

async function feedsFrom(...readings) {
  await phone.backfill(packetsOf(...readings));
  return phone.feeds();
}

describe('the score', () => {
  const score = (suckedMl, avgFlowMlMin, ageDays, durationMs = 600_000) =>
    scoreFeed({ suckedMl, avgFlowMlMin, ageDays, durationMs });

  test('check 7: 120 ml down to 50 at a flow of 8, at ten days, is 70 ml and scores 92', async () => {
    expect(await feedsFrom(drinking(120, 50, 525), resting(50, 180))).toMatchObject([
      {
        startAt: at('08:00'),
        endAt: at('08:08:45'),
        initialMl: 120,
        suckedMl: 70,
        avgFlowMlMin: 8,
        liquidTempC: 37,
        score: 92,
        ongoing: false,
      },
    ]);
    expect(score(70, 8, 10)).toEqual({ score: 92, expectedMl: 70, volumePoints: 60, flowPoints: 32 });
  });

  test('rounds half up, as whole numbers would', () => {
    expect(score(31, 7, 4).score).toBe(75);
    const wrong = [];
    for (let age = 0; age <= 26; age += 1) {
      const expected = 20 + 5 * age;
      for (let ml = 5; ml <= expected; ml += 1) {
        for (let tenths = 0; tenths <= 100; tenths += 1) {
          const exact = Math.floor((600 * ml + (4 * tenths + 5) * expected) / (10 * expected));
          if (score(ml, tenths / 10, age).score !== exact) wrong.push({ age, ml, tenths });
        }
      }
    }
    expect(wrong).toEqual([]);
  });

  test('follows a corrected birth date', async () => {
    await feedsFrom(drinking(120, 50, 525));
    await phone.store.write((tx) => rescoreFeeds(tx, { id: phone.babyId, birthDate: '2026-05-05' }));
    expect(await phone.feeds()).toMatchObject([{ score: 60 }]);
  });

  test('expects 20 ml at birth and 150 ml at most', () => {
    expect([0, 10, 25, 26, 27, 28, 400].map(expectedMl)).toEqual([20, 70, 145, 150, 150, 150, 150]);
    expect(score(400, 25, 10).score).toBe(100);
  });

  test('is not given under 1 min or under 5 ml', () => {
    expect([score(4.99, 8, 10), score(20, 8, 10, 59_000)]).toEqual([null, null]);
    expect(score(5, 5, 10, 60_000).score).toBe(24);
  });
});

describe('a session', () => {
  test('goes on through a pause under 3 min, which counts toward its average flow', async () => {
    expect(
      await feedsFrom(drinking(100, 90, 59, 10), resting(90, 120), drinking(90, 80, 59, 10)),
    ).toMatchObject([{ suckedMl: 20, avgFlowMlMin: 5, peakFlowMlMin: 10, endAt: at('08:03:59') }]);
  });

  test('starts with the first packet, but the next one waits for flow if the bottle goes on sending', async () => {
    expect(
      await feedsFrom(resting(100, 30), drinking(100, 90, 89), resting(90, 1680), drinking(90, 70, 120)),
    ).toMatchObject([
      { startAt: at('08:00'), endAt: at('08:01:59'), suckedMl: 10 },
      { startAt: at('08:30'), initialMl: 90, suckedMl: 20 },
    ]);
  });

  test('is on record while it goes on, and ends by the clock 3 min after its last flow', async () => {
    await phone.hear(packetsOf(drinking(120, 118, 15)));
    const [feed] = await phone.feeds();
    expect(feed).toMatchObject({ ongoing: true, suckedMl: 2, score: null });
    expect(await phone.store.read((db) => readFlow(db, feed))).toHaveLength(16);
    await phone.settle('bottle', at('08:03:14'));
    expect(await phone.feeds()).toEqual([feed]);
    await phone.settle('bottle', at('08:03:15'));
    expect(await phone.feeds()).toMatchObject([{ ongoing: false, endAt: at('08:00:15') }]);
    expect(unpackFlow((await phone.store.read((db) => findRecord(db, 'flow', feed.id))).packed)).toHaveLength(
      16,
    );
  });

  test('is ended by the next one when no timer has run', async () => {
    await phone.hear([
      ...packetsOf(drinking(120, 119, 5)),
      ...bottlePackets(at('11:00'), drinking(90, 89, 5), 7),
    ]);
    expect(await phone.feeds()).toMatchObject([{ ongoing: false }, { ongoing: true }]);
  });

  test('ends on a disconnect, and backfill that continues it joins it', async () => {
    const packets = packetsOf(drinking(120, 50, 525));
    await phone.hear(packets.slice(0, 16));
    await phone.settle('bottle', at('08:00:20'), 'disconnect');
    const [cut] = await phone.feeds();
    expect(cut).toMatchObject({ ongoing: false, suckedMl: 2 });
    phone.store.clock.now = at('09:00');
    await phone.backfill(packets.slice(16));
    expect(await phone.feeds()).toMatchObject([{ id: cut.id, suckedMl: 70, score: 92 }]);
  });

  test('in which nothing flows leaves no feed', async () => {
    await phone.hear(packetsOf(resting(120, 5)));
    expect(await phone.feeds()).toMatchObject([{ ongoing: true, initialMl: 120 }]);
    await phone.settle('bottle', at('08:01'), 'disconnect');
    expect(await phone.feeds()).toEqual([]);
  });
});

describe('the volume', () => {
  const pouring = [84, 88, 92, 96, 100, 104, 108, 112, 116, 120].flatMap((ml) => resting(ml, 1));

  test.each([
    ['a refill', [resting(150, 5), drinking(150, 120, 60)], 70],
    ['a refill of exactly 10 ml for exactly 5 s', [resting(90, 5), drinking(89, 70, 60)], 60],
    ['a slow refill', [pouring, drinking(120, 90, 60)], 70],
    ['emptying the bottle before a refill', [resting(0, 20), resting(100, 5), drinking(100, 90, 60)], 50],
    ['a rise of 9 ml', [resting(89, 30), drinking(89, 70, 60)], 50],
    ['a rise that lasts 4 s', [resting(110, 4), drinking(80, 70, 60)], 50],
    ['a tilt that reads low for 3 s', [drinking(30, 29, 2), drinking(80, 70, 60)], 50],
    ['pouring the rest away', [resting(0, 30)], 40],
    ['a last packet without a level', [[{ flowMlMin: 8 }]], 40],
  ])('after 40 ml and %s', async (_, readings, suckedMl) => {
    expect(await feedsFrom(drinking(120, 80, 200), ...readings)).toMatchObject([
      { initialMl: 120, suckedMl },
    ]);
  });

  test('is never negative', async () => {
    expect(await feedsFrom(drinking(100, 105, 90, 2))).toMatchObject([{ suckedMl: 0, score: null }]);
  });
});

describe('a deleted session', () => {
  const packets = packetsOf(drinking(120, 50, 525));
  const deleteFirst = async () => {
    const [feed] = await phone.feeds();
    return phone.store.write((tx) => deleteFeed(tx, feed));
  };

  test('stays deleted when more of it comes, before, inside or after, and the next one is kept', async () => {
    await phone.backfill([...packets.slice(100, 200), ...packets.slice(220, 300)]);
    await deleteFirst();
    for (const [first, end] of [
      [200, 220],
      [300, 526],
      [0, 100],
    ]) {
      await phone.backfill(packets.slice(first, end));
      expect(await phone.feeds()).toEqual([]);
    }
    await phone.backfill(bottlePackets(at('08:08:46'), [...resting(50, 194), ...drinking(50, 40, 60)], 527));
    expect(await phone.feeds()).toMatchObject([{ startAt: at('08:12'), suckedMl: 10 }]);
  });

  test('stays deleted on a new phone that is sent it again', async () => {
    await phone.backfill(packets);
    const { feed } = await deleteFirst();
    const tombstone = await phone.store.read((db) => findEntry(db, 'feed', feed.id));
    phone = await openNursery();
    await phone.store.write((tx) => placeEntry(tx, 'feed', tombstone));
    await phone.backfill(packets.slice(0, 120));
    await phone.backfill(packets.slice(120));
    expect(await phone.feeds()).toEqual([]);
  });

  test('comes back whole with Undo', async () => {
    await phone.backfill(packets);
    const deleted = await deleteFirst();
    await phone.store.write((tx) => restoreFeed(tx, deleted));
    expect(await phone.feeds()).toMatchObject([{ score: 92 }]);
    expect(await phone.store.read((db) => readFlow(db, deleted.feed))).toHaveLength(526);
  });
});

test('packing keeps every reading, missing ones too', () => {
  const points = [
    { ts: 4102444800, remainingMl: 1000, flowMlMin: null, tempC: 0 },
    { ts: 4102444801, remainingMl: null, flowMlMin: 6.15, tempC: 37.1 },
    { ts: 4102444950, remainingMl: 0.07, flowMlMin: 0, tempC: null },
  ];
  expect(unpackFlow(packFlow(points))).toEqual(points);
  expect(unpackFlow(packFlow([]))).toEqual([]);
});
