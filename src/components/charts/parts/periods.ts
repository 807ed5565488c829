import { dayCount, type DayRange } from '@/lib/days';
import type { Format } from '@/lib/format';
import { t } from '@/locales';
import type { Tick } from './Axes';
import type { Canvas } from './canvas';
import type { Box } from './paths';
import { clamp } from './plot';
import { textWidth } from './textWidth';

/** A day, a week or a month on a chart. */
export interface ChartPeriod extends DayRange {
  /** Not a whole day: drawn hollow, and not joined to its neighbours. */
  part?: boolean;
}

export const periodName = (format: Format, { from, to }: DayRange) =>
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

/** As many dates as fit under the columns, a round number of periods apart. */
export function periodTicks(
  { format, fontSize }: Canvas,
  { x, step }: Columns,
  periods: readonly DayRange[],
): Tick[] {
  const stride = (ems: number, choices: number[]) =>
    choices.find((choice) => choice * step >= ems * fontSize) ?? Math.ceil((ems * fontSize) / step);
  const label = (
    keep: (day: string, index: number) => boolean,
    text: (day: string, index: number) => string,
  ) =>
    periods.flatMap(({ from }, index) =>
      keep(from, index) ? [{ x: x(index), label: text(from, index) }] : [],
    );
  const days = Math.max(...periods.slice(0, 2).map(dayCount));

  if (days > 7) {
    const month = (day: string) => Number(day.slice(5, 7)) - 1;
    const every = stride(3.2, [1, 2, 3, 6, 12]);
    return label(
      (day) => month(day) % every === 0,
      (day) => (month(day) === 0 ? day.slice(0, 4) : format.date(day, 'month')),
    );
  }
  if (days === 1 && periods.length <= 7) {
    return label(
      () => true,
      (day) => format.date(day, step > 6 * fontSize ? 'weekdayShort' : 'weekday'),
    );
  }
  const every = stride(5.4, days === 1 ? [1, 2, 3, 4, 7, 14] : [1, 2, 4, 8, 13]);
  return label(
    (_, index) => (periods.length - 1 - index) % every === 0,
    (day) => format.date(day, 'dayMonth'),
  );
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
