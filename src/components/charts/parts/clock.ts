import { range } from 'd3-array';
import { scaleLinear, scaleTime } from 'd3-scale';
import type { Tick } from './Axes';
import type { Canvas } from './canvas';
import type { Box } from './paths';

const labelsThatFit = ({ fontSize }: Canvas, plot: Box, ems: number) =>
  (plot.right - plot.left) / (fontSize * ems);

/** Instants across the plot, with ticks at round times of day. */
export function clockScale(canvas: Canvas, plot: Box, from: number, to: number) {
  const { format } = canvas;
  const x = scaleLinear([from, to], [plot.left, plot.right]);
  const most = labelsThatFit(canvas, plot, format.uses24hourClock ? 4.6 : 5.8) + 1;
  const time = scaleTime([from, to], [0, 1]);
  const times =
    [12, 8, 6, 4, 3, 2].map((count) => time.ticks(count)).find(({ length }) => length <= most) ?? [];

  const onTheHour = times.every((date) => date.getMinutes() === 0);
  const ticks: Tick[] = times.map((date) => ({
    x: x(+date),
    label: onTheHour ? format.hour(date.getHours() || (+date === to ? 24 : 0)) : format.time(+date),
  }));
  return { x, ticks };
}

/** The hours 0 to 24 of no day in particular. */
export function hourScale(canvas: Canvas, plot: Box) {
  const x = scaleLinear([0, 24], [plot.left, plot.right]);
  const step = [3, 6].find((hours) => 24 / hours <= labelsThatFit(canvas, plot, 4)) ?? 12;
  const ticks: Tick[] = range(0, 25, step).map((hour) => ({ x: x(hour), label: canvas.format.hour(hour) }));
  return { x, ticks };
}
