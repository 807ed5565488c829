import { group, sum } from 'd3-array';
import { addDays, eachDayOfInterval, parseISO, startOfDay } from 'date-fns';

export const groupByDay = (rows, timeOf) => group(rows, (row) => startOfDay(timeOf(row)).getTime());

export const eachDay = ({ from, to }) =>
  eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map((date) => ({
    start: date.getTime(),
    end: startOfDay(addDays(date, 1)).getTime(),
  }));

export function weightedMean(rows, valueOf, weightOf = () => 1) {
  const known = rows.filter((row) => valueOf(row) !== null);
  return known.length > 0 ? sum(known, (row) => valueOf(row) * weightOf(row)) / sum(known, weightOf) : null;
}

/** The whole range, its halves, each chart point and each table row, of a frame or of a trend. */
export const periodsOf = ({ whole, halves, series, table }) => [
  whole,
  ...(halves ?? []),
  ...series,
  ...table,
];

/** Takes the days that have data, each with its `start` and whether it is `partial`. */
export function byPeriod(frame, days, statsOf) {
  const partDaysCount = days.filter((day) => day.partial).length > days.length / 2;
  return periodsOf(frame).map(({ startAt, endAt }) => {
    const all = days.filter((day) => day.start >= startAt && day.start < endAt);
    const counted = all.filter((day) => partDaysCount || !day.partial);
    const stats = all.length > 0 ? statsOf(all, counted.length > 0 ? counted : all) : null;
    return { daysWithData: all.length, daysCounted: counted.length, stats };
  });
}

/** Of the minutes of the lived range in which one of these instants falls. */
export function plainCoverage({ lived }, instants) {
  const gaps = [];
  let [covered, reached] = [0, lived.startAt];
  for (const minute of [...new Set(instants.map((instant) => instant - (instant % 60_000))), lived.endAt]) {
    if (minute < lived.startAt || minute > lived.endAt) continue;
    if (minute - reached > 5 * 60_000) gaps.push({ startAt: reached, endAt: minute });
    reached = Math.min(minute + 60_000, lived.endAt);
    covered += reached - minute;
  }
  return { minutes: covered / 60_000, gaps };
}
