import { dayOf } from '../days';
import type { DaySpan, Extremes, Frame, Period, PeriodFigures, Trend } from './types';

/** Today is a part day for every figure. */
export const isUnfinished = (frame: Frame, day: DaySpan): boolean => day.endAt > frame.now;

/**
 * Works out the same statistics for each of a frame's periods. `days` has an entry for each of its days,
 * null where there is no data. `statsOf` gets all of a period's days with data, for totals, means and
 * extremes, and those to take per-day averages over.
 */
export function trendOf<Entry extends { partial: boolean }, Stats>(
  frame: Frame,
  days: (Entry | null)[],
  statsOf: (all: Entry[], averaged: Entry[]) => Stats,
): Trend<Stats> {
  const partDays = frame.days.filter((_, index) => days[index]?.partial).map(({ day }) => day);
  const partDaysCounted = partDays.length * 2 > days.filter(Boolean).length;

  function figuresOf({ from, to, startAt, endAt, offset, days: length }: Period): PeriodFigures<Stats> {
    const all: Entry[] = [];
    const full: Entry[] = [];
    for (let index = offset; index < offset + length; index += 1) {
      const day = days[index];
      if (day) all.push(day);
      if (day && !day.partial) full.push(day);
    }
    const counted = partDaysCounted ? all : full;
    return {
      from,
      to,
      startAt,
      endAt,
      offset,
      days: length,
      daysWithData: all.length,
      daysCounted: counted.length,
      partial: all.length > 0 && full.length === 0,
      // A period with nothing but part days is still drawn, from what they hold.
      stats: all.length > 0 ? statsOf(all, counted.length > 0 ? counted : all) : null,
    };
  }

  return {
    whole: figuresOf(frame.whole),
    halves: frame.halves && [figuresOf(frame.halves[0]), figuresOf(frame.halves[1])],
    series: frame.series.map(figuresOf),
    table: frame.table.map(figuresOf),
    today: dayOf(frame.now),
    partDays,
    partDaysCounted,
  };
}

export function totalOf<Key extends string>(rows: Record<Key, number>[], key: Key): number {
  let total = 0;
  for (let index = 0; index < rows.length; index += 1) total += rows[index]![key];
  return total;
}

/** One total over another, as a mean weighted by readings is. Null where there is nothing to divide by. */
export function ratioOf<Key extends string>(
  rows: Record<Key, number>[],
  total: Key,
  over: Key,
): number | null {
  const divisor = totalOf(rows, over);
  return divisor > 0 ? totalOf(rows, total) / divisor : null;
}

export function extremesOf<Key extends string>(rows: Record<Key, number>[], key: Key): Extremes {
  const values = rows.map((row) => row[key]);
  return { min: Math.min(...values), max: Math.max(...values) };
}

type Picker<Stats> = (stats: Stats) => number | null | undefined;

const valueOf = <Stats>({ stats }: { stats: Stats | null }, pick: Picker<Stats>) =>
  stats === null ? null : (pick(stats) ?? null);

/** A trend's periods for a chart. Where most days are part days they all count, so only today is marked. */
export const chartPeriods = <Stats>({ series, partDaysCounted, today }: Trend<Stats>) =>
  series.map(({ from, to, partial, stats }) => ({
    from,
    to,
    stats,
    part: partial && (!partDaysCounted || to >= today),
  }));

/** One figure through a trend's periods, as the charts take it. */
export const valuesOf = <Stats>(trend: Trend<Stats>, pick: Picker<Stats>) =>
  chartPeriods(trend).map((period) => ({
    from: period.from,
    to: period.to,
    value: valueOf(period, pick),
    part: period.part,
  }));

/** One figure for the whole range and for each half. A half with no day that counts has none. */
export function keyFigure<Stats>({ whole, halves }: Trend<Stats>, pick: Picker<Stats>) {
  const ofHalf = (half?: PeriodFigures<Stats>) => (half?.daysCounted ? valueOf(half, pick) : null);
  return { value: valueOf(whole, pick), first: ofHalf(halves?.[0]), second: ofHalf(halves?.[1]) };
}
