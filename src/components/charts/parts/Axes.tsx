import { Label, Shape, useCanvas } from './canvas';
import { across, down, type Box } from './paths';
import { clamp, type ValueScale } from './plot';
import { textWidth } from './textWidth';

export interface Tick {
  x: number;
  label: string;
  /** A second line, such as the month under its first day. */
  under?: string;
}

/** Grid lines, each with its label to the left of the plot. */
export function SideAxis({ plot, ticks, bare }: { plot: Box; ticks: ValueScale['ticks']; bare?: boolean }) {
  return (
    <>
      <Shape d={ticks.map(({ y }) => across(y, plot.left, plot.right)).join('')} stroke="grid" />
      {!bare &&
        ticks.map(({ y, label }) => (
          <Label key={y} x={plot.left - 5} y={y} anchor="end">
            {label}
          </Label>
        ))}
    </>
  );
}

export function BottomAxis({ plot, ticks }: { plot: Box; ticks: readonly Tick[] }) {
  const { fontSize, width } = useCanvas();
  const notches = ticks.map(({ x }) => down(x, plot.bottom, plot.bottom + 3)).join('');

  // A label stays inside the chart, and is left out where it would run into the one before it.
  const labels: (Tick & { end: number })[] = [];
  for (const tick of ticks) {
    const half = textWidth(tick.label, fontSize) / 2;
    const x = clamp(tick.x, half, width - half);
    if (x - half > (labels[labels.length - 1]?.end ?? -1)) labels.push({ ...tick, x, end: x + half * 1.15 });
  }

  return (
    <>
      <Shape d={across(plot.bottom, plot.left, plot.right) + notches} stroke="outline" />
      {labels.map(({ x, label, under }) => (
        <Label
          key={x}
          x={x}
          y={plot.bottom + fontSize * 1.1}
          anchor="middle"
          bold={Boolean(under)}
          color={under ? 'text' : 'muted'}
        >
          {label}
        </Label>
      ))}
      {labels.map(({ x, under }) =>
        under ? (
          <Label
            key={x}
            x={Math.min(x, width - fontSize)}
            y={plot.bottom + fontSize * 2.2}
            anchor="middle"
            color="text"
            bold
          >
            {under}
          </Label>
        ) : null,
      )}
    </>
  );
}
