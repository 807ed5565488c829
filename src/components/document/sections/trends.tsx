import { dayOf } from '@/lib/days';
import { keyFigure, valuesOf, type PeriodFigures, type Trend } from '@/lib/figures';
import type { Format } from '@/lib/format';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import type { Tone } from '@/theme';
import { TrendChart } from '../../charts/TrendChart';
import { present } from '../layout';
import { chartBlock, type Stat } from '../parts/blocks';
import { gapKey, partDayKey, type LegendKey } from '../parts/Legend';
import { tableBlock, type Column } from '../parts/table';
import { Amount } from '../parts/text';
import type { Brief, KeyRow } from '../section';

type Picked = number | null | undefined;

/** One figure of a section, named once for the summary, the headline, a chart and the table. */
export interface Measured<Row> {
  label: string;
  quantity: Quantity;
  pick: (row: Row) => Picked;
}

export const daysText = (count: number) => t('format.days', { count });

export const cellOf = (format: Format, quantity: Quantity, value: Picked) =>
  typeof value === 'number' ? format.value(quantity, value) : null;

export const trendRow = <Stats,>(
  trend: Trend<Stats>,
  { label, quantity, pick }: Measured<Stats>,
  days: number,
): KeyRow => ({
  label,
  quantity,
  ...keyFigure(trend, pick),
  // A part day would end the line in a plunge that means nothing.
  spark: valuesOf(trend.series, pick).map(({ value, part }) =>
    part && !trend.partDaysCounted ? null : value,
  ),
  basis: daysText(days),
});

export const statOf = ({ label, quantity, value }: KeyRow, detail: string): Stat => ({
  label,
  value: value !== null && <Amount quantity={quantity} value={value} />,
  detail: value !== null && detail,
});

export const averageOf = <Stats,>({ whole, partDaysCounted }: Trend<Stats>) =>
  t(partDaysCounted ? 'document.averageWithParts' : 'document.averageOf', { count: whole.daysCounted });

/** A day or two say more as a list of what happened than as a trend. */
export const isListed = <Stats,>({ frame }: Brief, { whole }: Trend<Stats>) =>
  whole.daysWithData <= 2 && frame.days.length === frame.diary.length;

export function trendBlock<Stats>(
  { format, frame }: Brief,
  trend: Trend<Stats>,
  figure: Measured<Stats>,
  tone: Tone,
) {
  const { label, quantity, pick } = figure;
  const periods = valuesOf(trend.series, pick);
  if (periods.every(({ value }) => value === null)) return null;
  const unit =
    quantity === 'score'
      ? t('document.ownScore')
      : quantity === 'duration'
        ? t('document.hours')
        : format.unit(quantity);
  return chartBlock(
    {
      title: label,
      note: `${t(`document.each.${frame.grain}`)}, ${unit}`,
      legend: periods.some(({ part }) => part) ? [partDayKey(tone)] : [],
    },
    [80, 200],
    <TrendChart periods={periods} quantity={quantity} color={tone} />,
  );
}

/** What a chart of bars needs explained. */
export const barKeys = (
  { frame }: Brief,
  bars: { values: unknown; part: boolean }[],
  outline: Tone | 'text',
) =>
  present<LegendKey>([
    frame.grain !== 'day' && { label: t('document.dayExtremes'), mark: 'whisker', outline: 'text' },
    bars.some(({ values, part }) => values && part) && partDayKey(outline, 'dashedBox'),
    bars.some(({ values }) => !values) && gapKey(t('common.noData')),
  ]);

export interface StatsColumn<Stats> {
  head: string;
  /** Without one it is a count. */
  quantity?: Quantity;
  pick: (stats: Stats) => Picked;
}

/** A row for each period of the range, and one for all of it. */
export function periodTable<Stats>(
  { format, frame }: Brief,
  trend: Trend<Stats>,
  columns: StatsColumn<Stats>[],
) {
  const grain = frame.tableGrain;
  function nameOf(period: PeriodFigures<Stats>) {
    const { from, to, endAt } = period;
    if (period === trend.whole) return t('document.table.whole');
    if (grain === 'day') return format.date(from, 'weekdayShort');
    if (grain === 'month' && from.endsWith('-01') && dayOf(endAt).endsWith('-01'))
      return format.date(from, 'monthYear');
    return format.range(from, to, { year: grain !== 'week' });
  }
  const figureColumn = ({ head, quantity, pick }: StatsColumn<Stats>): Column<PeriodFigures<Stats>> => ({
    head,
    optional: true,
    cell({ stats }) {
      const value = stats ? pick(stats) : null;
      return quantity
        ? cellOf(format, quantity, value)
        : typeof value === 'number' && format.number(value, 1);
    },
  });
  return tableBlock<PeriodFigures<Stats>>({
    title: t(`document.by.${grain}`),
    note: t(
      trend.partDays.length === 0
        ? 'document.table.averages'
        : trend.partDaysCounted
          ? 'document.table.withParts'
          : 'document.table.withoutParts',
    ),
    rows: [...trend.table, trend.whole],
    lookOf: (period) => (period === trend.whole ? 'total' : period.daysCounted === 0 ? 'faint' : undefined),
    columns: [
      { head: t(`document.table.${grain}`), cell: nameOf },
      {
        head: t('document.table.counted'),
        cell: ({ daysCounted, days }) => t('document.table.someOf', { some: daysCounted, all: days }),
      },
      ...columns.map(figureColumn),
    ],
  });
}

/** For a list in order of time that keeps its latest rows. */
export const keepLatest = <Row,>(rows: readonly Row[]) => ({
  fewest: 8,
  most: 24,
  keep: (count: number) => rows.slice(-count),
  leftOut: (count: number) => t('document.table.earlierLeftOut', { count }),
});
