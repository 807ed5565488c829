import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { t } from '@/locales';
import { dayOf, daysBetween, dayStart, type Day } from '../days';

// Families and clinics count in weeks at first, then in months, then in years.
const WEEKS_UNTIL_MONTH = 6;
const MONTHS_UNTIL_MONTH = 24;

function ageOn(birthDate: Day, when: Day) {
  const day = when < birthDate ? birthDate : when;
  const monthsAfterBirth = (months: number) => dayOf(addMonths(dayStart(birthDate), months));
  const calendarMonths = differenceInCalendarMonths(dayStart(day), dayStart(birthDate));
  const months = monthsAfterBirth(calendarMonths) > day ? calendarMonths - 1 : calendarMonths;
  const days = daysBetween(birthDate, day);
  return {
    days,
    weeks: Math.floor(days / 7),
    months,
    years: Math.floor(months / 12),
    daysIntoMonth: daysBetween(monthsAfterBirth(months), day),
  };
}

function inWords(...counts: [unit: 'days' | 'weeks' | 'months' | 'years', count: number][]): string {
  const words = counts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`format.${unit}`, { count }));
  return words.join(' ') || t('format.newborn');
}

export const ageFormats = {
  /** "3 months 24 days" */
  age(birthDate: Day, day: Day): string {
    const { years, months, daysIntoMonth } = ageOn(birthDate, day);
    if (months < MONTHS_UNTIL_MONTH) return inWords(['months', months], ['days', daysIntoMonth]);
    return inWords(['years', years], ['months', months % 12]);
  },

  /** "16 weeks 3 days" */
  ageInWeeks(birthDate: Day, day: Day): string {
    const { weeks, days } = ageOn(birthDate, day);
    return inWords(['weeks', weeks], ['days', days % 7]);
  },

  /** "16 weeks" */
  ageBrief(birthDate: Day, day: Day): string {
    const { years, months, weeks, days } = ageOn(birthDate, day);
    if (weeks < 2) return inWords(['days', days]);
    if (months < WEEKS_UNTIL_MONTH) return inWords(['weeks', weeks]);
    return inWords(months < MONTHS_UNTIL_MONTH ? ['months', months] : ['years', years]);
  },

  /** "16 w 2 d" */
  ageShort(birthDate: Day, day: Day): string {
    const { years, months, weeks, days, daysIntoMonth } = ageOn(birthDate, day);
    if (days === 0) return t('format.birth');
    if (months < WEEKS_UNTIL_MONTH) return t('format.weeksAndDays', { weeks, days: days % 7 });
    if (months < MONTHS_UNTIL_MONTH) return t('format.monthsAndDays', { months, days: daysIntoMonth });
    return t('format.yearsAndMonths', { years, months: months % 12 });
  },
};
