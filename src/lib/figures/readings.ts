import { sideOf, type Limit } from '../alerts';
import { HOUR, type Span } from '../days';
import { VITAL_SCALE, type Vital } from '../samples';
import { addTally, type ReadingSummary, type Tally } from '../summaries';
import { isUnfinished, trendOf } from './trend';
import type { Extremes, Frame, Trend } from './types';

/** One vital's summary for each of a frame's days. */
export type ReadingDays = (ReadingSummary | null | undefined)[];

export interface VitalStats extends Extremes {
  readings: number;
  /** Over every reading, part days included: it rests on `daysWithData`. */
  mean: number;
}

export interface LimitShares {
  below: number;
  inside: number;
  above: number;
}

const CLOCK_HOURS = 24;

function statsOf(vital: Vital, tally: Tally): VitalStats {
  const scale = VITAL_SCALE[vital];
  return {
    readings: tally[0],
    mean: tally[1] / tally[0] / scale,
    min: tally[2] / scale,
    max: tally[3] / scale,
  };
}

export function vitalTrend(frame: Frame, vital: Vital, summaries: ReadingDays): Trend<VitalStats> {
  const days = frame.days.map((day, index) => {
    const tally = summaries[index]?.day;
    return tally ? { partial: isUnfinished(frame, day), tally } : null;
  });
  return trendOf(frame, days, (all) =>
    statsOf(
      vital,
      all.reduce((total: Tally | null, { tally }) => addTally(total, tally), null)!,
    ),
  );
}

/** Each hour of the range that has begun. */
export function vitalHours(frame: Frame, vital: Vital, summaries: ReadingDays) {
  const hours: (Span & { stats: VitalStats | null })[] = [];
  frame.days.forEach((day, index) => {
    for (let startAt = day.startAt; startAt < day.endAt && startAt <= frame.now; startAt += HOUR) {
      const tally = summaries[index]?.hours[(startAt - day.startAt) / HOUR];
      hours.push({
        startAt,
        endAt: Math.min(startAt + HOUR, day.endAt),
        stats: tally ? statsOf(vital, tally) : null,
      });
    }
  });
  return hours;
}

/** All the range's readings by the hour on the clock. */
export function typicalDay(frame: Frame, vital: Vital, summaries: ReadingDays): (VitalStats | null)[] {
  const totals = Array.from({ length: CLOCK_HOURS }, (): Tally | null => null);
  frame.days.forEach(({ startAt, endAt }, index) => {
    const hours = summaries[index]?.hours ?? [];
    const clocksChange = endAt - startAt !== CLOCK_HOURS * HOUR;
    for (let elapsed = 0; elapsed < hours.length; elapsed += 1) {
      const tally = hours[elapsed];
      const hour = clocksChange ? new Date(startAt + elapsed * HOUR).getHours() : elapsed;
      if (tally) totals[hour] = addTally(totals[hour], tally);
    }
  });
  return totals.map((tally) => tally && statsOf(vital, tally));
}

/** The readings on each side of the limits, by the rule that raises alerts. */
export function limitShares(vital: Vital, summaries: ReadingDays, limit: Limit): LimitShares | null {
  const sideAt = (stored: number) => sideOf(stored / VITAL_SCALE[vital], limit);
  const counts = { all: 0, low: 0, high: 0 };
  for (const summary of summaries) {
    if (!summary) continue;
    const [readings, , min, max] = summary.day;
    counts.all += readings;
    if (!sideAt(min) && !sideAt(max)) continue;
    summary.histogram.forEach((count, index) => {
      const side = sideAt(min + index);
      if (side) counts[side] += count;
    });
  }
  const { all, low, high } = counts;
  return all > 0 ? { below: low / all, inside: (all - low - high) / all, above: high / all } : null;
}
