import { MINUTE, type Span } from '@/lib/days';
import { t } from '@/locales';
import { BottomAxis } from './parts/Axes';
import { useCanvas } from './parts/canvas';
import { clockScale } from './parts/clock';
import { Lanes, lanePlot, readLanes, type Lane } from './parts/lanes';
import { AlertMarks, Hatching } from './parts/marks';
import { Readout } from './parts/Readout';
import { uncovered } from './parts/time';

interface SpanTimelineProps {
  from: number;
  to: number;
  /** The present. Later time is left blank, since it is no gap. */
  until?: number;
  lanes: readonly Lane[];
  alerts?: readonly { at: number }[];
}

/** One named lane for each state, such as a position or an activity. Time in no lane is hatched. */
export function SpanTimeline({ from, to, until = to, lanes, alerts = [] }: SpanTimelineProps) {
  const canvas = useCanvas();
  const plot = lanePlot(canvas, lanes, alerts.length > 0 ? 1.2 : undefined);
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
      <AlertMarks marks={alerts.map(({ at }) => ({ x: x(Math.max(from, at)), y: plot.top - 7 }))} />
      <Readout plot={plot} read={read} />
    </>
  );
}
