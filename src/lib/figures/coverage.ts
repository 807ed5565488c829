import { MINUTE, type Span } from '../days';
import type { MinuteRuns } from '../summaries';
import { minutesOf, overlapOf } from './frame';
import type { Coverage, Frame, Period } from './types';

const FULL_DAY_SHARE = 0.8;
const LONGEST_PAUSE = 5 * MINUTE;

export const isFullDay = (day: Span, trackedMinutes: number): boolean =>
  trackedMinutes / minutesOf(day) >= FULL_DAY_SHARE;

export const spansOfRuns = (day: Span, runs: MinuteRuns = []): Span[] =>
  runs.map((run) => ({ startAt: day.startAt + run[0] * MINUTE, endAt: day.startAt + run[1] * MINUTE }));

/** Takes each day's tracked spans in order of their start. They may overlap each other and the day's ends. */
export function coverageOf(frame: Frame, tracked: Span[][]): Coverage {
  const gaps: Span[] = [];
  let reached = frame.lived.startAt;
  const noteGapUntil = (endAt: number) => {
    if (endAt - reached > LONGEST_PAUSE) gaps.push({ startAt: reached, endAt });
  };

  const dayMinutes = frame.days.map((day, index) => {
    let covered = 0;
    for (const span of tracked[index]!) {
      const startAt = Math.max(span.startAt, day.startAt, reached);
      const endAt = Math.min(span.endAt, day.endAt, frame.lived.endAt);
      if (endAt <= startAt) continue;
      noteGapUntil(startAt);
      covered += endAt - startAt;
      reached = endAt;
    }
    return covered / MINUTE;
  });
  noteGapUntil(frame.lived.endAt);

  const minutesIn = ({ offset, days }: Period) =>
    dayMinutes.slice(offset, offset + days).reduce((total, minutes) => total + minutes);
  const shareOf = (period: Period) => {
    const lived = minutesOf(overlapOf(period, frame.lived));
    return lived > 0 ? minutesIn(period) / lived : null;
  };
  return {
    minutes: minutesIn(frame.whole),
    share: shareOf(frame.whole) ?? 0,
    dayMinutes,
    fullDays: frame.days.filter((day, index) => isFullDay(day, dayMinutes[index]!)).length,
    series: frame.series.map(shareOf),
    gaps,
  };
}
