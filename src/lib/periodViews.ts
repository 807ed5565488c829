import { lastDays, shiftDay, type Day, type DayRange } from './days';

export const PERIOD_VIEWS = ['day', 'week', 'month', 'year'] as const;
export type PeriodView = (typeof PERIOD_VIEWS)[number];

const DAYS: Record<PeriodView, number> = { day: 1, week: 7, month: 30, year: 365 };

/**
 * The days that a view shows up to `last`, and the `last` of its neighbours.
 * Nothing reaches before birth or past today.
 */
export function periodWindow(view: PeriodView, last: Day, lived: DayRange) {
  const within = (day: Day) => (day > lived.to ? lived.to : day < lived.from ? lived.from : day);
  const to = within(last);
  const from = within(lastDays(DAYS[view], to).from);
  return {
    // On a phone far west of the parent's, the birth date can still be tomorrow.
    range: { from: from > to ? to : from, to },
    earlier: from > lived.from ? shiftDay(from, -1) : null,
    later: to < lived.to ? within(shiftDay(to, DAYS[view])) : null,
  };
}
