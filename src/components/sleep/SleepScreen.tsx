import { router } from 'expo-router';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { BabyHeader, HeaderFigure } from '@/components/sessions/BabyHeader';
import { DayListScreen } from '@/components/sessions/DayListScreen';
import { NothingEarlier } from '@/components/sessions/NothingEarlier';
import { ScoreTrend, TREND_HEIGHT, TREND_VIEWS } from '@/components/sessions/ScoreTrend';
import { EmptyState, QueryView } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useLatestSessions } from '@/hooks/useLatest';
import { useToday } from '@/hooks/useNow';
import { usePeriod } from '@/hooks/usePeriod';
import { useSensorStatus } from '@/hooks/useSensorStatus';
import { useSleepDays, useSleepFigures } from '@/hooks/useSessions';
import { t } from '@/locales';
import { SleepRow } from './SleepRow';
import { StageLegend } from './stages';

function SleepHeader() {
  const format = useFormat();
  const today = useToday();
  // A day without data has no figure: the sensor may have been off, so it is not a day without sleep.
  const totals = useSleepFigures({ from: today, to: today }).data?.byDay[0];
  return (
    <BabyHeader
      title={t('sleep.title')}
      right={
        totals && (
          <HeaderFigure parts={format.parts('duration', totals.minutes)} caption={t('sleep.soFarToday')} />
        )
      }
    />
  );
}

function NoSleeps() {
  const { body, isPending } = useSensorStatus(useBaby().id);
  const pair = {
    label: t('sleep.pair'),
    icon: 'bluetooth',
    onPress: () => router.navigate('/pairing'),
  } as const;
  return (
    <EmptyState
      icon="weather-night"
      tone="sleep"
      title={t('sleep.emptyTitle')}
      message={t('sleep.emptyMessage')}
      action={body || isPending ? undefined : pair}
    />
  );
}

function Sleeps() {
  const format = useFormat();
  const period = usePeriod('week');
  const figures = useSleepFigures(period.range);
  const days = useSleepDays(period.range.to);
  const noneYet = useLatestSessions().data?.sleep === null;

  return (
    <DayListScreen
      top={
        <>
          <SleepHeader />
          {!noneYet && (
            <>
              <PeriodPicker period={period} views={TREND_VIEWS} />
              <QueryView query={figures} height={TREND_HEIGHT}>
                {(trend) => (
                  <ScoreTrend
                    subject="sleep"
                    trend={trend}
                    scoreOf={({ score }) => score}
                    days={trend.whole.daysWithData}
                  />
                )}
              </QueryView>
            </>
          )}
        </>
      }
      query={days}
      summaryOf={({ minutes }) => t('sleep.dayTotal', { duration: format.duration(minutes) })}
      renderSession={(sleep, day) => <SleepRow sleep={sleep} day={day} />}
      legend={<StageLegend />}
      empty={noneYet ? <NoSleeps /> : <NothingEarlier period={period} />}
    />
  );
}

export const SleepScreen = () => <Sleeps key={useBaby().id} />;
