import { extent, group, max, min, range, sum } from 'd3-array';
import { getHours } from 'date-fns';
import { POSITIONS, VITAL_SCALE, VITALS } from '@/lib/samples';
import { byPeriod, eachDay, plainCoverage } from './periods';

function valuesOf(samples, vital) {
  const values = [];
  for (const sample of samples) if (sample[vital] !== null) values.push(sample[vital] / VITAL_SCALE[vital]);
  return values;
}

function statsOf(values) {
  const [lowest, highest] = extent(values);
  return values.length > 0
    ? { readings: values.length, mean: sum(values) / values.length, min: lowest, max: highest }
    : null;
}

/** Each day's readings are gone through once, and longer periods are put together from the days. */
function plainVital(frame, vital, { low, high }, samplesByDay, samplesByHour) {
  const outside = { below: 0, above: 0 };
  const days = eachDay(frame.whole).flatMap(({ start, end }) => {
    const values = valuesOf(samplesByDay.get(start) ?? [], vital);
    for (const value of values) {
      if (low !== null && value < low) outside.below += 1;
      if (high !== null && value > high) outside.above += 1;
    }
    return values.length > 0 ? [{ start, partial: end > frame.now, ...statsOf(values) }] : [];
  });
  const count = sum(days, (day) => day.readings);
  const [below, above] = [outside.below / count, outside.above / count];
  return {
    periods: byPeriod(frame, days, (all) => {
      const readings = sum(all, (day) => day.readings);
      const mean = sum(all, (day) => day.mean * day.readings) / readings;
      return { readings, mean, min: min(all, (day) => day.min), max: max(all, (day) => day.max) };
    }),
    typicalDay: range(24).map((hour) => statsOf(valuesOf(samplesByHour.get(hour) ?? [], vital))),
    shares: count > 0 ? { below, inside: 1 - below - above, above } : null,
  };
}

function plainPositions(samples) {
  const counts = POSITIONS.map(() => 0);
  for (const { position } of samples) if (position !== null) counts[position] += 1;
  const readings = sum(counts);
  const shares = Object.fromEntries(POSITIONS.map((position, index) => [position, counts[index] / readings]));
  return readings > 0 ? { readings, shares } : null;
}

export function plainVitals(frame, limits, samples, samplesByDay) {
  const samplesByHour = group(samples, (sample) => getHours(sample.ts * 1000));
  const withReading = samples.filter(
    (sample) => (sample.heartRate ?? sample.skinTemp ?? sample.spo2 ?? sample.position) !== null,
  );
  const positionsIn = (hours) => plainPositions(hours.flatMap((hour) => samplesByHour.get(hour) ?? []));
  return {
    ...Object.fromEntries(
      VITALS.map((vital) => [vital, plainVital(frame, vital, limits[vital], samplesByDay, samplesByHour)]),
    ),
    positions: {
      night: positionsIn([...range(6), ...range(20, 24)]),
      day: positionsIn(range(6, 20)),
      all: plainPositions(samples),
    },
    coverage: plainCoverage(
      frame,
      withReading.map((sample) => sample.ts * 1000),
    ),
  };
}
