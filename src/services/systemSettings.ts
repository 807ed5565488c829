import { Linking, Platform } from 'react-native';

const androidPage = (action: string, since = 0) =>
  Platform.OS === 'android' && Platform.Version >= since
    ? () => void Linking.sendIntent(`android.settings.${action}`)
    : null;

/** Opens a page of the phone's settings. Null where the platform lets no app open that page. */
export const systemSettings = {
  app: Platform.OS === 'web' ? null : () => void Linking.openSettings(),
  bluetooth: androidPage('BLUETOOTH_SETTINGS'),
  location: androidPage('LOCATION_SOURCE_SETTINGS'),
  /** Without this permission, Android may deliver a scheduled notification an hour late. */
  exactAlarms: androidPage('REQUEST_SCHEDULE_EXACT_ALARM', 31),
};
