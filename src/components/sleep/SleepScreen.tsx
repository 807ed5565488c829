import { PeriodPicker } from '@/components/period/PeriodPicker';
import { BabyHeader, HeaderFigure } from '@/components/sessions/BabyHeader';
import { DayListScreen } from '@/components/sessions/DayListScreen';
import { NoneYet, NothingEarlier } from '@/components/sessions/emptyLists';
import { ScoreTrend, TREND_HEIGHT, TREND_VIEWS } from '@/components/sessions/ScoreTrend';
import { QueryView } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useLatestSessions } from '@/hooks/useLatest';
import { useToday } from '@/hooks/useNow';
import { usePeriod } from '@/hooks/usePeriod';
import { useSleepDays, useSleepFigures, useSleepScores } from '@/hooks/useSessions';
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

function Sleeps() {
  const format = useFormat();
  const period = usePeriod('week');
  const figures = useSleepScores(period);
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
      empty={noneYet ? <NoneYet subject="sleep" /> : <NothingEarlier period={period} />}
    />
  );
}

export const SleepScreen = () => <Sleeps key={useBaby().id} />;
