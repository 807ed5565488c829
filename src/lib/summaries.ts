import { HOUR, MINUTE, SECOND, type Span } from './days';
import { POSITIONS, VITALS, type Sample, type Vital } from './samples';

/**
 * Readings taken together, in the integers that samples are stored in: a count, a sum, the lowest and the
 * highest, for one place after another. Flat arrays parse several times faster than nested ones.
 */
export type Tallies = number[];
export const TALLY_SIZE = 4;

export interface ReadingSummary {
  /** For each hour since the day began: up to 25 when the clocks go back. */
  hours: Tallies;
  /** How often each value was read, from the lowest up. */
  histogram: number[];
  lowest: number;
}

export type VitalReadings = Record<Vital, ReadingSummary | null>;

/** Minutes since the day began, in order, each run up to but not including its end. */
export type MinuteRuns = [start: number, end: number][];

export interface VitalSummary extends VitalReadings {
  /** The whole day, for each of VITALS. */
  totals: Tallies;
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
  totals: [],
  tracked: [],
  positions: { night: POSITIONS.map(() => 0), day: POSITIONS.map(() => 0) },
  staged: [],
});

/** The readings at one place in all of these together. Null if there are none. */
export function sumTallies(all: Tallies[], place = 0) {
  const at = place * TALLY_SIZE;
  let count = 0;
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = all.length - 1; index >= 0; index -= 1) {
    const tallies = all[index]!;
    const readings = tallies[at];
    if (!readings) continue;
    count += readings;
    sum += tallies[at + 1]!;
    if (tallies[at + 2]! < min) min = tallies[at + 2]!;
    if (tallies[at + 3]! > max) max = tallies[at + 3]!;
  }
  return count > 0 ? { count, sum, min, max } : null;
}

function addToTally(tallies: Tallies, place: number, value: number): void {
  const at = place * TALLY_SIZE;
  while (tallies.length < at + TALLY_SIZE) tallies.push(0);
  const isFirst = tallies[at] === 0;
  tallies[at]! += 1;
  tallies[at + 1]! += value;
  if (isFirst || value < tallies[at + 2]!) tallies[at + 2] = value;
  if (isFirst || value > tallies[at + 3]!) tallies[at + 3] = value;
}

export const countReadings = (tallies: Tallies): number =>
  tallies.reduce((count, value, at) => (at % TALLY_SIZE === 0 ? count + value : count), 0);

function addReading(summary: ReadingSummary, hour: number, value: number): void {
  const { hours, histogram } = summary;
  for (; summary.lowest > value; summary.lowest -= 1) histogram.unshift(0);
  const bin = value - summary.lowest;
  while (histogram.length <= bin) histogram.push(0);
  histogram[bin]! += 1;
  addToTally(hours, hour, value);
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
      addReading((summary[vital] ??= { hours: [], histogram: [], lowest: value }), hour, value);
      addToTally(summary.totals, VITALS.indexOf(vital), value);
      hasVital = true;
    }
    if (sample.position !== null) summary.positions[isNight(at) ? 'night' : 'day'][sample.position]! += 1;
    if (hasVital || sample.position !== null) addMinute(summary.tracked, minute);
    if (sample.stage !== null) addMinute(summary.staged, minute);
  }
  return summary;
}
