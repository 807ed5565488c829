import { router } from 'expo-router';
import { Banner, ListRow, RowGroup, SectionTitle, useToast } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useNotifications } from '@/hooks/useNotifications';
import { useSensorStatus } from '@/hooks/useSensorStatus';
import { failureMessage } from '@/lib/failure';
import { t } from '@/locales';

export function PermissionBanner() {
  const { permission, ask, openSettings } = useNotifications();
  if (permission === undefined || permission === 'granted') return null;
  const toSettings = openSettings ? { label: t('common.openSettings'), onPress: openSettings } : undefined;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t(`notify.permission.${permission}.title`)}
      detail={t(`notify.permission.${permission}.detail`)}
      action={
        permission === 'undetermined' ? { label: t('notify.permission.allow'), onPress: ask } : toSettings
      }
    />
  );
}

/** Says so when alerts cannot start, or cannot wake this phone. */
export function SensorBanner() {
  const { body, isPending } = useSensorStatus(useBaby().id);
  if (isPending || body?.onThisPhone) return null;
  return body ? (
    <Banner
      tone="vitals"
      icon="cellphone-information"
      title={t('notify.elsewhere.title')}
      detail={t('notify.elsewhere.detail')}
    />
  ) : (
    <Banner
      tone="vitals"
      icon="bluetooth"
      title={t('notify.noSensor.title')}
      detail={t('notify.noSensor.detail')}
      action={{ label: t('notify.noSensor.pair'), onPress: () => router.push('/pairing') }}
    />
  );
}

export function PhoneChecks() {
  const { sendTest, openAlarmSettings } = useNotifications();
  const toast = useToast();
  const test = () =>
    sendTest()
      .then((sent) => t(sent ? 'notify.phone.testSent' : 'notify.phone.testBlocked'), failureMessage)
      .then((outcome) => toast(outcome));
  return (
    <>
      <SectionTitle title={t('notify.phone.title')} />
      <RowGroup>
        <ListRow
          chevron
          icon="bell-ring-outline"
          title={t('notify.phone.test')}
          detail={t('notify.phone.testDetail')}
          onPress={test}
        />
        {openAlarmSettings && (
          <ListRow
            chevron
            icon="alarm"
            title={t('notify.phone.alarms')}
            detail={t('notify.phone.alarmsDetail')}
            onPress={openAlarmSettings}
          />
        )}
      </RowGroup>
    </>
  );
}
