import { getCalendars, getLocales } from 'expo-localization';
import { createFormat, type Format } from '@/lib/format';
import { paperForRegion, unitsForRegion, type Units } from '@/lib/units';

export const phoneUnits = () => unitsForRegion(getLocales()[0].regionCode);
export const phonePaper = () => paperForRegion(getLocales()[0].regionCode);

const formats = new Map<string, Format>();

/** These units with the phone's locale and clock. All callers share one, and so share its Intl formatters. */
export function phoneFormat(
  units: Units,
  [{ languageTag: locale }] = getLocales(),
  [{ uses24hourClock }] = getCalendars(),
): Format {
  const key = `${units} ${locale} ${uses24hourClock}`;
  const format = formats.get(key) ?? createFormat({ units, locale, uses24hourClock });
  formats.set(key, format);
  return format;
}
