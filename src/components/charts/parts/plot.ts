import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Quantity } from '@/lib/units';
import type { Canvas } from './canvas';
import type { Box } from './paths';

/** The area inside the axes. Margins are in ems, so that they follow the text's size. */
export function plotOf({ width, height, fontSize, headroom = 0 }: Canvas, margins: Partial<Box> = {}): Box {
  const { left = 3, top = 0.8, right = 0.1, bottom = 2 } = margins;
  return {
    left: left * fontSize,
    top: headroom + top * fontSize,
    right: width - right * fontSize,
    bottom: height - bottom * fontSize,
  };
}

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

const LEAST_SPAN: Partial<Record<Quantity, number>> = {
  score: 25,
  heartRate: 30,
  skinTemp: 1.5,
  spo2: 7,
  flow: 4,
  volume: 30,
  duration: 120,
  minutes: 10,
};

const AMOUNTS: Quantity[] = ['volume', 'duration', 'minutes'];

/** The least that an axis up to `most` spans, in metric, so that a small wobble is not drawn as a swing. */
export const leastSpan = (quantity: Quantity, most: number) =>
  Math.max(LEAST_SPAN[quantity] ?? 0.5, AMOUNTS.includes(quantity) ? most * 0.6 : 0);

const CEILING: Partial<Record<Quantity, number>> = { score: 100, spo2: 100 };

export interface ValueScale {
  /** Where a metric value lies. */
  y: (value: number) => number;
  ticks: { y: number; label: string }[];
}

interface ScaleOptions {
  fromZero?: boolean;
  /** Pixels kept free beyond the highest and lowest values, for labels and markers. */
  above?: number;
  below?: number;
}

/** An axis that holds all of these metric values, with round ticks in the reader's units. */
export function valueScale(
  { format, fontSize }: Canvas,
  plot: Box,
  quantity: Quantity,
  values: readonly (number | null | undefined)[],
  { fromZero = false, above = 5, below = 5 }: ScaleOptions = {},
): ValueScale {
  const height = plot.bottom - plot.top;
  const ceiling = CEILING[quantity] ?? Infinity;
  const [least = 0, most = 0] = extent(fromZero ? [0, ...values] : values, (value) => value);
  const span = Math.max(most - least, leastSpan(quantity, most));
  const low = clamp((least + most - span) / 2, 0, ceiling - span);
  const perPixel = span / Math.max(height - above - below, height / 2);
  const domain = [low - below * perPixel, low + span + above * perPixel].map((value) =>
    format.toDisplay(quantity, clamp(value, 0, ceiling)),
  );

  const scale = scaleLinear(domain, [plot.bottom, plot.top]).nice(6);
  const room = clamp(height / (fontSize * 2) + 1, 3, 8);
  const choices = [7, 5, 4, 3, 2].map((count) => scale.ticks(count)).filter(({ length }) => length > 1);
  const ticks = choices.find(({ length }) => length <= room) ?? choices.pop() ?? [];
  return {
    y: (value) => scale(format.toDisplay(quantity, value)),
    ticks: ticks.map((tick) => ({ y: scale(tick), label: format.tick(tick) })),
  };
}
