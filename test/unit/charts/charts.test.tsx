import { range } from 'd3-array';
import fc from 'fast-check';
import { renderToStaticMarkup } from 'react-dom/server.edge';
import { BarChart } from '@/components/charts/BarChart';
import { FlowChart } from '@/components/charts/FlowChart';
import { GrowthChart } from '@/components/charts/GrowthChart';
import { Hypnogram } from '@/components/charts/Hypnogram';
import { ScreenCanvas } from '@/components/charts/parts/canvas';
import { plotOf, valueScale } from '@/components/charts/parts/plot';
import { TouchContext } from '@/components/charts/parts/Readout';
import { RangeChart } from '@/components/charts/RangeChart';
import { ReadingsChart } from '@/components/charts/ReadingsChart';
import { SpanTimeline } from '@/components/charts/SpanTimeline';
import { Sparkline } from '@/components/charts/Sparkline';
import { TrendChart } from '@/components/charts/TrendChart';
import { daySpan, MINUTE, shiftDay } from '@/lib/days';
import { createFormat } from '@/lib/format';
import { palettes } from '@/theme';

const colorNames = Object.fromEntries(Object.keys(palettes.light).map((name) => [name, name]));
const canvasOf = (units = 'metric') => ({
  colors: colorNames,
  format: createFormat({ units, locale: 'en-GB' }),
  fontSize: 12,
  width: 340,
  height: 220,
});

/** The paths and labels of a drawing. */
function draw(drawing, { touchX = null, units } = {}) {
  const [paths, labels] = [[], []];
  const pen = { Path: (path) => void paths.push(path), Text: ({ children }) => void labels.push(children) };
  renderToStaticMarkup(
    <ScreenCanvas value={{ ...canvasOf(units), ...pen }}>
      <TouchContext value={touchX}>{drawing}</TouchContext>
    </ScreenCanvas>,
  );
  const piecesOf = (fill, stroke) =>
    paths.filter((path) => path.fill === fill && path.stroke === stroke).map(({ d }) => d.match(/M/g).length);
  return { paths, labels, piecesOf };
}

function dayOfReadings(day, minutes, quantity = 'heartRate', value = 128) {
  const { startAt, endAt } = daySpan(day);
  const points = minutes.map((minute) => ({ at: startAt + minute * MINUTE, value }));
  return <ReadingsChart from={startAt} to={endAt} points={points} quantity={quantity} />;
}

const days = (...periods) =>
  periods.map((period, index) => ({
    from: shiftDay('2026-06-01', index),
    to: shiftDay('2026-06-01', index),
    ...period,
  }));

it('draws a day as one path that breaks at every missing minute', () => {
  const minutes = range(1440).filter((minute) => minute !== 100 && (minute < 600 || minute > 700));
  expect(draw(dayOfReadings('2026-06-15', minutes)).piecesOf('none', 'vitals')).toEqual([3]);
  expect(draw(dayOfReadings('2026-06-15', minutes)).piecesOf('none', 'hatching')).toHaveLength(1);
  expect(draw(dayOfReadings('2026-06-15', range(1440))).piecesOf('none', 'hatching')).toEqual([]);
});

it('shows a reading that stands alone', () => {
  expect(draw(dayOfReadings('2026-06-15', [600])).piecesOf('vitals', undefined)).toEqual([1]);
});

it.each(['2026-06-15', '2026-03-29', '2026-10-25'])('labels %s by the clock on the wall', (day) => {
  const times = draw(dayOfReadings(day, [600])).labels.filter((label) => label.includes(':'));
  expect(times).toEqual(['00:00', '06:00', '12:00', '18:00', '24:00']);
});

it('reads the touched value in the user’s units, and never one from across a gap', () => {
  const morning = dayOfReadings('2026-06-15', range(600), 'skinTemp', 36.5);
  expect(draw(morning, { touchX: 0, units: 'imperial' }).labels.slice(-2)).toEqual(['97.7 °F', '00:00']);
  expect(draw(morning, { touchX: 300 }).labels.at(-2)).toBe('Not tracked');
});

it('leaves a part day hollow and off the line, and a day without data as a break', () => {
  const periods = days(
    { value: 70 },
    { value: 72 },
    { value: null },
    { value: 75 },
    { value: 76 },
    { value: 20, part: true },
  );
  const { piecesOf } = draw(<TrendChart periods={periods} quantity="score" color="sleep" />);
  expect([piecesOf('none', 'sleep'), piecesOf('sleep', undefined), piecesOf('card', 'sleep')]).toEqual([
    [2],
    [4],
    [1],
  ]);
});

it.each([
  [3, 'Age in weeks', '4'],
  [115, 'Age in weeks', '20'],
  [300, 'Age in months', '12'],
  [1800, 'Age in years', '5'],
])('fits the growth axis to day %i', (ageDays, title, lastTick) => {
  const { labels } = draw(<GrowthChart sex="male" measure="weightKg" points={[]} ageDays={ageDays} />);
  expect(labels.slice(-7)).toEqual([lastTick, title, '3rd', '15th', '50th', '85th', '97th']);
});

it('draws every chart without data', () => {
  const { startAt: from, endAt: to } = daySpan('2026-06-15');
  const { paths, labels } = draw(
    <>
      <Sparkline values={[null]} color="vitals" />
      <ReadingsChart from={from} to={to} points={[]} quantity="spo2" />
      <RangeChart periods={days({ min: null, mean: null, max: null })} quantity="heartRate" />
      <TrendChart periods={[]} quantity="score" color="sleep" />
      <BarChart periods={days({ values: null })} series={[{ color: 'feedingBar' }]} quantity="volume" />
      <FlowChart points={[]} />
      <Hypnogram sleeps={[]} />
      <SpanTimeline from={from} to={to} lanes={[]} />
    </>,
    { touchX: 100 },
  );
  expect(JSON.stringify([paths, labels])).not.toMatch(/NaN|Infinity/);
});

it('keeps every value inside an axis of distinct ticks', () => {
  const RANGES = {
    heartRate: [20, 300],
    skinTemp: [25, 43],
    spo2: [50, 100],
    score: [0, 100],
    volume: [0, 2000],
    flow: [0, 40],
    duration: [0, 1500],
    weightKg: [0.5, 30],
  };
  const canvases = [canvasOf('metric'), canvasOf('imperial')];
  const shares = fc.array(fc.integer({ min: 0, max: 1000 }), { minLength: 1, maxLength: 3 });
  const property = fc.property(
    fc.constantFrom(...Object.entries(RANGES)),
    fc.constantFrom(...canvases),
    fc.integer({ min: 80, max: 400 }),
    shares,
    ([quantity, [low, high]], usual, height, thousandths) => {
      const canvas = { ...usual, height };
      const plot = plotOf(canvas);
      const values = thousandths.map((share) => low + ((high - low) * share) / 1000);
      const { y, ticks } = valueScale(canvas, plot, quantity, values);
      expect(Math.min(...values.map(y))).toBeGreaterThanOrEqual(plot.top - 0.01);
      expect(Math.max(...values.map(y))).toBeLessThanOrEqual(plot.bottom + 0.01);
      expect(ticks.length).toBeGreaterThan(1);
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
