import { router } from 'expo-router';
import { EmptyState } from '@/components/shared';
import { useBaby } from '@/context/baby';
import type { Period } from '@/hooks/usePeriod';
import { useSensorStatus } from '@/hooks/useSensorStatus';
import { t } from '@/locales';

const SOURCES = {
  feeding: { sensor: 'bottle', icon: 'baby-bottle-outline' },
  sleep: { sensor: 'body', icon: 'weather-night' },
} as const;

export function NoneYet({ subject }: { subject: keyof typeof SOURCES }) {
  const { sensor, icon } = SOURCES[subject];
  const status = useSensorStatus(useBaby().id);
  const pair = {
    label: t(`${subject}.pair`),
    icon: 'bluetooth',
    onPress: () => router.navigate('/pairing'),
  } as const;
  return (
    <EmptyState
      icon={icon}
      tone={subject}
      title={t(`${subject}.emptyTitle`)}
      message={t(`${subject}.emptyMessage`)}
      action={status[sensor] || status.isPending ? undefined : pair}
    />
  );
}

/** For a list that was stepped back to before its first session. */
export function NothingEarlier({ period: { show, lived } }: { period: Period }) {
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('sessions.nothingEarlier')}
      message={t('sessions.chooseLater')}
      action={{ label: t('sessions.goToToday'), onPress: () => show(lived.to) }}
    />
  );
}
