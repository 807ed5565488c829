import { max, mean, min, range, sum } from 'd3-array';
import { STAGES } from '@/lib/samples';
import { byPeriod, eachDay, groupByDay, plainCoverage, weightedMean } from './periods';

const lengthOf = ({ startAt, endAt }) => (endAt - startAt) / 60_000;
const extremes = (days, valueOf) => ({ min: min(days, valueOf), max: max(days, valueOf) });

export function plainFeeding(frame, feeds) {
  const begun = groupByDay(feeds, (feed) => feed.startAt);
  const days = eachDay(frame.whole)
    .filter(({ start }) => begun.has(start))
    .map(({ start, end }) => ({
      start,
      partial: end > frame.now,
      bottles: begun.get(start).filter((feed) => feed.source === 'bottle'),
      breastfeeds: begun.get(start).filter((feed) => feed.source === 'breast'),
    }));
  const mlOf = (day) => sum(day.bottles, (feed) => feed.suckedMl);
  const breastMinOf = (day) => sum(day.breastfeeds, lengthOf);
  const secondsOf = (feed) => Math.max(1, lengthOf(feed) * 60);

  return byPeriod(frame, days, (all, averaged) => {
    const bottles = all.flatMap((day) => day.bottles);
    const breastfeeds = all.flatMap((day) => day.breastfeeds);
    const finished = bottles.filter((feed) => !feed.ongoing);
    const bottle = {
      mlPerDay: mean(averaged, mlOf),
      feedsPerDay: mean(averaged, (day) => day.bottles.length),
      dayMl: extremes(all, mlOf),
      mlPerFeed: weightedMean(finished, (feed) => feed.suckedMl),
      minutesPerFeed: weightedMean(finished, (feed) => lengthOf(feed) || null),
      flowMlMin: weightedMean(finished, (feed) => feed.avgFlowMlMin, secondsOf),
      liquidTempC: weightedMean(finished, (feed) => feed.liquidTempC, secondsOf),
      score: weightedMean(finished, (feed) => feed.score),
      days: all.filter((day) => day.bottles.length > 0).length,
    };
    const breast = {
      minutesPerDay: mean(averaged, breastMinOf),
      feedsPerDay: mean(averaged, (day) => day.breastfeeds.length),
      dayMinutes: extremes(all, breastMinOf),
      minutesPerFeed: weightedMean(breastfeeds, (feed) => lengthOf(feed) || null),
    };
    return {
      totals: {
        feeds: bottles.length + breastfeeds.length,
        bottleFeeds: bottles.length,
        breastfeeds: breastfeeds.length,
        bottleMl: sum(all, mlOf),
        breastMin: sum(all, breastMinOf),
      },
      feedsPerDay: bottle.feedsPerDay + breast.feedsPerDay,
      bottle: bottles.length > 0 ? bottle : null,
      breast: breastfeeds.length > 0 ? breast : null,
    };
  });
}

function partOn({ start, end }, sleep) {
  const part = { startAt: Math.max(start, sleep.startAt), endAt: Math.min(end, sleep.endAt) };
  const [first, until] = [part.startAt, part.endAt].map((instant) =>
    Math.round((instant - sleep.startAt) / 60_000),
  );
  const minutesIn = (stage) =>
    sleep.stages === null
      ? (sleep[`${stage}Min`] * lengthOf(part)) / lengthOf(sleep)
      : sleep.stages.slice(first, until).split(stage[0]).length - 1;
  return { ...part, ...Object.fromEntries(STAGES.map((stage) => [stage, minutesIn(stage)])) };
}

export function plainSleep(frame, sleeps, samplesByDay) {
  const begunByDay = groupByDay(sleeps, (sleep) => sleep.startAt);
  const endedByDay = groupByDay(sleeps, (sleep) => sleep.endAt - 1);
  const days = eachDay(frame.whole).flatMap((day) => {
    const begun = begunByDay.get(day.start) ?? [];
    const parts = [...new Set([...(endedByDay.get(day.start) ?? []), ...begun])].map((sleep) =>
      partOn(day, sleep),
    );
    if (parts.length === 0) return [];
    const staged = (samplesByDay.get(day.start) ?? [])
      .filter((sample) => sample.stage !== null)
      .map((sample) => sample.ts * 1000);
    const { minutes: tracked } = plainCoverage(
      frame,
      staged.concat(...parts.map((part) => range(part.startAt, part.endAt, 60_000))),
    );
    const partial = day.end > frame.now || tracked < (0.8 * (day.end - day.start)) / 60_000;
    const inRange = (sleep) => lengthOf({ ...sleep, endAt: Math.min(sleep.endAt, frame.whole.endAt) });
    return [{ ...day, partial, begun, parts, longest: max(begun, inRange) }];
  });
  const minutesOf = (day) => sum(day.parts, lengthOf);

  return byPeriod(frame, days, (all, averaged) => {
    const begun = all.flatMap((day) => day.begun);
    const perDay = (stage) => mean(averaged, (day) => sum(day.parts, (part) => part[stage]));
    return {
      totals: { minutes: sum(all, minutesOf), sessions: begun.length },
      minutesPerDay: mean(averaged, minutesOf),
      stagesPerDay: Object.fromEntries(STAGES.map((stage) => [stage, perDay(stage)])),
      sessionsPerDay: mean(averaged, (day) => day.begun.length),
      dayMinutes: extremes(all, minutesOf),
      longestPerDay: mean(averaged, (day) => day.longest) ?? null,
      longest: max(all, (day) =>
        max([day.longest, day.start === frame.whole.startAt ? max(day.parts, lengthOf) : 0]),
      ),
      score: mean(begun, (sleep) => sleep.score) ?? null,
    };
  });
}
