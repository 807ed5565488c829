import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from '@/locales';
import { DAY, dayOf, daysBetween, dayStart, HOUR, MINUTE, SECOND, type Day } from '../days';

/** A calendar date, or an instant on that date. */
type When = Day | number;

// Each style day first, then month first. Intl's own patterns differ from phone to phone, and Hermes has no
// formatRange, so the phone's locale chooses the order and the words stay in the app's language.
const PATTERNS = {
  day: ['d', 'd'],
  weekday: ['EEE', 'EEE'],
  month: ['MMM', 'MMM'],
  year: ['yyyy', 'yyyy'],
  monthYear: ['MMM yyyy', 'MMM yyyy'],
  dayMonth: ['d MMM', 'MMM d'],
  dayMonthYear: ['d MMM yyyy', 'MMM d, yyyy'],
  weekdayShort: ['EEE d MMM', 'EEE, MMM d'],
  weekdayYear: ['EEE d MMM yyyy', 'EEE, MMM d, yyyy'],
  weekdayLong: ['EEEE d MMMM', 'EEEE, MMMM d'],
  long: ['d MMMM yyyy', 'MMMM d, yyyy'],
} as const;

export type DateStyle = keyof typeof PATTERNS;

const asDay = (when: When): Day => (typeof when === 'string' ? when : dayOf(when));
const sameYear = (a: Day, b: Day) => a.slice(0, 4) === b.slice(0, 4);
const sameMonth = (a: Day, b: Day) => a.slice(0, 7) === b.slice(0, 7);
const through = (first: string, last: string) => `${first} – ${last}`;

const probe = (locale: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, options).format(new Date(2000, 10, 22, 13));

export function dateFormats(locale: string, chosenClock?: boolean | null) {
  const monthFirst = /11.*22/.test(probe(locale, { month: 'numeric', day: 'numeric' }));
  const uses24hourClock = chosenClock ?? probe(locale, { hour: 'numeric' }).includes('13');

  const date = (when: When, style: DateStyle = 'dayMonthYear') =>
    format(typeof when === 'string' ? dayStart(when) : when, PATTERNS[style][monthFirst ? 1 : 0]);

  const time = (instant: number) => lightFormat(instant, uses24hourClock ? 'HH:mm' : 'h:mm aaa');

  /** Says what both ends share only once: "9 – 23 Dec 2026". */
  function range(from: When, to: When, { year = true } = {}): string {
    const [first, last] = [asDay(from), asDay(to)];
    const style = year ? 'dayMonthYear' : 'dayMonth';
    if (first === last) return date(last, style);
    if (!sameYear(first, last)) return through(date(first, style), date(last, style));
    if (!sameMonth(first, last)) return through(date(first, 'dayMonth'), date(last, style));
    if (!monthFirst) return through(date(first, 'day'), date(last, style));
    return through(date(first, 'dayMonth'), lightFormat(dayStart(last), year ? 'd, yyyy' : 'd'));
  }

  return {
    uses24hourClock,
    date,
    range,
    time,
    timeRange(startAt: number, endAt: number): string {
      const halfDay = (instant: number) => lightFormat(instant, 'd a');
      const sharesSuffix = !uses24hourClock && halfDay(startAt) === halfDay(endAt);
      return through(sharesSuffix ? lightFormat(startAt, 'h:mm') : time(startAt), time(endAt));
    },
    dateTime: (instant: number, style: DateStyle = 'dayMonth') =>
      `${date(instant, style)}${monthFirst ? ',' : ''} ${time(instant)}`,

    relativeDay(when: When, now: When): string {
      const [day, today] = [asDay(when), asDay(now)];
      if (day === today) return t('common.today');
      if (daysBetween(day, today) === 1) return t('common.yesterday');
      return date(day, sameYear(day, today) ? 'weekdayShort' : 'weekdayYear');
    },

    /** An hour of the day on an axis, from 0 to 24. */
    hour(hour: number): string {
      if (uses24hourClock) return `${String(hour).padStart(2, '0')}:00`;
      return lightFormat(new Date(2000, 0, 3, hour), 'h aaa');
    },

    ago(elapsedMs: number): string {
      const whole = (length: number) => ({ count: Math.max(0, Math.floor(elapsedMs / length)) });
      if (elapsedMs < MINUTE) return t('format.secondsAgo', whole(SECOND));
      if (elapsedMs < HOUR) return t('format.minutesAgo', whole(MINUTE));
      if (elapsedMs < DAY) return t('format.hoursAgo', whole(HOUR));
      return t('format.daysAgo', whole(DAY));
    },
  };
}
