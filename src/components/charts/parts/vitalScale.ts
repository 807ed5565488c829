import type { Quantity } from '@/lib/units';
import type { Canvas } from './canvas';
import { ALERT_MARK_SIZE, type Limits } from './marks';
import type { Box } from './paths';
import { valueScale } from './plot';

/** All null where nothing was read. */
export interface Spread {
  min: number | null;
  mean: number | null;
  max: number | null;
}

/** An axis that holds the readings and the limits, with room beyond both for markers and labels. */
export const vitalScale = (
  canvas: Canvas,
  plot: Box,
  quantity: Quantity,
  readings: readonly (number | null)[],
  limits?: Limits,
) =>
  valueScale(canvas, plot, quantity, [...readings, limits?.low, limits?.high], {
    above: ALERT_MARK_SIZE - 2,
    below: ALERT_MARK_SIZE + 1,
  });

/** Where the marker for a reading at `y` stands: over a high one, under a low one. */
export const markBeyond = (y: number, high: boolean) => Math.max(ALERT_MARK_SIZE / 2, y + (high ? -12 : 12));
