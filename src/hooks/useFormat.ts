import { useContext, useSyncExternalStore } from 'react';
import { UserContext } from '@/context/account';
import type { Format } from '@/lib/format';
import { onPhoneFormatChange, phoneFormat, phoneUnits } from '@/services/phoneLocale';

/** The user's units, or the region's before sign-in, with the phone's locale and clock. */
export function useFormat(): Format {
  const units = useContext(UserContext)?.units ?? phoneUnits();
  return useSyncExternalStore(onPhoneFormatChange, () => phoneFormat(units));
}
