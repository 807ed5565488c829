import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import type { ColorName } from '@/theme';
import { Label, Shape, useCanvas } from './canvas';
import {
  across,
  boxesPath,
  dotsPath,
  hatchPath,
  linePath,
  lonePoints,
  trianglesPath,
  type Box,
  type Point,
} from './paths';
import type { ChartPeriod } from './periods';
import { textWidth } from './textWidth';

export function Hatching({ boxes }: { boxes: readonly Box[] }) {
  return <Shape d={hatchPath(boxes)} stroke="hatching" weight={0.7} />;
}

/** Centred text on a patch of background, so that it stays readable over hatching or a line. */
export function Plate({
  x,
  y,
  color,
  children,
}: {
  x: number;
  y: number;
  color?: ColorName;
  children: string;
}) {
  const { fontSize } = useCanvas();
  const [dx, dy] = [textWidth(children, fontSize) / 2 + 3, fontSize * 0.62];
  return (
    <>
      <Shape d={boxesPath([{ left: x - dx, right: x + dx, top: y - dy, bottom: y + dy }], 3)} fill="card" />
      <Label x={x} y={y} anchor="middle" color={color}>
        {children}
      </Label>
    </>
  );
}

interface PeriodLineProps {
  periods: readonly ChartPeriod[];
  points: readonly (Point | null)[];
  /** The distance between points, which decides whether each gets a dot. */
  step: number;
  color: ColorName;
}

/** A line, and a hollow point for each part day. The line leaves those out, unless they are most of it. */
export function PeriodLine({ periods, points, step, color }: PeriodLineProps) {
  const { fontSize } = useCanvas();
  const radius = fontSize > 10 && step > 12 ? 3.5 : 2;
  const parts = points.filter((point, index) => point && periods[index]?.part);
  const mostlyParts = parts.length * 2 > points.filter(Boolean).length;
  const whole = mostlyParts ? points : points.map((point, index) => (periods[index]?.part ? null : point));
  return (
    <>
      <Shape d={linePath(whole)} stroke={color} weight={1.5} />
      <Shape
        d={dotsPath(step >= 9 ? whole : [], radius) + dotsPath(lonePoints(whole), Math.max(radius, 2.5))}
        fill={color}
      />
      <Shape d={dotsPath(parts, Math.max(radius, 2.5))} fill="card" stroke={color} weight={1.3} />
    </>
  );
}

export interface Limits {
  low: number | null;
  high: number | null;
}

export type LimitLabels = 'inside' | 'beside' | 'none';

export const limitMargins = (labels: LimitLabels) => (labels === 'beside' ? { right: 5.6 } : {});

interface LimitLinesProps {
  plot: Box;
  y: (value: number) => number;
  quantity: Quantity;
  limits?: Limits;
  labels: LimitLabels;
}

export function LimitLines({ plot, y, quantity, limits, labels }: LimitLinesProps) {
  const { format, fontSize } = useCanvas();
  const lines = (['low', 'high'] as const).flatMap((side) => {
    const value = limits?.[side] ?? null;
    if (value === null) return [];
    const text = t(`charts.${side}`, { value: format.value(quantity, value) });
    return [{ level: y(value), outward: side === 'high' ? -1 : 1, text }];
  });
  const crowded = Math.abs((lines[0]?.level ?? 0) - (lines[1]?.level ?? Infinity)) < fontSize * 1.2;
  return (
    <>
      <Shape
        d={lines.map(({ level }) => across(level, plot.left, plot.right)).join('')}
        stroke="alert"
        dash="4 3"
      />
      {labels === 'beside' &&
        lines.map(({ level, outward, text }) => (
          <Label
            key={text}
            x={plot.right + 5}
            y={level + (crowded ? outward * fontSize * 0.6 : 0)}
            color="alert"
          >
            {text}
          </Label>
        ))}
      {labels === 'inside' &&
        lines.map(({ level, outward, text }) => (
          <Plate
            key={text}
            x={plot.left + textWidth(text, fontSize) / 2 + 3}
            y={level + outward * fontSize * 0.75}
            color="alert"
          >
            {text}
          </Plate>
        ))}
    </>
  );
}

export interface ChartAlert {
  at: number;
  /** The furthest reading. */
  value: number;
  /** Its number in the report's table. */
  label?: string;
}

export interface AlertMark {
  x: number;
  y: number;
  label?: string;
}

export const ALERT_MARK_SIZE = 20;

/** Triangles. One carries its label only where no other stands in the way. */
export function AlertMarks({ marks }: { marks: readonly AlertMark[] }) {
  const near = (a: AlertMark, b: AlertMark) =>
    a !== b && Math.abs(a.x - b.x) < ALERT_MARK_SIZE && Math.abs(a.y - b.y) < ALERT_MARK_SIZE - 2;
  const numbered = marks.filter((mark) => mark.label && !marks.some((other) => near(mark, other)));
  const small = marks
    .filter((mark) => !numbered.includes(mark))
    .map(({ x, y }) => trianglesPath([[x, y]], 10));
  const large = numbered.map(({ x, y }) => trianglesPath([[x, y]], ALERT_MARK_SIZE));
  return (
    <>
      <Shape d={[...new Set(small), ...large].join('')} fill="alert" stroke="card" weight={0.6} />
      {numbered.map(({ x, y, label = '' }) => (
        <Label key={label} x={x} y={y + 3} anchor="middle" color="card" bold>
          {label}
        </Label>
      ))}
    </>
  );
}
