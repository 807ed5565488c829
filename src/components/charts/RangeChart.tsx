import { dayOf, type Span } from '@/lib/days';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import { BottomAxis, SideAxis } from './parts/Axes';
import { Shape, useCanvas } from './parts/canvas';
import {
  AlertMarks,
  Hatching,
  LimitLines,
  limitMargins,
  PeriodLine,
  type ChartAlert,
  type LimitLabels,
  type Limits,
} from './parts/marks';
import { boxesPath, type Point } from './parts/paths';
import { columnsOf, periodDetail, periodTicks, type ChartPeriod } from './parts/periods';
import { plotOf } from './parts/plot';
import { Readout } from './parts/Readout';
import { markBeyond, vitalScale, type Spread } from './parts/vitalScale';

interface RangeChartProps {
  periods: readonly (ChartPeriod & Spread & Partial<Span>)[];
  /** Each period is the hour from its `startAt` to its `endAt`. */
  hourly?: boolean;
  quantity: Quantity;
  limits?: Limits;
  alerts?: readonly ChartAlert[];
  limitLabels?: LimitLabels;
}

/** A vital's lowest, mean and highest reading for each hour, day, week or month. */
export function RangeChart({
  periods,
  hourly,
  quantity,
  limits,
  alerts = [],
  limitLabels = 'inside',
}: RangeChartProps) {
  const canvas = useCanvas();
  const { format } = canvas;
  const plot = plotOf(canvas, limitMargins(limitLabels));
  const columns = columnsOf(plot, periods.length);
  const { y, ticks } = vitalScale(
    canvas,
    plot,
    quantity,
    periods.flatMap(({ min, max }) => [min, max]),
    limits,
  );
  const means = periods.map(({ mean }, index): Point | null =>
    mean === null ? null : [columns.x(index), y(mean)],
  );

  // Columns too narrow to tell apart run together into a band.
  const thickness = columns.step < 3 ? columns.step + 0.2 : Math.min(columns.step * 0.55, 14);
  const bars = (part: boolean) =>
    boxesPath(
      periods.flatMap(({ min, max, part: isPart = false }, index) =>
        min === null || max === null || isPart !== part
          ? []
          : [columns.box(index, thickness, y(max), y(min))],
      ),
      columns.step < 3 ? 0 : thickness / 2,
    );

  const marks = alerts.flatMap(({ at, value, label }) => {
    const day = dayOf(at);
    const index = periods.findIndex(
      ({ from, to, endAt = Infinity }) => from <= day && day <= to && at < endAt,
    );
    const period = periods[index];
    if (!period) return [];
    const high = value >= (period.mean ?? value);
    return [
      { x: columns.x(index), y: markBeyond(y((high ? period.max : period.min) ?? value), high), label },
    ];
  });

  const read = (touchX: number) => {
    const index = columns.indexAt(touchX);
    const period = periods[index];
    if (!period) return;
    const { min, mean, max } = period;
    const title =
      min === null || mean === null || max === null
        ? t('charts.notTracked')
        : t('charts.spread', {
            mean: format.quantity(quantity, mean),
            min: format.value(quantity, min),
            max: format.value(quantity, max),
          });
    const detail =
      hourly && period.startAt
        ? format.dateTime(period.startAt, 'weekdayShort')
        : periodDetail(format, period);
    return { x: columns.x(index), y: means[index]?.[1], title, detail };
  };

  return (
    <>
      <SideAxis plot={plot} ticks={ticks} />
      <Hatching boxes={columns.gaps(means)} />
      <BottomAxis plot={plot} ticks={periodTicks(canvas, columns, periods)} />
      <Shape d={bars(false)} fill="vitalRange" />
      <Shape d={bars(true)} fill="card" stroke="vitalRange" weight={1.3} />
      <LimitLines plot={plot} y={y} quantity={quantity} limits={limits} labels={limitLabels} />
      <PeriodLine periods={periods} points={means} step={columns.step} color="vitals" />
      <AlertMarks marks={marks} />
      <Readout plot={plot} read={read} />
    </>
  );
}
