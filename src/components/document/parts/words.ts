import type { Day } from '@/lib/days';
import type { Format } from '@/lib/format';
import { t } from '@/locales';
import type { Brief } from '../section';

const DAY_MINUTES = 24 * 60;

export const daysText = (count: number) => t('format.days', { count });

/** Hours and minutes, or whole days once those are too many to picture. */
export const lengthText = (format: Format, minutes: number) =>
  minutes < 4 * DAY_MINUTES ? format.duration(minutes) : daysText(Math.round(minutes / DAY_MINUTES));

/** In a range of over a year, a day and month alone could mean two dates. */
export const needsYear = ({ frame }: Brief) => frame.days.length > 365;

export const dateText = (brief: Brief, when: Day | number) =>
  brief.format.date(when, needsYear(brief) ? 'dayMonthYear' : 'dayMonth');
