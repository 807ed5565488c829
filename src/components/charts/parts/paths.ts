import { area, line } from 'd3-shape';

// Each function gives path data for many marks at once: one path prints and draws far faster than many shapes.

export type Point = readonly [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const tenth = (value: number) => Math.round(value * 10) / 10;

const at = (x: number, y: number) => `M${tenth(x)} ${tenth(y)}`;

export const across = (y: number, left: number, right: number) => `${at(left, y)}H${tenth(right)}`;

export const down = (x: number, top: number, bottom: number) => `${at(x, top)}V${tenth(bottom)}`;

const brokenLine = line<Point | null>()
  .defined((point) => point !== null)
  .x((point) => point?.[0] ?? 0)
  .y((point) => point?.[1] ?? 0)
  .digits(1);

/** A null breaks the line. */
export const linePath = (points: readonly (Point | null)[]) => brokenLine(points) ?? '';

type Slice = readonly [x: number, y0: number, y1: number];

const brokenBand = area<Slice | null>()
  .defined((slice) => slice !== null)
  .x((slice) => slice?.[0] ?? 0)
  .y0((slice) => slice?.[1] ?? 0)
  .y1((slice) => slice?.[2] ?? 0)
  .digits(1);

export const bandPath = (slices: readonly (Slice | null)[]) => brokenBand(slices) ?? '';

/** The points with a break on both sides, which a line alone would not show. */
export const lonePoints = (points: readonly (Point | null)[]) =>
  points.filter((point, index) => point && !points[index - 1] && !points[index + 1]);

/** Circles are four curves each, because Chromium writes an arc into a PDF as dozens. */
export function dotsPath(points: readonly (Point | null)[], radius: number) {
  const r = tenth(radius);
  const [k, j] = [tenth(r * 0.5523), tenth(r * 0.4477)];
  const ring = `c0-${k} ${j}-${r} ${r}-${r}s${r} ${j} ${r} ${r}-${j} ${r}-${r} ${r}-${r}-${j}-${r}-${r}z`;
  return points.map((point) => (point ? at(point[0] - radius, point[1]) + ring : '')).join('');
}

export const trianglesPath = (centres: readonly Point[], size: number) =>
  centres.map(([x, y]) => `${at(x, y - size * 0.45)}l${size / 2} ${tenth(size * 0.9)}h${-size}z`).join('');

function boxPath({ left, top, right, bottom }: Box, radius: number) {
  const [width, height] = [right - left, bottom - top];
  const r = tenth(Math.min(radius, width / 2, height / 2));
  if (r < 0.8) return `${at(left, top)}H${tenth(right)}V${tenth(bottom)}H${tenth(left)}z`;
  const [h, v] = [tenth(width - 2 * r), tenth(height - 2 * r)];
  const turn = (dx: number, dy: number) => `q${dx === dy ? `${dx} 0` : `0 ${dy}`} ${dx} ${dy}`;
  return `${at(left + r, top)}h${h}${turn(r, r)}v${v}${turn(-r, r)}h${-h}${turn(-r, -r)}v${-v}${turn(r, -r)}z`;
}

export const boxesPath = (boxes: readonly Box[], radius = 0) =>
  boxes.map((box) => boxPath(box, radius)).join('');

/** Diagonal lines cut to each box. An SVG pattern would double the PDF's size and printing time. */
export function hatchPath(boxes: readonly Box[]) {
  let path = '';
  for (const { left, top, right, bottom } of boxes) {
    // A large area is hatched more openly, so that it does not drown what was recorded.
    const step = Math.min(right - left, bottom - top) > 40 ? 14 : 7;
    // Each line is x + y = sum, so the lines of boxes that touch run on unbroken.
    for (let sum = Math.ceil((left + top) / step) * step; sum < right + bottom; sum += step) {
      const from = Math.max(left, sum - bottom);
      const run = tenth(Math.min(right, sum - top) - from);
      path += `${at(from, sum - from)}l${run} ${-run}`;
    }
  }
  return path;
}
