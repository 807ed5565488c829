import type { Units } from '../units';
import { ageFormats } from './ages';
import { dateFormats } from './dates';
import { numberFormats } from './numbers';
import { quantityFormats } from './quantities';

export type { Part } from './quantities';

export interface FormatSettings {
  units: Units;
  /** A language tag such as `en-GB`. It sets the decimal mark and the order of day and month. */
  locale: string;
  /** Where the phone does not say, the locale's habit. */
  uses24hourClock?: boolean | null;
}

/** How one person reads numbers, quantities, dates and ages, on screen and in a report. Make it once. */
export function createFormat({ units, locale, uses24hourClock }: FormatSettings) {
  const numbers = numberFormats(locale);
  return {
    units,
    ...numbers,
    ...quantityFormats(units, numbers),
    ...dateFormats(locale, uses24hourClock),
    ...ageFormats,
  };
}

export type Format = ReturnType<typeof createFormat>;
