import { router } from 'expo-router';
import { useState } from 'react';
import { BackHeader, DateStepper, EmptyState, Hint, QueryView, Screen } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useActivity } from '@/hooks/useActivity';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useSensorStatus } from '@/hooks/useSensorStatus';
import { shiftDay, type Day } from '@/lib/days';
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
  const { name, birthDate } = useBaby();
  const format = useFormat();
  const today = useToday();
  const [picked, pick] = useState<Day | null>(null);
  const day = picked ?? today;
  const isToday = day === today;
  const query = useActivity(day);

  const header = (
    <>
      <BackHeader title={t('insights.title')} subtitle={t('insights.subtitle', { name })} />
      <DateStepper
        label={format.date(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekdayLong' : 'weekdayYear')}
        day={day}
        min={birthDate}
        max={today}
        onPick={pick}
        onPrevious={day > birthDate ? () => pick(shiftDay(day, -1)) : undefined}
        onNext={day < today ? () => pick(shiftDay(day, 1)) : undefined}
      />
    </>
  );
  return (
    <Screen header={header}>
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
