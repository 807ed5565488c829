import type { Span } from '@/lib/days';
import type { ColorName } from '@/theme';
import { SideAxis } from './Axes';
import { Shape, type Canvas } from './canvas';
import { boxesPath, type Box } from './paths';
import { clamp, plotOf } from './plot';
import { textWidth } from './textWidth';

export interface Lane {
  label: string;
  color: ColorName;
  outline?: ColorName;
  spans: readonly Span[];
}

/** A plot with room at its left for the lanes' names. */
export const lanePlot = (canvas: Canvas, lanes: readonly Lane[], top = 0.2) =>
  plotOf(canvas, { top, left: Math.max(0, ...lanes.map(({ label }) => textWidth(label, 1))) + 0.9 });

export const laneMiddle = (plot: Box, count: number, index: number) =>
  plot.top + ((plot.bottom - plot.top) * (index + 0.5)) / count;

export function readLanes({ format }: Canvas, lanes: readonly Lane[], at: number) {
  for (const { label, spans } of lanes) {
    const span = spans.find(({ startAt, endAt }) => startAt <= at && at < endAt);
    if (span) return { title: label, detail: format.timeRange(span.startAt, span.endAt) };
  }
}

export function Lanes({ plot, x, lanes }: { plot: Box; x: (at: number) => number; lanes: readonly Lane[] }) {
  const half = Math.min(11, ((plot.bottom - plot.top) / lanes.length) * 0.34);
  const rows = lanes.map((lane, index) => ({ ...lane, y: laneMiddle(plot, lanes.length, index) }));
  const boxOf = ({ startAt, endAt }: Span, y: number) => {
    const left = clamp(x(startAt), plot.left, plot.right - 1);
    return { left, right: clamp(x(endAt), left + 1, plot.right), top: y - half, bottom: y + half };
  };
  return (
    <>
      <SideAxis plot={plot} ticks={rows} />
      {rows.map(({ color, outline, spans, y }) => (
        <Shape
          key={y}
          d={boxesPath(
            spans.map((span) => boxOf(span, y)),
            2.5,
          )}
          fill={color}
          stroke={outline}
          weight={0.7}
        />
      ))}
    </>
  );
}
