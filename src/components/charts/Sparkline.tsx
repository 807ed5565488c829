import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Quantity } from '@/lib/units';
import type { ColorName } from '@/theme';
import { Shape, useCanvas } from './parts/canvas';
import { dotsPath, down, linePath, lonePoints, type Point } from './parts/paths';
import { leastSpan } from './parts/plot';

interface SparklineProps {
  /** Evenly spaced, with null for a break. */
  values: readonly (number | null)[];
  color: ColorName;
  /** When given, a steady series looks steady instead of filling the height. */
  quantity?: Quantity;
  /** Points only, for values that must not be joined. */
  dotted?: boolean;
  /** A rule down the middle, between the two halves of a range. */
  halved?: boolean;
}

const INSET = 3;

export function Sparkline({ values, color, quantity, dotted, halved }: SparklineProps) {
  const { width, height } = useCanvas();
  const [least = 0, most = 0] = extent(values, (value) => value);
  const spare = Math.max(0, (quantity ? leastSpan(quantity, most) : 0) - (most - least)) / 2;
  const x = scaleLinear([0, values.length - 1], [INSET, width - INSET]);
  const y = scaleLinear([least - spare, most + spare], [height - INSET, INSET]);
  const points = values.map((value, index): Point | null => (value === null ? null : [x(index), y(value)]));
  const dots = dotted
    ? dotsPath(points, 2.2)
    : dotsPath(lonePoints(points), 1.2) + dotsPath(points.filter(Boolean).slice(-1), 2.2);
  return (
    <>
      {halved && <Shape d={down(width / 2, 0, height)} stroke="border" />}
      {!dotted && <Shape d={linePath(points)} stroke={color} weight={1.4} />}
      <Shape d={dots} fill={color} />
    </>
  );
}
