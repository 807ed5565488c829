import { range, sum } from 'd3-array';
import { sideOf, type Limit } from '../alerts';
import { HOUR, type Span } from '../days';
import { VITAL_SCALE, VITALS, type Vital } from '../samples';
import { sumTallies, TALLY_SIZE, type ReadingSummary, type Tallies, type VitalSummary } from '../summaries';
import { CLOCK_HOURS } from './pooled';
import { isUnfinished, trendOf } from './trend';
import type { Extremes, Frame, Trend } from './types';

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

function statsOf(vital: Vital, tallies: Tallies[], place: number): VitalStats | null {
  const scale = VITAL_SCALE[vital];
  const tally = sumTallies(tallies, place);
  return (
    tally && {
      readings: tally.count,
      mean: tally.sum / tally.count / scale,
      min: tally.min / scale,
      max: tally.max / scale,
    }
  );
}

export function vitalTrend(
  frame: Frame,
  vital: Vital,
  summaries: (Pick<VitalSummary, 'totals'> | null)[],
): Trend<VitalStats> {
  const place = VITALS.indexOf(vital);
  const days = frame.days.map((day, index) => {
    const totals = summaries[index]?.totals;
    return totals?.[place * TALLY_SIZE] ? { partial: isUnfinished(frame, day), totals } : null;
  });
  return trendOf(frame, days, (all) => {
    const totals = all.map((day) => day.totals);
    return statsOf(vital, totals, place)!;
  });
}

/** Each hour of the range that has begun. */
export function vitalHours(frame: Frame, vital: Vital, summaries: (ReadingSummary | null | undefined)[]) {
  const hours: (Span & { stats: VitalStats | null })[] = [];
  frame.days.forEach((day, index) => {
    for (let startAt = day.startAt; startAt < day.endAt && startAt <= frame.now; startAt += HOUR) {
      const stats = statsOf(vital, [summaries[index]?.hours ?? []], (startAt - day.startAt) / HOUR);
      hours.push({ startAt, endAt: Math.min(startAt + HOUR, day.endAt), stats });
    }
  });
  return hours;
}

/** All the range's readings by the hour on the clock. */
export const typicalDay = (vital: Vital, pooled: ReadingSummary | null): (VitalStats | null)[] =>
  range(CLOCK_HOURS).map((hour) => pooled && statsOf(vital, [pooled.hours], hour));

/** The readings on each side of the limits, by the rule that raises alerts. */
export function limitShares(vital: Vital, { histogram, lowest }: ReadingSummary, limit: Limit): LimitShares {
  const shareOn = (side: 'low' | 'high' | null) =>
    sum(histogram, (count, bin) =>
      sideOf((lowest + bin) / VITAL_SCALE[vital], limit) === side ? count : 0,
    ) / sum(histogram);
  return { below: shareOn('low'), inside: shareOn(null), above: shareOn('high') };
}
