import { MINUTE, SECOND, type Day } from '../days';
import type { Feed } from '../records';
import { begunOn, minutesOf } from './frame';
import { extremesOf, isUnfinished, ratioOf, totalOf, trendOf } from './trend';
import type { Extremes, Frame, Trend } from './types';

/** What the figures need of a feed. */
export type FeedRow = Pick<
  Feed,
  'startAt' | 'endAt' | 'ongoing' | 'source' | 'suckedMl' | 'avgFlowMlMin' | 'liquidTempC' | 'score'
>;

export interface FeedingTotals {
  feeds: number;
  bottleFeeds: number;
  breastfeeds: number;
  bottleMl: number;
  breastMin: number;
}

export interface BottleStats {
  mlPerDay: number;
  feedsPerDay: number;
  /** The smallest and largest day's volume, so that a week or month hides neither. */
  dayMl: Extremes;
  /** The rest are means over feeds, null where no feed has the value. */
  mlPerFeed: number | null;
  minutesPerFeed: number | null;
  flowMlMin: number | null;
  liquidTempC: number | null;
  score: number | null;
  /** The days that those means rest on. */
  days: number;
}

export interface BreastStats {
  minutesPerDay: number;
  feedsPerDay: number;
  dayMinutes: Extremes;
  minutesPerFeed: number | null;
}

export interface FeedingStats {
  totals: FeedingTotals;
  feedsPerDay: number;
  /** Null for a period without a feed of that kind. */
  bottle: BottleStats | null;
  breast: BreastStats | null;
}

export interface FeedingDay extends FeedingTotals {
  date: Day;
  partial: boolean;
}

export interface FeedingFigures extends Trend<FeedingStats> {
  /** The days that have data, oldest first. */
  byDay: FeedingDay[];
  /** The feeds begun on the diary's days. */
  diary: (FeedRow & { at: number; minutes: number })[];
}

/** A day's totals, with the sum and the divisor of each mean. */
function sumDay(date: Day, partial: boolean, feeds: FeedRow[]) {
  const day = {
    date,
    partial,
    feeds: feeds.length,
    bottleFeeds: 0,
    breastfeeds: 0,
    bottleMl: 0,
    breastMin: 0,
    timedBreastfeeds: 0,
    finishedMl: 0,
    finishedBottles: 0,
    bottleMin: 0,
    timedBottles: 0,
    flow: 0,
    flowReadings: 0,
    temperature: 0,
    temperatureReadings: 0,
    score: 0,
    scored: 0,
  };
  for (const feed of feeds) {
    const length = feed.endAt - feed.startAt;
    // A feed that was logged without an end has no length to average.
    const timed = length > 0 ? 1 : 0;
    if (feed.source === 'breast') {
      day.breastfeeds += 1;
      day.breastMin += length / MINUTE;
      day.timedBreastfeeds += timed;
      continue;
    }
    day.bottleFeeds += 1;
    day.bottleMl += feed.suckedMl ?? 0;
    if (feed.ongoing) continue;
    // The bottle takes one reading a second.
    const readings = Math.max(1, length / SECOND);
    day.bottleMin += length / MINUTE;
    day.timedBottles += timed;
    if (feed.suckedMl !== null) {
      day.finishedMl += feed.suckedMl;
      day.finishedBottles += 1;
    }
    if (feed.avgFlowMlMin !== null) {
      day.flow += feed.avgFlowMlMin * readings;
      day.flowReadings += readings;
    }
    if (feed.liquidTempC !== null) {
      day.temperature += feed.liquidTempC * readings;
      day.temperatureReadings += readings;
    }
    if (feed.score !== null) {
      day.score += feed.score;
      day.scored += 1;
    }
  }
  return day;
}

type DaySums = ReturnType<typeof sumDay>;

function statsOf(all: DaySums[], averaged: DaySums[]): FeedingStats {
  const totals = {
    feeds: totalOf(all, 'feeds'),
    bottleFeeds: totalOf(all, 'bottleFeeds'),
    breastfeeds: totalOf(all, 'breastfeeds'),
    bottleMl: totalOf(all, 'bottleMl'),
    breastMin: totalOf(all, 'breastMin'),
  };
  const perDay = (key: keyof FeedingTotals) =>
    (averaged.length === all.length ? totals[key] : totalOf(averaged, key)) / averaged.length;
  const bottle = (): BottleStats => ({
    mlPerDay: perDay('bottleMl'),
    feedsPerDay: perDay('bottleFeeds'),
    dayMl: extremesOf(all, 'bottleMl'),
    mlPerFeed: ratioOf(all, 'finishedMl', 'finishedBottles'),
    minutesPerFeed: ratioOf(all, 'bottleMin', 'timedBottles'),
    flowMlMin: ratioOf(all, 'flow', 'flowReadings'),
    liquidTempC: ratioOf(all, 'temperature', 'temperatureReadings'),
    score: ratioOf(all, 'score', 'scored'),
    days: all.filter((day) => day.bottleFeeds > 0).length,
  });
  const breast = (): BreastStats => ({
    minutesPerDay: perDay('breastMin'),
    feedsPerDay: perDay('breastfeeds'),
    dayMinutes: extremesOf(all, 'breastMin'),
    minutesPerFeed: ratioOf(all, 'breastMin', 'timedBreastfeeds'),
  });
  return {
    totals,
    feedsPerDay: perDay('feeds'),
    bottle: totals.bottleFeeds > 0 ? bottle() : null,
    breast: totals.breastfeeds > 0 ? breast() : null,
  };
}

const withoutSums = ({
  date,
  partial,
  feeds,
  bottleFeeds,
  breastfeeds,
  bottleMl,
  breastMin,
}: DaySums): FeedingDay => ({ date, partial, feeds, bottleFeeds, breastfeeds, bottleMl, breastMin });

/** Takes feeds in order of their start. A feed belongs to the day on which it starts. */
export function feedingFigures(frame: Frame, feeds: FeedRow[]): FeedingFigures {
  const begun = begunOn(frame.days, feeds);
  const days = frame.days.map((day, index) =>
    begun[index]!.length > 0 ? sumDay(day.day, isUnfinished(frame, day), begun[index]!) : null,
  );
  return {
    ...trendOf(frame, days, statsOf),
    byDay: days.filter((day) => day !== null).map(withoutSums),
    diary: begun
      .slice(-frame.diary.length)
      .flat()
      .map((feed) => ({ ...feed, at: feed.startAt, minutes: minutesOf(feed) })),
  };
}
