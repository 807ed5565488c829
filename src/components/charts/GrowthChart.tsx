import { least, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { DAYS_PER_MONTH, LAST_TABLE_DAY, percentileCurves, type Measure } from '@/lib/growth';
import type { Sex } from '@/lib/records';
import { t } from '@/locales';
import { BottomAxis, SideAxis } from './parts/Axes';
import { Label, Shape, useCanvas, type Canvas } from './parts/canvas';
import { boxesPath, dotsPath, down, linePath, type Box, type Point } from './parts/paths';
import { clamp, plotOf, valueScale } from './parts/plot';
import { Readout } from './parts/Readout';
import { textWidth } from './parts/textWidth';

interface AgedValue {
  ageDays: number;
  value: number;
}

interface GrowthChartProps {
  sex: Sex;
  measure: Measure;
  /** Oldest first. */
  points: readonly (AgedValue & { percentile: number | null; date?: string; hollow?: boolean })[];
  /** The age that the axis must reach. */
  ageDays: number;
  /** Ages count from the due date. */
  corrected?: boolean;
  /** Shades the ages from this one to `ageDays`, and names the latest point. */
  reportFromDays?: number;
}

const AGE_UNITS = [
  { name: 'weeks', days: 7, upTo: 26, steps: [1, 2, 4] },
  { name: 'months', days: DAYS_PER_MONTH, upTo: 36, steps: [1, 2, 3, 6, 12] },
] as const;
const YEARS = { name: 'years', days: 12 * DAYS_PER_MONTH, steps: [1, 2] } as const;

/** From birth to a round age a little past the baby's. */
function ageScale({ fontSize }: Canvas, plot: Box, youngest: number, oldest: number) {
  const unit = AGE_UNITS.find(({ days, upTo }) => oldest < days * upTo) ?? YEARS;
  const reach = Math.max(28, Math.min(oldest * 1.08, Math.max(oldest, LAST_TABLE_DAY))) / unit.days;
  const start = Math.min(0, youngest) / unit.days;
  const most = Math.min(13, (plot.right - plot.left) / (fontSize * 3));
  const step =
    unit.steps.find((choice) => (reach - start) / choice <= most) ?? Math.ceil((reach - start) / most);
  const [first, last] = [Math.ceil(start / step) * step, Math.ceil(reach / step) * step];
  const x = scaleLinear([start * unit.days, last * unit.days], [plot.left, plot.right]);
  return { x, unit, lastDay: Math.round(last * unit.days), ages: range(first, last + 1, step) };
}

/** Measurements over WHO's five curves. Points are never joined, and no curve is stressed as a goal. */
export function GrowthChart({ sex, measure, points, ageDays, corrected, reportFromDays }: GrowthChartProps) {
  const canvas = useCanvas();
  const { format, fontSize, height } = canvas;
  const inReport = reportFromDays !== undefined;
  const plot = plotOf(canvas, { top: inReport ? 1.4 : undefined, left: 2.8, right: 3, bottom: 3.2 });
  const pointAges = points.map((point) => point.ageDays);
  const { x, unit, lastDay, ages } = ageScale(
    canvas,
    plot,
    Math.min(0, ...pointAges),
    Math.max(ageDays, ...pointAges),
  );
  const curves = percentileCurves(sex, measure, 0, Math.min(lastDay, LAST_TABLE_DAY));
  const values = [...curves.flatMap((curve) => curve.points), ...points].map(({ value }) => value);
  const { y, ticks } = valueScale(canvas, plot, measure, values, { above: 2, below: 3 });
  const place = (point: AgedValue): Point => [x(point.ageDays), y(point.value)];

  const lines = curves.map((curve) => curve.points.map(place));
  const ends = lines.map((line) => line[line.length - 1] ?? ([0, 0] as const));
  // Where the curves end closer together than a line of text, their names fan out from the middle one.
  const nameY = (end: number, index: number) => {
    const fanned = (ends[2]?.[1] ?? end) - (index - 2) * fontSize * 1.05;
    return index > 2 ? Math.min(end, fanned) : Math.max(end, fanned);
  };

  const radius = points.length > 24 ? 2.5 : fontSize * 0.38;
  const dots = (hollow: boolean) =>
    dotsPath(
      points.filter((point) => Boolean(point.hollow) === hollow).map(place),
      hollow ? radius - 0.5 : radius + 0.4,
    );
  const latest = points[points.length - 1];

  const read = (touchX: number) => {
    const point = least(points, (candidate) => Math.abs(x(candidate.ageDays) - touchX));
    if (!point) return;
    const words = [
      point.date && format.date(point.date, 'dayMonth'),
      point.percentile !== null && format.percentile(point.percentile),
    ];
    return {
      x: x(point.ageDays),
      y: y(point.value),
      title: format.quantity(measure, point.value),
      detail: words.filter(Boolean).join(' · '),
    };
  };

  return (
    <>
      <Shape d={ages.map((age) => down(x(age * unit.days), plot.top, plot.bottom)).join('')} stroke="grid" />
      {inReport && reportFromDays > 0 && (
        <ReportBand {...plot} left={Math.min(x(reportFromDays), x(ageDays) - 2)} right={x(ageDays)} />
      )}
      <SideAxis plot={{ ...plot, left: plot.left - 2 }} ticks={ticks} />
      <BottomAxis
        plot={plot}
        ticks={ages.map((age) => ({
          x: x(age * unit.days),
          label: age ? format.tick(age) : t(corrected ? 'charts.due' : 'charts.birth'),
        }))}
      />
      <Label x={(plot.left + plot.right) / 2} y={height - fontSize * 0.75} anchor="middle">
        {t(`charts.${corrected ? 'correctedAgeIn' : 'ageIn'}.${unit.name}`)}
      </Label>
      {lines.map((line, index) => (
        <Shape key={index} d={linePath(line)} stroke="outline" weight={0.9} />
      ))}
      {ends.map(([endX, endY], index) => (
        <Label key={index} x={endX + 5} y={nameY(endY, index)}>
          {format.ordinal(curves[index]?.percentile ?? 0)}
        </Label>
      ))}
      {inReport && latest && (
        <Callout plot={plot} point={place(latest)}>
          {[
            format.quantity(measure, latest.value),
            latest.percentile !== null && format.ordinal(latest.percentile),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Callout>
      )}
      <Shape d={dots(true)} fill="card" stroke="accent" weight={1.4} />
      <Shape d={dots(false)} fill="accent" stroke="card" weight={0.8} />
      <Readout plot={plot} read={read} />
    </>
  );
}

function ReportBand(band: Box) {
  const { fontSize } = useCanvas();
  return (
    <>
      <Shape d={boxesPath([band])} fill="alt" />
      <Label
        x={Math.max((band.left + band.right) / 2, fontSize * 6.5)}
        y={band.bottom - fontSize * 0.9}
        anchor="middle"
        color="accent"
      >
        {t('charts.thisReport')}
      </Label>
    </>
  );
}

function Callout({ plot, point: [x, y], children }: { plot: Box; point: Point; children: string }) {
  const { fontSize } = useCanvas();
  const top = plot.top - fontSize * 0.8;
  return (
    <>
      <Shape d={down(x, top + fontSize * 0.7, y)} stroke="text" weight={0.8} />
      <Label
        x={clamp(x + 4, plot.left + textWidth(children, fontSize * 1.1), plot.right)}
        y={top}
        anchor="end"
        color="text"
        bold
      >
        {children}
      </Label>
    </>
  );
}
