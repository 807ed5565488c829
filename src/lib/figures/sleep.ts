import type { Day, Span } from '../days';
import type { Stage } from '../samples';
import type { StageSummary } from '../summaries';
import { coverageOf, isFullDay, spansOfRuns } from './coverage';
import { minutesOf, overlapOf, reachingInto, spanOfDays } from './frame';
import { latestNight, type Night } from './night';
import { cutSleep, dayParts, stageTotals, type SleepRow } from './sleepParts';
import { extremesOf, isUnfinished, ratioOf, totalOf, trendOf } from './trend';
import type { Coverage, DaySpan, Extremes, Frame, Trend } from './types';

export interface SleepStats {
  /** Minutes inside sessions, and sessions begun. */
  totals: { minutes: number; sessions: number };
  minutesPerDay: number;
  stagesPerDay: Record<Stage, number>;
  sessionsPerDay: number;
  /** The least and the most sleep in a day. */
  dayMinutes: Extremes;
  /** The average of each day's longest session, in minutes. */
  longestPerDay: number | null;
  /** The longest session of all. Here and above, only its part inside the range counts. */
  longest: number;
  /** The mean over sessions. */
  score: number | null;
}

export interface SleepDay {
  date: Day;
  partial: boolean;
  minutes: number;
  sessions: number;
}

export interface SleepFigures extends Trend<SleepStats> {
  /** The sessions that reach into the range, also one begun the evening before. */
  sessions: number;
  /** The days that have data, oldest first. */
  byDay: SleepDay[];
  /** Of the minutes that have a sleep stage. */
  coverage: Coverage;
  latestNight: Night | null;
  /** The sessions of the diary's days, cut to the range. They may cross midnight. */
  diary: SleepRow[];
}

/** A session's minutes are split at midnight. Its count, length and score go to the day on which it began. */
function sumDay(day: DaySpan, partial: boolean, sleeps: SleepRow[], parts: SleepRow[], range: Span) {
  const sum = {
    date: day.day,
    partial,
    minutes: 0,
    awakeMin: 0,
    lightMin: 0,
    deepMin: 0,
    remMin: 0,
    sessions: 0,
    longest: 0,
    longestBegun: 0,
    score: 0,
  };
  for (const part of parts) {
    sum.minutes += minutesOf(part);
    sum.awakeMin += part.awakeMin;
    sum.lightMin += part.lightMin;
    sum.deepMin += part.deepMin;
    sum.remMin += part.remMin;
  }
  for (const sleep of sleeps) {
    const inRange =
      sleep.startAt < range.startAt || sleep.endAt > range.endAt ? overlapOf(sleep, range) : sleep;
    if (inRange.startAt < day.startAt) continue;
    const length = minutesOf(inRange);
    sum.longest = Math.max(sum.longest, length);
    if (sleep.startAt < day.startAt) continue;
    sum.sessions += 1;
    sum.score += sleep.score;
    sum.longestBegun = Math.max(sum.longestBegun, length);
  }
  return sum;
}

type DaySums = ReturnType<typeof sumDay>;

/** A session was tracked even if this phone does not hold its samples. */
function trackedOn(day: DaySpan, sleeps: SleepRow[], summary?: StageSummary | null) {
  const staged = spansOfRuns(day, summary?.staged);
  const allDay = staged[0]?.startAt === day.startAt && staged[0].endAt === day.endAt;
  return allDay ? staged : staged.concat(sleeps).sort((a, b) => a.startAt - b.startAt);
}

function statsOf(all: DaySums[], averaged: DaySums[]): SleepStats {
  const totals = { minutes: totalOf(all, 'minutes'), sessions: totalOf(all, 'sessions') };
  const withStarts = averaged.filter((day) => day.sessions > 0);
  return {
    totals,
    minutesPerDay: totalOf(averaged, 'minutes') / averaged.length,
    stagesPerDay: stageTotals(averaged, averaged.length),
    sessionsPerDay: totalOf(averaged, 'sessions') / averaged.length,
    dayMinutes: extremesOf(all, 'minutes'),
    longestPerDay: withStarts.length > 0 ? totalOf(withStarts, 'longestBegun') / withStarts.length : null,
    longest: extremesOf(all, 'longest').max,
    score: ratioOf(all, 'score', 'sessions'),
  };
}

/** Takes the sessions that reach into the range, in order of their start, and each day's staged minutes. */
export function sleepFigures(
  frame: Frame,
  sleeps: SleepRow[],
  summaries: (StageSummary | null)[],
): SleepFigures {
  const slept = reachingInto(frame.days, sleeps);
  const parts = dayParts(frame.days, sleeps);
  const coverage = coverageOf(
    frame,
    frame.days.map((day, index) => trackedOn(day, slept[index]!, summaries[index])),
  );
  const days = frame.days.map((day, index) => {
    const partial = isUnfinished(frame, day) || !isFullDay(day, coverage.dayMinutes[index]!);
    return slept[index]!.length > 0 ? sumDay(day, partial, slept[index]!, parts[index]!, frame.whole) : null;
  });
  const diaryStart = spanOfDays(frame.diary).startAt;
  return {
    ...trendOf(frame, days, statsOf),
    sessions: sleeps.length,
    byDay: days
      .filter((day) => day !== null)
      .map(({ date, partial, minutes, sessions }) => ({ date, partial, minutes, sessions })),
    coverage,
    latestNight: latestNight(frame, slept),
    diary: sleeps.filter((sleep) => sleep.endAt > diaryStart).map((sleep) => cutSleep(sleep, frame.whole)),
  };
}
