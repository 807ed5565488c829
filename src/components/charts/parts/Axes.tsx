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
  const line = (text: string, x: number, row: number, bold: boolean) => {
    const half = textWidth(text, fontSize) / 2;
    const y = plot.bottom + fontSize * 1.1 * row;
    return (
      <Label
        key={`${x} ${row}`}
        x={clamp(x, half, width - half)}
        y={y}
        anchor="middle"
        bold={bold}
        color={bold ? 'text' : 'muted'}
      >
        {text}
      </Label>
    );
  };
  return (
    <>
      <Shape d={across(plot.bottom, plot.left, plot.right) + notches} stroke="outline" />
      {ticks.map(({ x, label, under }) => line(label, x, 1, Boolean(under)))}
      {ticks.map(({ x, under }) => (under ? line(under, x, 2, true) : null))}
    </>
  );
}
