import { dayOf } from '@/lib/days';
import { keyFigure, valuesOf, type Trend } from '@/lib/figures';
import type { Quantity } from '@/lib/units';
import { t } from '@/locales';
import type { Tone } from '@/theme';
import { TrendChart } from '../../charts/TrendChart';
import { present } from '../layout';
import { chartBlock, type Stat } from '../parts/blocks';
import { gapKey, partDayKey, type LegendKey } from '../parts/Legend';
import { Amount } from '../parts/text';
import { daysText } from '../parts/words';
import type { Brief, KeyRow } from '../section';

export type Picked = number | null | undefined;

/** One figure of a section, named once for the summary, the headline, a chart and the table. */
export interface Measured<Row> {
  label: string;
  quantity: Quantity;
  pick: (row: Row) => Picked;
}

/** One feed or sleep as a bar, named by when it began. */
export const sessionBar = ({ format }: Brief, at: number, values: number[]) => ({
  from: dayOf(at),
  to: dayOf(at),
  label: format.time(at),
  values,
});

export const trendRow = <Stats,>(
  trend: Trend<Stats>,
  { label, quantity, pick }: Measured<Stats>,
  days: number,
): KeyRow => ({
  label,
  quantity,
  ...keyFigure(trend, pick),
  // A part day would end the line in a plunge that means nothing.
  spark: valuesOf(trend, pick).map(({ value, part }) => (part && !trend.partDaysCounted ? null : value)),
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

export function trendBlock<Stats>(brief: Brief, trend: Trend<Stats>, figure: Measured<Stats>, tone: Tone) {
  const { label, quantity, pick } = figure;
  const { format, frame } = brief;
  const periods = valuesOf(trend, pick);
  if (periods.every(({ value }) => value === null)) return null;
  return chartBlock(
    {
      title: label,
      note: `${t(`document.each.${frame.grain}`)}, ${quantity === 'duration' ? t('document.hours') : format.unit(quantity)}`,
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
