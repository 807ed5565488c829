import { mean, rollups } from 'd3-array';
import { dayCount, daysBetween, type Day, type DayRange } from '@/lib/days';
import type { Format } from '@/lib/format';
import { t } from '@/locales';
import type { Tick } from './Axes';
import type { Canvas } from './canvas';
import type { Box } from './paths';
import { clamp } from './plot';

/** A day, a week or a month on a chart. */
export interface ChartPeriod extends DayRange {
  /** Not a whole day: drawn hollow, and not joined to its neighbours. */
  part?: boolean;
}

const periodName = (format: Format, { from, to }: DayRange) =>
  from === to ? format.date(from, 'weekdayShort') : format.range(from, to, { year: false });

export const periodDetail = (format: Format, period: ChartPeriod) =>
  period.part ? t('charts.partOf', { period: periodName(format, period) }) : periodName(format, period);

/** One column of equal width for each period. */
export function columnsOf(plot: Box, count: number) {
  const step = (plot.right - plot.left) / Math.max(1, count);
  const x = (index: number) => plot.left + step * (index + 0.5);
  const box = (index: number, width = step, top = plot.top, bottom = plot.bottom): Box => ({
    left: x(index) - width / 2,
    right: x(index) + width / 2,
    top,
    bottom,
  });
  return {
    step,
    x,
    box,
    indexAt: (touchX: number) => clamp(Math.floor((touchX - plot.left) / step), 0, count - 1),
    /** One box for each run of columns that hold nothing. */
    gaps(filled: readonly unknown[]) {
      const boxes: Box[] = [];
      filled.forEach((content, index) => {
        const last = boxes[boxes.length - 1];
        if (content) return;
        if (last && !filled[index - 1]) last.right = box(index).right;
        else boxes.push(box(index));
      });
      return boxes;
    },
  };
}

export type Columns = ReturnType<typeof columnsOf>;

const MONTHS_FROM_DAYS = 150;

/** As many dates as fit under the columns, a round number of days or months apart. */
export function periodTicks(
  { format, fontSize }: Canvas,
  { x, step }: Columns,
  periods: readonly DayRange[],
): Tick[] {
  const [first, last] = [periods[0], periods[periods.length - 1]];
  if (!first || !last) return [];
  const days = dayCount({ from: first.from, to: last.to });
  const emsPerDay = (step * periods.length) / days / fontSize;
  const placed = periods.map(({ from, to }, index) => ({ from, to, x: x(index) }));
  const middles = (keyOf: (period: DayRange) => Day) =>
    rollups(placed, (group) => mean(group, (period) => period.x) ?? 0, keyOf);

  if (days >= MONTHS_FROM_DAYS) {
    const month = (day: Day) => Number(day.slice(5, 7)) - 1;
    const every = [1, 2, 3, 6].find((months) => months * 30 * emsPerDay >= 3.2) ?? 12;
    const whole = (day: Day) =>
      step > 3 * fontSize || (day >= first.from && daysBetween(day, last.to) * emsPerDay * every > 2);
    return middles(({ from }) => `${from.slice(0, 7)}-01`)
      .filter(([day]) => month(day) % every === 0 && whole(day))
      .map(([day, middle]) => ({ x: middle, label: format.date(day, month(day) === 0 ? 'year' : 'month') }));
  }
  if (days <= 7) {
    const style = emsPerDay > 6.5 ? 'weekdayShort' : 'weekday';
    return middles(({ from }) => from).map(([day, middle]) => ({
      x: middle,
      label: format.date(day, style),
    }));
  }
  const least = (5.4 * fontSize) / step;
  const every = [1, 2, 3, 4, 7, 14].find((count) => count >= least) ?? Math.ceil(least);
  return placed
    .filter((_, index) => (periods.length - 1 - index) % every === 0)
    .map((period) => ({ x: period.x, label: format.date(period.from, 'dayMonth') }));
}

/** Every day's number, with the month under the first of each. */
export function calendarTicks({ format }: Canvas, { x }: Columns, periods: readonly DayRange[]): Tick[] {
  const startsMonth = (index: number) => periods[index]?.from.endsWith('-01');
  return periods.map(({ from }, index) => ({
    x: x(index),
    label: format.number(Number(from.slice(8))),
    under: startsMonth(index) || (index === 0 && !startsMonth(1)) ? format.date(from, 'month') : undefined,
  }));
}
