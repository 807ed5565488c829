import type { Day, Span } from '@/lib/days';
import type { DaySpan } from '@/lib/figures';
import { t } from '@/locales';
import { Label, Shape, useCanvas } from './parts/canvas';
import { hourScale } from './parts/clock';
import { laneMiddle } from './parts/lanes';
import { AlertMarks, Hatching } from './parts/marks';
import { boxesPath, dotsPath, down, type Point } from './parts/paths';
import { plotOf } from './parts/plot';
import { textWidth } from './parts/textWidth';

/** What one section adds to the diary. */
export interface DiaryLayer {
  bars?: readonly Span[];
  dots?: readonly { at: number; hollow: boolean }[];
  alerts?: readonly { at: number; label?: string }[];
  /** A figure for each day, at the right. */
  column?: { title: string; cells: readonly { date: Day; text: string; partial: boolean }[] };
}

interface DiaryChartProps {
  days: readonly DaySpan[];
  layers: readonly DiaryLayer[];
  gaps: readonly Span[];
  now: number;
}

const COLUMN_EMS = 5.9;

/** A row for each day, from midnight to midnight by the clock on the wall. */
export function DiaryChart({ days, layers, gaps, now }: DiaryChartProps) {
  const canvas = useCanvas();
  const { format, fontSize, width } = canvas;
  const columns = layers.flatMap(({ column }) => column ?? []);
  const plot = plotOf(canvas, { left: 7.4, top: 1.5, bottom: 0, right: 1.7 + columns.length * COLUMN_EMS });
  const { x, ticks } = hourScale(canvas, plot);
  const half = Math.min(10, ((plot.bottom - plot.top) / days.length) * 0.36);
  const rows = days.map((day, index) => ({ ...day, y: laneMiddle(plot, days.length, index) }));
  const columnX = (index: number) => width - 5 - index * COLUMN_EMS * fontSize;

  const clockX = (at: number) => {
    const time = new Date(at);
    return x(time.getHours() + time.getMinutes() / 60);
  };
  const boxesOf = (spans: readonly Span[]) =>
    rows.flatMap((row) =>
      spans
        .filter(({ startAt, endAt }) => startAt < row.endAt && endAt > row.startAt)
        .map(({ startAt, endAt }) => {
          const left = startAt <= row.startAt ? plot.left : clockX(startAt);
          const right = endAt >= row.endAt ? plot.right : Math.max(left + 1, clockX(endAt));
          return { left, right, top: row.y - half, bottom: row.y + half };
        }),
    );
  const place = (at: number) =>
    rows.filter((row) => row.startAt <= at && at < row.endAt).map(({ y }): Point => [clockX(at), y]);
  const dots = layers.flatMap((layer) => layer.dots ?? []);
  const dotsOf = (hollow: boolean) => dots.flatMap((dot) => (dot.hollow === hollow ? place(dot.at) : []));
  const alerts = layers.flatMap((layer) => layer.alerts ?? []);

  const [present] = place(now);
  const made = t('charts.reportMade', { time: format.time(now) });

  return (
    <>
      <Shape d={boxesPath(boxesOf([{ startAt: 0, endAt: now }]), 3)} fill="alt" />
      <Shape
        d={ticks
          .slice(1, -1)
          .map((tick) => down(tick.x, plot.top, present ? present[1] - half : plot.bottom))
          .join('')}
        stroke="border"
      />
      <Hatching boxes={boxesOf(gaps)} />
      <Shape d={boxesPath(boxesOf(layers.flatMap(({ bars }) => bars ?? [])), 3)} fill="diarySleep" />
      <Shape d={dotsPath(dotsOf(true), 3)} fill="card" stroke="feeding" weight={1.3} />
      <Shape d={dotsPath(dotsOf(false), 3.9)} fill="feeding" stroke="card" weight={0.8} />
      <AlertMarks
        marks={alerts.flatMap(({ at, label }) => place(at).map(([markX, y]) => ({ x: markX, y, label })))}
      />
      {present && <Shape d={down(present[0], present[1] - half, present[1] + half)} stroke="text" />}
      {present && present[0] + textWidth(made, fontSize) < plot.right && (
        <Label x={present[0] + 10} y={present[1]}>
          {made}
        </Label>
      )}
      {ticks.map((tick) => (
        <Label key={tick.x} x={tick.x} y={fontSize * 0.7} anchor="middle">
          {tick.label}
        </Label>
      ))}
      {columns.map(({ title }, index) => (
        <Label key={title} x={columnX(index)} y={fontSize * 0.7} anchor="end">
          {title}
        </Label>
      ))}
      {rows.map(({ day, y }) => (
        <DayLabels key={day} day={day} y={y} dateX={plot.left - 8} columns={columns} columnX={columnX} />
      ))}
    </>
  );
}

interface DayLabelsProps {
  day: Day;
  y: number;
  dateX: number;
  columns: NonNullable<DiaryLayer['column']>[];
  columnX: (index: number) => number;
}

function DayLabels({ day, y, dateX, columns, columnX }: DayLabelsProps) {
  const { format } = useCanvas();
  return (
    <>
      <Label x={0} y={y}>
        {format.date(day, 'weekday')}
      </Label>
      <Label x={dateX} y={y} anchor="end" color="text">
        {format.date(day, 'dayMonth')}
      </Label>
      {columns.map(({ cells }, index) => {
        const cell = cells.find(({ date }) => date === day);
        return (
          <Label
            key={index}
            x={columnX(index) + (cell?.partial ? 4.5 : 0)}
            y={y}
            anchor="end"
            color={cell && !cell.partial ? 'text' : 'muted'}
          >
            {cell ? `${cell.text}${cell.partial ? '*' : ''}` : '–'}
          </Label>
        );
      })}
    </>
  );
}
