import type { Quantity } from '@/lib/units';
import { BottomAxis, SideAxis } from './parts/Axes';
import { Shape, useCanvas } from './parts/canvas';
import { hourScale } from './parts/clock';
import { Hatching, LimitLines, limitMargins, type Limits } from './parts/marks';
import { bandPath, dotsPath, linePath, lonePoints, type Point } from './parts/paths';
import { columnsOf } from './parts/periods';
import { plotOf } from './parts/plot';
import { vitalScale, type Spread } from './parts/vitalScale';

interface TypicalDayChartProps {
  /** One for each hour from midnight. */
  hours: readonly Spread[];
  quantity: Quantity;
  limits?: Limits;
  /** It stands to the right of a chart of the same readings and height, and repeats none of its labels. */
  sharesAxis?: boolean;
}

/** A vital's lowest, mean and highest reading for each hour on the clock. */
export function TypicalDayChart({ hours, quantity, limits, sharesAxis }: TypicalDayChartProps) {
  const canvas = useCanvas();
  const plot = plotOf(canvas, { left: sharesAxis ? 1.6 : undefined, ...limitMargins('beside') });
  const columns = columnsOf(plot, hours.length);
  const { y, ticks } = vitalScale(
    canvas,
    plot,
    quantity,
    hours.flatMap(({ min, max }) => [min, max]),
    limits,
  );
  const means = hours.map(({ mean }, hour): Point | null =>
    mean === null ? null : [columns.x(hour), y(mean)],
  );
  const band = bandPath(
    hours.map(({ min, max }, hour) =>
      min === null || max === null ? null : [columns.x(hour), y(min), y(max)],
    ),
  );
  return (
    <>
      <SideAxis plot={plot} ticks={ticks} bare={sharesAxis} />
      <Hatching boxes={columns.gaps(means)} />
      <BottomAxis plot={plot} ticks={hourScale(canvas, plot).ticks} />
      <Shape d={band} fill="band" stroke="band" weight={2} />
      <LimitLines plot={plot} y={y} quantity={quantity} limits={limits} labels="beside" />
      <Shape d={linePath(means)} stroke="vitals" weight={1.5} />
      <Shape d={dotsPath(lonePoints(means), 2.5)} fill="vitals" />
    </>
  );
}
