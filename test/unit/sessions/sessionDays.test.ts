import { sum } from 'd3-array';
import fc from 'fast-check';
import { daySpan, dayStart, MINUTE } from '@/lib/days';
import { frameOf, keyFigure, minutesOf, overlapOf, valuesOf } from '@/lib/figures';
import { feeds, sleeps } from '@/lib/records';
import { readFeedingFigures, readSleepFigures } from '@/services/figures';
import { readFeedDays, readSleepDays } from '@/services/sessionDays';
import { readFeedScores, readSleepScores } from '@/services/scoreTrends';
import { playRecording } from '../../../dev/recording';
import { demoBaby } from '../../../dev/demoBaby';
import { openTestStore } from '../../support/store';

const baby = { id: 'mira', birthDate: '2026-03-20' };
const now = dayStart('2030-01-01');

/** A feed and a sleep for each [minutes of pause, minutes long], one after another. */
async function storeWith(steps) {
  const store = await openTestStore({ now });
  let endAt = dayStart(baby.birthDate);
  const sessions = steps.map(([pause, minutes], index) => {
    const startAt = endAt + pause * MINUTE;
    endAt = startAt + minutes * MINUTE;
    const envelope = { id: `s${index}`, babyId: baby.id, ownerId: 'anna', updatedAt: 0 };
    const stages = { awakeMin: 0, lightMin: minutes, deepMin: 0, remMin: 0 };
    return {
      ...envelope,
      ...stages,
      startAt,
      endAt,
      ongoing: false,
      source: 'bottle',
      suckedMl: minutes,
      score: 50,
    };
  });
  while (sessions.length > 0) {
    const batch = sessions.splice(0, 500);
    for (const table of [feeds, sleeps]) await store.write(({ db }) => db.insert(table).values(batch));
  }
  return store;
}

const page = (store, read, until = '2029-12-31') => store.read((db) => read(db, { baby, until, now }));

async function allDays(store, read, until) {
  const { days, next } = await page(store, read, until);
  return next ? [...days, ...(await allDays(store, read, next))] : days;
}

test('pages give each day once, newest first, and its rows add up to its totals', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(0, 60, 180, 3000), fc.constantFrom(30, 60, 600, 1800)), {
        maxLength: 70,
        size: 'max',
      }),
      async (steps) => {
        const store = await storeWith(steps);
        const [feedDays, sleepDays] = [
          await allDays(store, readFeedDays),
          await allDays(store, readSleepDays),
        ];
        for (const dates of [feedDays, sleepDays].map((days) => days.map(({ totals }) => totals.date)))
          expect(dates).toEqual([...new Set(dates)].sort().reverse());

        expect(feedDays.flatMap((day) => day.sessions.map(({ id }) => id))).toEqual(
          steps.map((_, index) => `s${index}`).reverse(),
        );
        for (const { totals, sessions } of feedDays)
          expect(sum(sessions, (feed) => feed.suckedMl)).toBe(totals.bottleMl);

        expect(sum(sleepDays, ({ totals }) => totals.minutes)).toBe(sum(steps, ([, minutes]) => minutes));
        for (const { totals, sessions } of sleepDays)
          expect(sum(sessions, (sleep) => minutesOf(overlapOf(sleep, daySpan(totals.date))))).toBe(
            totals.minutes,
          );
      },
    ),
    { seed: 7, numRuns: 25 },
  ));

test('the first page is no longer with a year stored than with a week', async () => {
  for (const days of [7, 365]) {
    const store = await storeWith(Array(days * 8).fill([120, 60]));
    for (const read of [readFeedDays, readSleepDays])
      expect((await page(store, read)).days.length).toBeLessThanOrEqual(4);
  }
});

test.each([
  ['Feeding', [readFeedScores, readFeedingFigures], ({ bottle }) => bottle?.score],
  ['Sleep', [readSleepScores, readSleepFigures], ({ score }) => score],
])("the %s tab's scores and part days are the report's", async (_, readers, scoreOf) => {
  const store = await openTestStore();
  const { now } = store.clock;
  const { baby, range } = await playRecording(
    store,
    demoBaby(now, { days: 12, bottlePacketsFrom: Infinity }),
  );
  const [screen, report] = await Promise.all(
    readers.map(async (read) => {
      const trend = await store.read((db) => read(db, baby.id, frameOf(baby, range, now)));
      return [keyFigure(trend, scoreOf), ...valuesOf(trend, scoreOf)];
    }),
  );
  expect(screen).toEqual(report);
  expect(screen.filter(({ part, value }) => part && value > 0).length).toBeGreaterThan(0);
});
