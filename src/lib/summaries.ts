import { HOUR, MINUTE, SECOND, type Span } from './days';
import { POSITIONS, VITALS, type Sample, type Vital } from './samples';

/** Readings taken together, in the integers that samples are stored in. */
export type Tally = [count: number, sum: number, min: number, max: number];

export interface ReadingSummary {
  day: Tally;
  /** For each hour since the day began: up to 25 when the clocks go back. */
  hours: (Tally | null)[];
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

/** Adds `more` to a tally in place, or starts one. */
export function addTally(tally: Tally | null | undefined, more: Tally): Tally {
  if (!tally) return [more[0], more[1], more[2], more[3]];
  tally[0] += more[0];
  tally[1] += more[1];
  if (more[2] < tally[2]) tally[2] = more[2];
  if (more[3] > tally[3]) tally[3] = more[3];
  return tally;
}

function addReading(before: ReadingSummary | null, hour: number, value: number): ReadingSummary {
  const summary: ReadingSummary = before ?? { day: [0, 0, value, value], hours: [], histogram: [0] };
  const { day, hours, histogram } = summary;
  for (let lowest = day[2]; lowest > value; lowest -= 1) histogram.unshift(0);
  for (let highest = day[3]; highest < value; highest += 1) histogram.push(0);
  while (hours.length < hour) hours.push(null);
  const reading: Tally = [1, value, value, value];
  addTally(day, reading);
  hours[hour] = addTally(hours[hour], reading);
  histogram[value - day[2]]! += 1;
  return summary;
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
      summary[vital] = addReading(summary[vital], hour, value);
      hasVital = true;
    }
    if (sample.position !== null) summary.positions[isNight(at) ? 'night' : 'day'][sample.position]! += 1;
    if (hasVital || sample.position !== null) addMinute(summary.tracked, minute);
    if (sample.stage !== null) addMinute(summary.staged, minute);
  }
  return summary;
}
