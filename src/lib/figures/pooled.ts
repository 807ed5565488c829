import { range } from 'd3-array';
import { HOUR, type Span } from '../days';
import type { Vital } from '../samples';
import { sumTallies, TALLY_SIZE, type ReadingSummary, type Tallies, type VitalReadings } from '../summaries';

export const CLOCK_HOURS = 24;

/** When the clocks change, the hours since the day began are not those on the clock, so each is moved to its place. */
function onTheClock({ startAt, endAt }: Span, hours: Tallies): Tallies {
  if (endAt - startAt === CLOCK_HOURS * HOUR) return hours;
  return poolHours(
    range(hours.length / TALLY_SIZE).map((elapsed) => {
      const emptyHours = Array<number>(new Date(startAt + elapsed * HOUR).getHours() * TALLY_SIZE).fill(0);
      return emptyHours.concat(hours.slice(elapsed * TALLY_SIZE, (elapsed + 1) * TALLY_SIZE));
    }),
  );
}

const poolHours = (all: Tallies[]): Tallies =>
  range(CLOCK_HOURS).flatMap((hour) => {
    const tally = sumTallies(all, hour);
    return tally ? [tally.count, tally.sum, tally.min, tally.max] : [0, 0, 0, 0];
  });

function poolVital(parts: (ReadingSummary | null | undefined)[]): ReadingSummary | null {
  const known = parts.filter((part) => !!part);
  if (known.length === 0) return null;
  const lowest = Math.min(...known.map((part) => part.lowest));
  const beyond = Math.max(...known.map((part) => part.lowest + part.histogram.length));
  const histogram = Array<number>(beyond - lowest).fill(0);
  for (const part of known)
    part.histogram.forEach((count, bin) => (histogram[part.lowest - lowest + bin]! += count));
  return { lowest, histogram, hours: poolHours(known.map((part) => part.hours)) };
}

const poolEach = (partsOf: (vital: Vital) => Parameters<typeof poolVital>[0]): VitalReadings => ({
  heartRate: poolVital(partsOf('heartRate')),
  skinTemp: poolVital(partsOf('skinTemp')),
  spo2: poolVital(partsOf('spo2')),
});

/** These days' readings as one summary, whose hours are those on the clock. */
export const poolDays = (days: Span[], summaries: (VitalReadings | null)[]): VitalReadings =>
  poolEach((vital) =>
    days.map((day, index) => {
      const summary = summaries[index]?.[vital];
      return summary && { ...summary, hours: onTheClock(day, summary.hours) };
    }),
  );

export const joinPools = (pools: VitalReadings[]): VitalReadings =>
  poolEach((vital) => pools.map((pool) => pool[vital]));
