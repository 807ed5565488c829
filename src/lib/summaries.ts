import { HOUR, MINUTE, SECOND, type Span } from './days';
import { POSITIONS, VITALS, type Sample, type Vital } from './samples';

/**
 * Readings taken together, in the integers that samples are stored in: a count, a sum, the lowest and the
 * highest, for one period after another. They are flat because a year has 26,000 of them to parse.
 */
export type Tallies = number[];
export const TALLY_SIZE = 4;

export interface ReadingSummary {
  day: Tallies;
  /** For each hour since the day began: up to 25 when the clocks go back. */
  hours: Tallies;
  /** How often each value was read, from the day's lowest to its highest. */
  histogram: number[];
}

/** Minutes since the day began, in order, each run up to but not including its end. */
export type MinuteRuns = [start: number, end: number][];

export interface VitalSummary extends Record<Vital, ReadingSummary | null> {
  /** The minutes that have a vital or a position. */
  tracked: MinuteRuns;
  /** A count for each of POSITIONS. */
  positions: Record<'night' | 'day', number[]>;
}

export interface StageSummary {
  /** The minutes that have a sleep stage. */
  staged: MinuteRuns;
}

export type DaySummary = VitalSummary & StageSummary;

/** Night by the clock. */
export const NIGHT_HOURS = { from: 20, until: 6 };

export const emptySummary = (): DaySummary => ({
  heartRate: null,
  skinTemp: null,
  spo2: null,
  tracked: [],
  positions: { night: POSITIONS.map(() => 0), day: POSITIONS.map(() => 0) },
  staged: [],
});

/** Null for a period without readings. */
export function tallyAt(tallies: Tallies, period = 0) {
  const at = period * TALLY_SIZE;
  const count = tallies[at];
  return count ? { count, sum: tallies[at + 1]!, min: tallies[at + 2]!, max: tallies[at + 3]! } : null;
}

/** Adds each of `more` to a tally of `totals`, in place, beginning with that of the period `first`. */
export function addTallies(totals: Tallies, more: Tallies, first = 0): void {
  let to = first * TALLY_SIZE;
  const { length } = more;
  while (totals.length < to + length) totals.push(0);
  for (let from = 0; from < length; from += TALLY_SIZE, to += TALLY_SIZE) {
    const count = more[from]!;
    if (count === 0) continue;
    const before = totals[to]!;
    totals[to] = before + count;
    totals[to + 1]! += more[from + 1]!;
    if (before === 0 || more[from + 2]! < totals[to + 2]!) totals[to + 2] = more[from + 2]!;
    if (before === 0 || more[from + 3]! > totals[to + 3]!) totals[to + 3] = more[from + 3]!;
  }
}

function addReading({ day, hours, histogram }: ReadingSummary, hour: number, value: number): void {
  const lowest = tallyAt(day)?.min ?? value;
  for (let missing = lowest - value; missing > 0; missing -= 1) histogram.unshift(0);
  const bin = Math.max(0, value - lowest);
  while (histogram.length <= bin) histogram.push(0);
  histogram[bin]! += 1;
  const reading = [1, value, value, value];
  addTallies(day, reading);
  addTallies(hours, reading, hour);
}

function addMinute(runs: MinuteRuns, minute: number): void {
  let index = runs.length;
  while (index > 0 && runs[index - 1]![0] > minute) index -= 1;
  const before = runs[index - 1];
  const after = runs[index];
  if (before && before[1] > minute) return;
  const joinsAfter = after?.[0] === minute + 1;
  if (before?.[1] === minute) before[1] = joinsAfter ? runs.splice(index, 1)[0]![1] : minute + 1;
  else if (joinsAfter) after[0] = minute;
  else runs.splice(index, 0, [minute, minute + 1]);
}

function isNight(instant: number): boolean {
  const hour = new Date(instant).getHours();
  return hour >= NIGHT_HOURS.from || hour < NIGHT_HOURS.until;
}

/** Adds samples of one day to its summary, in place. Any order and any batching give the same summary. */
export function addSamples(summary: DaySummary, day: Span, samples: Sample[]): DaySummary {
  for (const sample of samples) {
    const at = sample.ts * SECOND;
    const minute = Math.floor((at - day.startAt) / MINUTE);
    const hour = Math.floor((at - day.startAt) / HOUR);
    let hasVital = false;
    for (const vital of VITALS) {
      const value = sample[vital];
      if (value === null) continue;
      addReading((summary[vital] ??= { day: [], hours: [], histogram: [] }), hour, value);
      hasVital = true;
    }
    if (sample.position !== null) summary.positions[isNight(at) ? 'night' : 'day'][sample.position]! += 1;
    if (hasVital || sample.position !== null) addMinute(summary.tracked, minute);
    if (sample.stage !== null) addMinute(summary.staged, minute);
  }
  return summary;
}
