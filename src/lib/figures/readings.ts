import { sideOf, type Limit } from '../alerts';
import { HOUR, type Span } from '../days';
import { VITAL_SCALE, type Vital } from '../samples';
import { addTallies, TALLY_SIZE, tallyAt, type ReadingSummary, type Tallies } from '../summaries';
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

function statsOf(vital: Vital, tallies: Tallies, period?: number): VitalStats | null {
  const scale = VITAL_SCALE[vital];
  const tally = tallyAt(tallies, period);
  return (
    tally && {
      readings: tally.count,
      mean: tally.sum / tally.count / scale,
      min: tally.min / scale,
      max: tally.max / scale,
    }
  );
}

export function vitalTrend(frame: Frame, vital: Vital, summaries: ReadingDays): Trend<VitalStats> {
  const days = frame.days.map((day, index) => {
    const tally = summaries[index]?.day;
    return tally ? { partial: isUnfinished(frame, day), tally } : null;
  });
  return trendOf(frame, days, (all) => {
    const total: Tallies = [];
    for (const { tally } of all) addTallies(total, tally);
    return statsOf(vital, total)!;
  });
}

/** Each hour of the range that has begun. */
export function vitalHours(frame: Frame, vital: Vital, summaries: ReadingDays) {
  const hours: (Span & { stats: VitalStats | null })[] = [];
  frame.days.forEach((day, index) => {
    for (let startAt = day.startAt; startAt < day.endAt && startAt <= frame.now; startAt += HOUR) {
      const stats = statsOf(vital, summaries[index]?.hours ?? [], (startAt - day.startAt) / HOUR);
      hours.push({ startAt, endAt: Math.min(startAt + HOUR, day.endAt), stats });
    }
  });
  return hours;
}

/** When the clocks change, the hours since the day began are not those on the clock. */
function onTheClock({ startAt, endAt }: Span, hours: Tallies): Tallies {
  if (endAt - startAt === CLOCK_HOURS * HOUR) return hours;
  const moved: Tallies = [];
  for (let elapsed = 0; elapsed * TALLY_SIZE < hours.length; elapsed += 1) {
    const tally = hours.slice(elapsed * TALLY_SIZE, (elapsed + 1) * TALLY_SIZE);
    addTallies(moved, tally, new Date(startAt + elapsed * HOUR).getHours());
  }
  return moved;
}

/** All the range's readings by the hour on the clock. */
export function typicalDay(frame: Frame, vital: Vital, summaries: ReadingDays): (VitalStats | null)[] {
  const totals: Tallies = [];
  frame.days.forEach((day, index) => addTallies(totals, onTheClock(day, summaries[index]?.hours ?? [])));
  return Array.from({ length: CLOCK_HOURS }, (_, hour) => statsOf(vital, totals, hour));
}

/** The readings on each side of the limits, by the rule that raises alerts. */
export function limitShares(vital: Vital, summaries: ReadingDays, limit: Limit): LimitShares | null {
  const sideAt = (stored: number) => sideOf(stored / VITAL_SCALE[vital], limit);
  const counts = { all: 0, low: 0, high: 0 };
  for (const summary of summaries) {
    if (!summary) continue;
    const { count: readings, min, max } = tallyAt(summary.day)!;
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
