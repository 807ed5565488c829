import { EmptyState } from '@/components/shared';
import type { Period } from '@/hooks/usePeriod';
import { t } from '@/locales';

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
