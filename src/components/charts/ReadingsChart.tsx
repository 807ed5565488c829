import { bisector, greatest } from 'd3-array';
import { MINUTE, type Span } from '@/lib/days';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import type { ColorName } from '@/theme';
import { BottomAxis, SideAxis } from './parts/Axes';
import { Shape, useCanvas } from './parts/canvas';
import { clockScale } from './parts/clock';
import {
  AlertMarks,
  Hatching,
  LimitLines,
  limitMargins,
  Plate,
  type ChartAlert,
  type LimitLabels,
  type Limits,
} from './parts/marks';
import { boxesPath, dotsPath, linePath, lonePoints, type Point } from './parts/paths';
import { plotOf } from './parts/plot';
import { Readout } from './parts/Readout';
import { breakAtGaps, uncovered, type TimedValue } from './parts/time';
import { markBeyond, vitalScale } from './parts/vitalScale';

interface ReadingsChartProps {
  from: number;
  to: number;
  /** The present. Later time is left blank, since it is no gap. */
  until?: number;
  /** Oldest first. A note is added to the time when the point is touched. */
  points: readonly { at: number; value: number | null; note?: string }[];
  quantity: Quantity;
  color?: ColorName;
  limits?: Limits;
  alerts?: readonly ChartAlert[];
  limitLabels?: LimitLabels;
  highlight?: Span;
}

/** A vital minute by minute. */
export function ReadingsChart(props: ReadingsChartProps) {
  const {
    from,
    to,
    until = to,
    quantity,
    color = 'vitals',
    limits,
    alerts = [],
    limitLabels = 'inside',
    highlight,
  } = props;
  const canvas = useCanvas();
  const { format, fontSize } = canvas;
  const plot = plotOf(canvas, limitMargins(limitLabels));
  const readings = props.points.filter(
    (point): point is TimedValue & { note?: string } => point.value !== null,
  );
  const { x, ticks: times } = clockScale(canvas, plot, from, to);
  const { y, ticks } = vitalScale(
    canvas,
    plot,
    quantity,
    readings.map(({ value }) => value),
    limits,
  );

  const place = ({ at, value }: TimedValue): Point => [x(at), y(value)];
  const boxOf = ({ startAt, endAt }: Span) => ({
    ...plot,
    left: x(Math.max(from, startAt)),
    right: x(Math.min(to, endAt)),
  });
  const line = breakAtGaps(readings, 1.5 * MINUTE).map((reading) => reading && place(reading));
  const roomy = x(from + MINUTE) - plot.left >= 5;
  const isLow = (value: number) => value < (limits?.low ?? -Infinity);
  const outside = roomy
    ? readings.filter(({ value }) => isLow(value) || value > (limits?.high ?? Infinity))
    : [];

  const tracked = readings.map(({ at }) => ({ startAt: at, endAt: at + MINUTE }));
  const gaps = uncovered(tracked, { startAt: from, endAt: Math.min(to, until) }, 3 * MINUTE).map(boxOf);
  const widest = greatest(gaps, ({ left, right }) => right - left);

  const read = (touchX: number) => {
    const touchedAt = x.invert(touchX);
    const nearest = readings[bisector<TimedValue, number>(({ at }) => at).center(readings, touchedAt)];
    if (!nearest || (touchedAt < until && Math.abs(x(nearest.at) - touchX) > 8)) {
      return { x: touchX, title: t('charts.notTracked'), detail: format.time(touchedAt) };
    }
    const detail = [format.time(nearest.at), nearest.note].filter(Boolean).join(' · ');
    return { x: x(nearest.at), y: y(nearest.value), title: format.quantity(quantity, nearest.value), detail };
  };

  return (
    <>
      {highlight && <Shape d={boxesPath([boxOf(highlight)])} fill="alertTint" />}
      <SideAxis plot={plot} ticks={ticks} />
      <Hatching boxes={gaps} />
      <BottomAxis plot={plot} ticks={times} />
      <LimitLines plot={plot} y={y} quantity={quantity} limits={limits} labels={limitLabels} />
      {widest && widest.right - widest.left > fontSize * 7 && (
        <Plate x={(widest.left + widest.right) / 2} y={(plot.top + plot.bottom) / 2}>
          {t('charts.notTracked')}
        </Plate>
      )}
      <Shape d={linePath(line)} stroke={color} weight={roomy ? 1.5 : 1.1} />
      <Shape
        d={dotsPath(roomy ? line : [], 1.8) + dotsPath(lonePoints(line), roomy ? 3 : 1.8)}
        fill={color}
      />
      <Shape d={dotsPath(outside.map(place), 3)} fill="alert" />
      <AlertMarks
        marks={alerts.map(({ at, value, label }) => ({
          x: x(Math.max(from, at)),
          y: Math.min(plot.bottom - 9, markBeyond(y(value), !isLow(value))),
          label,
        }))}
      />
      <Readout plot={plot} read={read} />
    </>
  );
}
