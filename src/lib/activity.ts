import { sum } from 'd3-array';
import { MINUTE, SECOND, type Span } from './days';

/** In the order in which they are shown. */
export const ACTIVITIES = ['sleeping', 'feeding', 'playing', 'untracked'] as const;
export type ActivityKind = (typeof ACTIVITIES)[number];

export interface ActivitySpan extends Span {
  kind: ActivityKind;
}

export interface Activity {
  minutes: Record<ActivityKind, number>;
  /** The day's minutes, or today's so far. The four kinds add up to it. */
  total: number;
  timeline: ActivitySpan[];
}

interface DayContents {
  day: Span;
  feeds: Span[];
  sleeps: Span[];
  /** The seconds of the body samples, in order. */
  sampleTimes: number[];
}

/** Samples this close follow each other, even if a second's drift has made them skip a minute of the clock. */
const NEXT_SAMPLE_SECONDS = 70;

/** Each minute counts once: as feeding, else sleeping, else playing if it has a body sample. */
export function timelineOf({ day, feeds, sleeps, sampleTimes }: DayContents): ActivitySpan[] {
  const minuteOf = (instant: number) => Math.max(0, (instant - day.startAt) / MINUTE);
  const kinds = Array<ActivityKind>(minuteOf(day.endAt)).fill('untracked');

  sampleTimes.forEach((ts, index) => {
    const next = sampleTimes[index + 1] ?? Infinity;
    const until = next - ts <= NEXT_SAMPLE_SECONDS ? next : ts;
    kinds.fill('playing', Math.floor(minuteOf(ts * SECOND)), Math.floor(minuteOf(until * SECOND)) + 1);
  });
  const paint = (kind: ActivityKind, { startAt, endAt }: Span) =>
    kinds.fill(kind, Math.round(minuteOf(startAt)), Math.round(minuteOf(endAt)));
  for (const sleep of sleeps) paint('sleeping', sleep);
  for (const feed of feeds) paint('feeding', feed);

  const timeline: ActivitySpan[] = [];
  kinds.forEach((kind, minute) => {
    const startAt = day.startAt + minute * MINUTE;
    const last = timeline[timeline.length - 1];
    if (last?.kind === kind) last.endAt += MINUTE;
    else timeline.push({ kind, startAt, endAt: startAt + MINUTE });
  });
  return timeline;
}

/** A sleep ends with the minute that its last sample begins, so on the clock's minutes it can end this far ahead. */
const SESSION_LEAD = 2 * MINUTE;

/** A day's split, which stops at the present minute. A session in progress is whole, as on its own tab. */
export function splitUntil(wholeDay: ActivitySpan[], now: number): Activity {
  const minute = Math.floor(now / MINUTE) * MINUTE;
  const sessionEnds = wholeDay
    .filter(
      ({ kind, endAt }) => (kind === 'sleeping' || kind === 'feeding') && endAt <= minute + SESSION_LEAD,
    )
    .map(({ endAt }) => endAt);
  const until = Math.max(minute, ...sessionEnds);
  const timeline = wholeDay
    .filter((span) => span.startAt < until)
    .map((span) => ({ ...span, endAt: Math.min(span.endAt, until) }));
  const minutes = { sleeping: 0, feeding: 0, playing: 0, untracked: 0 };
  for (const { kind, startAt, endAt } of timeline) minutes[kind] += (endAt - startAt) / MINUTE;
  return { minutes, total: sum(Object.values(minutes)), timeline };
}
