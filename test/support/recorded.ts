import { phoneTimeZone } from '@/lib/days';
import { playRecording } from '../../dev/recording';
import { appFigures } from './plainFigures';
import { openTestStore } from './store';

// Times without an offset, such as '2026-06-10T08:00', are on the phone's clock.
const later = (time, minutes) => new Date(Date.parse(time) + minutes * 60_000).toISOString();

export const babyLine = (baby = {}) => ({
  type: 'baby',
  name: 'Mira',
  sex: 'female',
  birthDate: '2025-12-01',
  timeZone: phoneTimeZone(),
  ...baby,
});

export const breastfeed = (startAt, minutes = 15) => ({
  type: 'feed',
  source: 'breast',
  startAt,
  endAt: later(startAt, minutes),
});

export const bottleFeed = (startAt, suckedMl, { minutes, ...more } = {}) => ({
  ...breastfeed(startAt, minutes),
  source: 'bottle',
  suckedMl,
  ...more,
});

export function sleep(startAt, endAt, stages = {}) {
  const lightMin = (Date.parse(endAt) - Date.parse(startAt)) / 60_000;
  return { type: 'sleep', startAt, endAt, awakeMin: 0, lightMin, deepMin: 0, remMin: 0, ...stages };
}

/** One body packet a minute from `startAt`, each with the fields given. */
export const everyMinute = (startAt, readings) =>
  readings.map((reading, index) => {
    const ts = Date.parse(startAt) / 1000 + index * 60;
    return { type: 'body', seq: ts / 60, ts, ...reading };
  });

/** A store that has played a recording, and all four sections' figures for any range of it. */
export async function recorded(lines, { now = '2027-01-01T12:00', ...options } = {}) {
  const store = await openTestStore({ now: Date.parse(now) });
  const played = await playRecording(store, lines, options);
  const figures = (from = played.range.from, to = played.range.to, earlierGrowth = false) =>
    store.read((db) => appFigures(db, played.baby, { from, to }, store.clock.now, earlierGrowth));
  return { ...played, store, figures };
}

export const recordedBaby = (lines, { now, ...baby } = {}) => recorded([babyLine(baby), ...lines], { now });
