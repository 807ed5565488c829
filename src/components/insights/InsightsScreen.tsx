import { router } from 'expo-router';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { BackHeader, EmptyState, Hint, QueryView, Screen } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useActivity } from '@/hooks/useActivity';
import { usePeriod } from '@/hooks/usePeriod';
import { useSensorStatus } from '@/hooks/useSensorStatus';
import { t } from '@/locales';
import { SplitCard } from './SplitCard';
import { TimelineCard } from './TimelineCard';

function NothingTracked({ isToday }: { isToday: boolean }) {
  const { id, name } = useBaby();
  const { body, isPending } = useSensorStatus(id);
  const pair = { label: t('insights.empty.pair'), onPress: () => router.push('/pairing') };
  return (
    <EmptyState
      icon="chart-donut"
      title={t(isToday ? 'insights.empty.titleToday' : 'insights.empty.title')}
      message={t('insights.empty.message', { name })}
      action={body || isPending ? undefined : pair}
    />
  );
}

export function InsightsScreen() {
  const { name } = useBaby();
  const period = usePeriod('day');
  const day = period.range.to;
  const isToday = day === period.lived.to;
  const query = useActivity(day);
  return (
    <Screen header={<BackHeader title={t('insights.title')} subtitle={t('insights.subtitle', { name })} />}>
      <PeriodPicker period={period} />
      <QueryView query={query} height={340}>
        {(activity) => (
          <>
            {activity.total > 0 && (
              <SplitCard title={t(isToday ? 'insights.soFar' : 'insights.wholeDay')} activity={activity} />
            )}
            {activity.minutes.untracked < activity.total ? (
              <TimelineCard day={day} timeline={activity.timeline} />
            ) : (
              <NothingTracked isToday={isToday} />
            )}
          </>
        )}
      </QueryView>
      <Hint>{t('insights.method')}</Hint>
    </Screen>
  );
}
