import { useCalendars, useLocales } from 'expo-localization';
import { useContext } from 'react';
import { UserContext } from '@/context/account';
import type { Format } from '@/lib/format';
import { phoneFormat, phoneUnits } from '@/services/phoneLocale';

/** The user's units, or the region's before sign-in, with the phone's locale and clock. */
export function useFormat(): Format {
  const units = useContext(UserContext)?.units ?? phoneUnits();
  return phoneFormat(units, useLocales(), useCalendars());
}
