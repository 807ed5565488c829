import { MINUTE, SECOND, type Span } from '../days';
import { STAGES, type Sample } from '../samples';
import { NO_STAGE, sleepScore, STAGE_LETTERS, countStages, type StageMinutes } from './stages';

const CLOSING_MINUTES = 15;
const SHORTEST_MINUTES = 20;
const AWAKE = STAGES.indexOf('awake');

/** How long after its end a sleep can still go on: its awake minutes, each after the longest gap allowed. */
export const SLEEP_REACH = CLOSING_MINUTES * CLOSING_MINUTES * MINUTE;
export const SHORTEST_SLEEP = SHORTEST_MINUTES * MINUTE;

export interface SleepSession extends Span, StageMinutes {
  ongoing: boolean;
  score: number;
  stages: string;
}

interface Trace {
  startAt: number;
  letters: string[];
  /** The minutes up to and including the last one asleep. */
  length: number;
  awakeRun: number;
}

const minuteOf = (trace: Trace, instant: number) => Math.round((instant - trace.startAt) / MINUTE);

const isOpenAt = (trace: Trace, instant: number) =>
  trace.awakeRun < CLOSING_MINUTES && minuteOf(trace, instant) - trace.letters.length < CLOSING_MINUTES;

function traceStages(samples: Sample[]): Trace[] {
  const traces: Trace[] = [];
  let trace: Trace | undefined;
  for (const { ts, stage } of samples) {
    if (stage === null) continue;
    const at = ts * SECOND;
    if (!trace || !isOpenAt(trace, at)) {
      if (stage === AWAKE) continue;
      trace = { startAt: at, letters: [], length: 0, awakeRun: 0 };
      traces.push(trace);
    }
    const minute = minuteOf(trace, at);
    if (minute < trace.letters.length) continue;
    while (trace.letters.length < minute) trace.letters.push(NO_STAGE);
    trace.letters.push(STAGE_LETTERS.charAt(stage));
    trace.awakeRun = stage === AWAKE ? trace.awakeRun + 1 : 0;
    if (stage !== AWAKE) trace.length = trace.letters.length;
  }
  return traces;
}

/** The sleeps in samples that are sorted by time. One that may yet go on at `now` is kept however short it is. */
export function traceSleeps(samples: Sample[], now: number): SleepSession[] {
  return traceStages(samples).flatMap((trace, index, traces) => {
    const { startAt, length } = trace;
    const ongoing = index === traces.length - 1 && isOpenAt(trace, now);
    if (!ongoing && length < SHORTEST_MINUTES) return [];
    const stages = trace.letters.slice(0, length).join('');
    const minutes = countStages(stages);
    return [
      { startAt, endAt: startAt + length * MINUTE, ongoing, stages, score: sleepScore(minutes), ...minutes },
    ];
  });
}
