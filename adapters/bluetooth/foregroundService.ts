import { Mutex } from 'async-mutex';
import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { t } from '@/locales';
import { palettes } from '@/theme';

/** The task only has to stay pending: that keeps the process and its timers running. */
const untilStopped = () => new Promise<void>(() => {});

/**
 * Android ends a background app, and its Bluetooth connections with it, unless a foreground
 * service runs. Returns the switch for one. iOS has a background mode instead.
 */
export function createForegroundService(): (needed: boolean) => void {
  if (Platform.OS !== 'android') return () => {};
  const turns = new Mutex();
  let wanted = false;

  async function apply() {
    if (wanted === BackgroundService.isRunning()) return;
    if (!wanted) return BackgroundService.stop();
    // Android 12 refuses a start from the background, and the library would not report it.
    if (AppState.currentState !== 'active') return;
    await BackgroundService.start(untilStopped, {
      taskName: 'monitoring',
      taskTitle: t('sensors.service.title'),
      taskDesc: t('sensors.service.detail'),
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: palettes.light.accent,
      foregroundServiceType: ['connectedDevice'],
    });
  }

  const update = () => void turns.runExclusive(apply).catch(console.error);
  AppState.addEventListener('change', update);

  return (needed) => {
    wanted = needed;
    update();
  };
}
