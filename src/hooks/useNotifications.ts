import { useNotificationPermission } from '@/context/monitor';
import { t } from '@/locales';
import { notifications } from '@/services/notify/notifications';
import { systemSettings } from '@/services/systemSettings';

/** This phone's notifications. An opener of settings is null where the platform has no such page. */
export function useNotifications() {
  const { data: permission, refetch } = useNotificationPermission();

  async function ask() {
    await notifications.ask();
    return (await refetch()).data;
  }

  return {
    permission,
    ask,
    openSettings: systemSettings.app,
    openAlarmSettings: systemSettings.exactAlarms,
    /** Gives false if the phone would not show it. */
    async sendTest() {
      const answer = await ask();
      if (answer !== 'granted' && answer !== 'quiet') return false;
      await notifications.show({ id: 'test', title: t('alerts.test.title'), body: t('alerts.test.body') });
      return true;
    },
  };
}
