import { lastDays, MINUTE, SECOND, shiftDay, type Day, type DayRange, type Span } from './days';
import { POSITIONS, type Position, type Sample } from './samples';

export const VITAL_VIEWS = ['day', 'week', 'month', 'year'] as const;
export type VitalView = (typeof VITAL_VIEWS)[number];

const DAYS: Record<VitalView, number> = { day: 1, week: 7, month: 30, year: 365 };

/**
 * The days that a view shows up to `last`, and the `last` of its neighbours.
 * Nothing reaches before birth or past today.
 */
export function vitalWindow(view: VitalView, last: Day, lived: DayRange) {
  const within = (day: Day) => (day > lived.to ? lived.to : day < lived.from ? lived.from : day);
  const to = within(last);
  const from = within(lastDays(DAYS[view], to).from);
  return {
    range: { from, to },
    earlier: from > lived.from ? shiftDay(from, -1) : null,
    later: to < lived.to ? within(shiftDay(to, DAYS[view])) : null,
  };
}

/** A sample this soon after another continues its span. */
const NEXT_SAMPLE = 1.5 * MINUTE;

/** Each unbroken time in one position. Samples come oldest first, and each stands for a minute. */
export function positionSpans(samples: readonly Sample[]) {
  const spans: (Span & { position: Position })[] = [];
  for (const sample of samples) {
    const position = POSITIONS[sample.position ?? -1];
    if (!position) continue;
    const at = sample.ts * SECOND;
    const last = spans.at(-1);
    if (last?.position === position && at - (last.endAt - MINUTE) <= NEXT_SAMPLE) last.endAt = at + MINUTE;
    else spans.push({ position, startAt: at, endAt: at + MINUTE });
  }
  return spans;
}
