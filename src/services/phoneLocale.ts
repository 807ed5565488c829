import { getCalendars, getLocales } from 'expo-localization';
import isEqual from 'lodash.isequal';
import { AppState } from 'react-native';
import { createFormat, type Format } from '@/lib/format';
import { paperForRegion, unitsForRegion, type Units } from '@/lib/units';

export const phoneUnits = () => unitsForRegion(getLocales()[0].regionCode);
export const phonePaper = () => paperForRegion(getLocales()[0].regionCode);

const readSettings = () => ({
  locale: getLocales()[0].languageTag,
  uses24hourClock: getCalendars()[0].uses24hourClock,
});

// Asking the phone is too slow to do for each row of a list, and its settings change only while the app is away.
let settings = readSettings();
let formats: Partial<Record<Units, Format>> = {};
const listeners = new Set<() => void>();

AppState.addEventListener('change', () => {
  const current = readSettings();
  if (isEqual(current, settings)) return;
  settings = current;
  formats = {};
  listeners.forEach((listener) => listener());
});

/** These units with the phone's locale and clock. All callers share one, and so share its Intl formatters. */
export const phoneFormat = (units: Units): Format =>
  (formats[units] ??= createFormat({ units, ...settings }));

export function onPhoneFormatChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
