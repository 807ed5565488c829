import { sum } from 'd3-array';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import type { ColorName } from '@/theme';
import { BottomAxis, SideAxis } from './parts/Axes';
import { FigureRow, StripRow, type Strip } from './parts/barFigures';
import { Shape, useCanvas } from './parts/canvas';
import { Hatching } from './parts/marks';
import { across, boxesPath, down } from './parts/paths';
import { calendarTicks, columnsOf, periodDetail, periodTicks, type ChartPeriod } from './parts/periods';
import { plotOf, valueScale } from './parts/plot';
import { Readout } from './parts/Readout';
import { textWidth } from './parts/textWidth';

export interface BarSeries {
  color: ColorName;
  outline?: ColorName;
}

interface Bar extends ChartPeriod {
  /** In place of its date. */
  label?: string;
  /** One for each series, stacked from the bottom up. */
  values: readonly number[] | null;
  /** Where the bar is an average of days, the lowest and highest of them. */
  extremes?: { min: number; max: number };
}

interface BarChartProps {
  periods: readonly Bar[];
  series: readonly BarSeries[];
  quantity: Quantity;
  /** Left out when its figures do not fit. */
  strip?: Strip;
}

export function BarChart({ periods, series, quantity, strip }: BarChartProps) {
  const canvas = useCanvas();
  const { format, fontSize } = canvas;
  const { step } = columnsOf(plotOf(canvas), periods.length);
  const fit = (texts: readonly string[]) => texts.every((text) => textWidth(text, fontSize) <= step - 1);
  const numbersDays =
    periods.length > 7 &&
    step >= fontSize * 1.45 &&
    periods.every(({ from, to, label }) => from === to && !label);
  const hasStrip = strip !== undefined && fit(strip.texts);
  const plot = plotOf(canvas, { left: 3.6, bottom: (numbersDays ? 2.9 : 2) + (hasStrip ? 1.9 : 0) });
  const columns = columnsOf(plot, periods.length);

  const totals = periods.map(({ values }) => values && sum(values));
  const texts = totals.map((total) => (total === null ? '' : format.value(quantity, total)));
  const peaks = periods.flatMap(({ extremes }) => extremes?.max ?? []);
  const labelled = peaks.length === 0 && fit(texts);
  const { y, ticks } = valueScale(canvas, plot, quantity, [...totals, ...peaks], {
    fromZero: true,
    above: labelled ? fontSize : 2,
  });

  const width = Math.min(step * 0.76, 48);
  const stacked = series.length > 1;
  // A part day's stack keeps its colours, which carry meaning, inside a dashed column. A plain bar is hollow.
  const layer = (level: number) =>
    periods.flatMap(({ values, part }, index) => {
      if (!values?.[level] || (part && !stacked)) return [];
      const base = sum(values.slice(0, level));
      return [columns.box(index, width, y(base + values[level]), y(base))];
    });
  const parts = totals.flatMap((total, index) =>
    total && periods[index]?.part
      ? [columns.box(index, width + (stacked ? 3 : 0), y(total) - (stacked ? 2 : 0))]
      : [],
  );
  const whiskers = periods.map(({ extremes }, index) => {
    if (!extremes) return '';
    const { left, right, top, bottom } = columns.box(index, 4, y(extremes.max), y(extremes.min));
    return down(columns.x(index), top, bottom) + across(top, left, right) + across(bottom, left, right);
  });
  const named = periods.flatMap(({ label }, index) => (label ? { x: columns.x(index), label } : []));
  const dates =
    named.length > 0 ? named : (numbersDays ? calendarTicks : periodTicks)(canvas, columns, periods);

  const read = (touchX: number) => {
    const index = columns.indexAt(touchX);
    const [period, total = null] = [periods[index], totals[index]];
    if (!period) return;
    const title = total === null ? t('charts.noData') : format.quantity(quantity, total);
    return { x: columns.x(index), y: y(total ?? 0), title, detail: periodDetail(format, period) };
  };

  return (
    <>
      <SideAxis plot={plot} ticks={ticks} />
      <Hatching boxes={columns.gaps(periods.map(({ values }) => values))} />
      {series.map(({ color, outline }, level) => (
        <Shape
          key={level}
          d={boxesPath(layer(level), stacked ? 0 : 2)}
          fill={color}
          stroke={outline ?? 'card'}
          weight={0.7}
        />
      ))}
      <Shape
        d={boxesPath(parts, 2)}
        stroke={stacked ? 'text' : (series[0]?.outline ?? series[0]?.color)}
        dash="2.5 2"
      />
      <Shape d={whiskers.join('')} stroke="secondary" weight={0.5} />
      <BottomAxis plot={plot} ticks={dates} />
      {labelled && (
        <FigureRow columns={columns} texts={texts} y={(index) => y(totals[index] ?? 0) - fontSize * 0.8} />
      )}
      {hasStrip && <StripRow columns={columns} {...strip} />}
      <Readout plot={plot} read={read} />
    </>
  );
}
