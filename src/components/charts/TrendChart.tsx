import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import type { ColorName } from '@/theme';
import { BottomAxis, SideAxis } from './parts/Axes';
import { useCanvas } from './parts/canvas';
import { Hatching, PeriodLine } from './parts/marks';
import type { Point } from './parts/paths';
import { columnsOf, periodDetail, periodTicks, type ChartPeriod } from './parts/periods';
import { plotOf, valueScale } from './parts/plot';
import { Readout } from './parts/Readout';

interface TrendChartProps {
  periods: readonly (ChartPeriod & { value: number | null })[];
  quantity: Quantity;
  color: ColorName;
}

/** One value for each day, week or month. */
export function TrendChart({ periods, quantity, color }: TrendChartProps) {
  const canvas = useCanvas();
  const plot = plotOf(canvas);
  const columns = columnsOf(plot, periods.length);
  const values = periods.map(({ value }) => value);
  const { y, ticks } = valueScale(canvas, plot, quantity, values);
  const points = values.map((value, index): Point | null =>
    value === null ? null : [columns.x(index), y(value)],
  );

  const read = (touchX: number) => {
    const index = columns.indexAt(touchX);
    const period = periods[index];
    if (!period) return;
    const title = period.value === null ? t('charts.noData') : canvas.format.quantity(quantity, period.value);
    return { x: columns.x(index), y: points[index]?.[1], title, detail: periodDetail(canvas.format, period) };
  };

  return (
    <>
      <SideAxis plot={plot} ticks={ticks} />
      <Hatching boxes={columns.gaps(points)} />
      <BottomAxis plot={plot} ticks={periodTicks(canvas, columns, periods)} />
      <PeriodLine periods={periods} points={points} step={columns.step} color={color} />
      <Readout plot={plot} read={read} />
    </>
  );
}
