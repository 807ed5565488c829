import { dayOf } from '@/lib/days';
import type { Period, PeriodFigures, Trend } from '@/lib/figures';
import type { Format } from '@/lib/format';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import { tableBlock, type Column } from '../parts/table';
import type { Brief } from '../section';
import type { Picked } from './trends';

export const cellOf = (format: Format, quantity: Quantity, value: Picked) =>
  typeof value === 'number' ? format.value(quantity, value) : null;

const isWhole = ({ frame }: Brief, period: Period) => period.days === frame.whole.days;

/** The periods of a table, then the whole range, unless that is the only one. */
export const rowsOf = <Stats>({ table, whole }: Trend<Stats>) =>
  table.length > 1 ? [...table, whole] : [whole];

function periodName(brief: Brief, period: Period) {
  const { format, frame } = brief;
  const { from, to, endAt } = period;
  const spans = (start: string) => from.endsWith(start) && dayOf(endAt).endsWith(start);
  if (period.days === 1 && frame.tableGrain === 'day') return format.date(from, 'weekdayShort');
  if (isWhole(brief, period)) return t('document.table.whole');
  if (frame.tableGrain === 'month' && spans('-01')) return format.date(from, 'monthYear');
  if (spans('-01-01')) return format.date(from, 'year');
  return format.range(from, to, { year: frame.tableGrain !== 'week' });
}

/** A table whose rows are periods. */
export const byPeriod = <Row extends Period & { daysCounted: number }>(
  brief: Brief,
  note: string,
  rows: Row[],
  columns: Column<Row>[],
) =>
  tableBlock<Row>({
    title: t(`document.by.${brief.frame.tableGrain}`),
    note,
    rows,
    lookOf: (row) => (isWhole(brief, row) ? 'total' : row.daysCounted === 0 ? 'faint' : undefined),
    columns: [
      { head: t(`document.table.${brief.frame.tableGrain}`), cell: (row) => periodName(brief, row) },
      {
        head: t('document.table.counted'),
        cell: ({ daysCounted, days }) => t('document.table.someOf', { some: daysCounted, all: days }),
      },
      ...columns,
    ],
  });

export interface StatsColumn<Stats> {
  head: string;
  /** Without one it is a count. */
  quantity?: Quantity;
  pick: (stats: Stats) => Picked;
}

export function averagesTable<Stats>(brief: Brief, trend: Trend<Stats>, columns: StatsColumn<Stats>[]) {
  const { format } = brief;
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
  const parts = trend.partDaysCounted ? 'withParts' : 'withoutParts';
  return byPeriod(
    brief,
    t(`document.table.${trend.partDays.length > 0 ? parts : 'averages'}`),
    rowsOf(trend),
    columns.map(figureColumn),
  );
}

/** For a list in order of time that keeps its latest rows. */
export const keepLatest = <Row>(rows: readonly Row[]) => ({
  fewest: 8,
  most: 24,
  keep: (count: number) => rows.slice(-count),
  leftOut: (count: number) => t('document.table.earlierLeftOut', { count }),
});
