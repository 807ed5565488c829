import { pairs } from 'd3-array';
import { MINUTE } from '@/lib/days';
import type { Sleep } from '@/lib/records';
import type { Stage } from '@/lib/samples';
import { stageSpans } from '@/lib/sleep';
import { t } from '@/locales';
import { BottomAxis } from './parts/Axes';
import { Label, Shape, useCanvas } from './parts/canvas';
import { clockScale } from './parts/clock';
import { laneMiddle, lanePlot, Lanes, readLanes, type Lane } from './parts/lanes';
import { across, down } from './parts/paths';
import { Readout } from './parts/Readout';
import { textWidth } from './parts/textWidth';

type DrawnSleep = Pick<Sleep, 'startAt' | 'endAt' | 'stages' | 'score'>;

const TOP_DOWN: Stage[] = ['awake', 'rem', 'light', 'deep'];

/** A stage's name and colours. Awake is the palest, so it has an outline. */
export const stageLook = (stage: Stage): Omit<Lane, 'spans'> => ({
  label: t(`charts.stages.${stage}`),
  color: stage,
  outline: stage === 'awake' ? 'awakeOutline' : undefined,
});

interface HypnogramProps {
  /** Oldest first. */
  sleeps: readonly DrawnSleep[];
  /** Writes each sleep's length and score over it. */
  captioned?: boolean;
}

export function Hypnogram({ sleeps, captioned }: HypnogramProps) {
  const canvas = useCanvas();
  const spans = sleeps.flatMap(stageSpans);
  const lanes: Lane[] = spans.length
    ? TOP_DOWN.map((stage) => ({ ...stageLook(stage), spans: spans.filter((span) => span.stage === stage) }))
    : [{ label: t('charts.asleep'), color: 'diarySleep', spans: sleeps }];
  const plot = lanePlot(canvas, lanes, captioned ? 2.1 : undefined);
  const [from, to] = [sleeps[0]?.startAt ?? 0, sleeps[sleeps.length - 1]?.endAt ?? 0];
  const { x, ticks } = clockScale(canvas, plot, from, to);

  const level = (stage: Stage) => laneMiddle(plot, lanes.length, TOP_DOWN.indexOf(stage));
  const steps = pairs(spans).map(([a, b]) =>
    a.endAt === b.startAt ? down(x(b.startAt), level(a.stage), level(b.stage)) : '',
  );

  const read = (touchX: number) => {
    const words = readLanes(canvas, lanes, Math.min(x.invert(touchX), to - 1));
    return words && { x: touchX, ...words };
  };

  return (
    <>
      <Shape d={steps.join('')} stroke="diarySleep" weight={0.6} />
      <Lanes plot={plot} x={x} lanes={lanes} />
      <BottomAxis plot={plot} ticks={ticks} />
      {captioned &&
        sleeps.map((sleep) => (
          <Caption key={sleep.startAt} sleep={sleep} left={x(sleep.startAt)} right={x(sleep.endAt)} />
        ))}
      <Readout plot={plot} read={read} />
    </>
  );
}

function Caption({ sleep, left, right }: { sleep: DrawnSleep; left: number; right: number }) {
  const { format, fontSize } = useCanvas();
  const duration = format.duration((sleep.endAt - sleep.startAt) / MINUTE);
  const choices = [t('charts.scoredSleep', { duration, score: sleep.score }), duration];
  const text = choices.find((choice) => textWidth(choice, fontSize) <= right - left + 4);
  const y = fontSize * 1.5;
  return (
    <>
      <Shape d={across(y, left, right) + down(left, y, y + 4) + down(right, y, y + 4)} stroke="outline" />
      {text && (
        <Label x={(left + right) / 2} y={fontSize * 0.7} anchor="middle" color="text">
          {text}
        </Label>
      )}
    </>
  );
}
