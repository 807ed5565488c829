import { least } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { MINUTE, SECOND } from '@/lib/days';
import { t } from '@/locales';
import { BottomAxis, SideAxis } from './parts/Axes';
import { Shape, useCanvas } from './parts/canvas';
import { Hatching } from './parts/marks';
import { bandPath, dotsPath, linePath, lonePoints, type Point } from './parts/paths';
import { plotOf, valueScale } from './parts/plot';
import { Readout } from './parts/Readout';
import { breakAtGaps, uncovered, type TimedValue } from './parts/time';

const LONGEST_STEP = 15 * SECOND;

/** A bottle feed's flow, over the minutes since it began. */
export function FlowChart({ points }: { points: readonly TimedValue[] }) {
  const canvas = useCanvas();
  const { format } = canvas;
  const plot = plotOf(canvas);
  const startAt = points[0]?.at ?? 0;
  const endAt = points[points.length - 1]?.at ?? 0;
  const minutes = scaleLinear([0, Math.max(1, (endAt - startAt) / MINUTE)], [plot.left, plot.right]);
  const x = (at: number) => minutes((at - startAt) / MINUTE);
  const { y, ticks } = valueScale(
    canvas,
    plot,
    'flow',
    points.map(({ value }) => value),
    { fromZero: true },
  );

  const line = breakAtGaps(points, LONGEST_STEP).map(
    (point): Point | null => point && [x(point.at), y(point.value)],
  );
  const gaps = uncovered(
    points.map(({ at }) => ({ startAt: at, endAt: at })),
    { startAt, endAt },
    LONGEST_STEP,
  );
  const times = minutes.ticks(4).filter(Number.isInteger);

  const read = (touchX: number) => {
    const point = least(points, ({ at }) => Math.abs(x(at) - touchX));
    return (
      point && {
        x: x(point.at),
        y: y(point.value),
        title: format.quantity('flow', point.value),
        detail: format.time(point.at),
      }
    );
  };

  return (
    <>
      <Shape
        d={bandPath(line.map((point) => point && [point[0], plot.bottom, point[1]]))}
        fill="feedingTint"
      />
      <SideAxis plot={plot} ticks={ticks} />
      <Hatching boxes={gaps.map((gap) => ({ ...plot, left: x(gap.startAt), right: x(gap.endAt) }))} />
      <BottomAxis
        plot={plot}
        ticks={times.map((minute) => ({
          x: minutes(minute),
          label: minute ? format.quantity('minutes', minute) : t('charts.start'),
        }))}
      />
      <Shape d={linePath(line)} stroke="feeding" weight={1.2} />
      <Shape d={dotsPath(lonePoints(line), 1.8)} fill="feeding" />
      <Readout plot={plot} read={read} />
    </>
  );
}
