import { MINUTE, type Span } from '@/lib/days';
import { t } from '@/locales';
import { BottomAxis } from './parts/Axes';
import { useCanvas } from './parts/canvas';
import { clockScale } from './parts/clock';
import { Lanes, lanePlot, readLanes, type Lane } from './parts/lanes';
import { Hatching } from './parts/marks';
import { Readout } from './parts/Readout';
import { uncovered } from './parts/time';

interface SpanTimelineProps {
  from: number;
  to: number;
  /** The present. Later time is left blank, since it is no gap. */
  until?: number;
  lanes: readonly Lane[];
}

/** One named lane for each state, such as a position or an activity. Time in no lane is hatched. */
export function SpanTimeline({ from, to, until = to, lanes }: SpanTimelineProps) {
  const canvas = useCanvas();
  const plot = lanePlot(canvas, lanes);
  const { x, ticks } = clockScale(canvas, plot, from, to);
  const spans: Span[] = lanes.flatMap((lane) => lane.spans).sort((a, b) => a.startAt - b.startAt);
  const gaps = uncovered(spans, { startAt: from, endAt: Math.min(to, until) }, 2 * MINUTE);

  const read = (touchX: number) => {
    const at = x.invert(touchX);
    if (at > until) return;
    const words = readLanes(canvas, lanes, at) ?? {
      title: t('charts.notTracked'),
      detail: canvas.format.time(at),
    };
    return { x: touchX, ...words };
  };

  return (
    <>
      <Hatching boxes={gaps.map((gap) => ({ ...plot, left: x(gap.startAt), right: x(gap.endAt) }))} />
      <Lanes plot={plot} x={x} lanes={lanes} />
      <BottomAxis plot={plot} ticks={ticks} />
      <Readout plot={plot} read={read} />
    </>
  );
}
