import { router } from 'expo-router';
import { memo } from 'react';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import {
  BackHeader,
  CardSlice,
  EmptyState,
  Hint,
  IconButton,
  ListScreen,
  QueryView,
  SectionTitle,
  Text,
  WellnessLine,
} from '@/components/shared';
import { useBaby } from '@/context/baby';
import { usePeriod } from '@/hooks/usePeriod';
import { useVitalHistory } from '@/hooks/useVitalHistory';
import { dayOf } from '@/lib/days';
import type { Metric } from '@/lib/samples';
import { PERIOD_VIEWS } from '@/lib/periodViews';
import { t } from '@/locales';
import type { MetricHistory } from '@/services/vitalHistory';
import { AlertRow } from './AlertRow';
import { METRIC_ICONS } from './metricIcons';
import { PositionCard } from './PositionCard';
import { ReadingsCard } from './ReadingsCard';

const HistoryCard = memo(function HistoryCard({ history }: { history: MetricHistory }) {
  if (history.metric === 'position' && history.whole.stats)
    return <PositionCard history={history} stats={history.whole.stats} />;
  if (history.metric !== 'position' && history.whole.stats)
    return <ReadingsCard history={history} stats={history.whole.stats} />;
  return (
    <EmptyState
      icon={METRIC_ICONS[history.metric]}
      tone="vitals"
      title={t('vitals.empty.title')}
      message={t('vitals.empty.message')}
    />
  );
});

export function VitalScreen({ metric }: { metric: Metric }) {
  const baby = useBaby();
  const period = usePeriod('day');
  const { view, range } = period;
  const history = useVitalHistory({ metric, view, range });
  const alerts = history.data?.alerts ?? [];

  return (
    <ListScreen
      header={
        <BackHeader
          title={t(`vitals.name.${metric}`)}
          subtitle={t('vitals.source', { name: baby.name })}
          right={
            <IconButton
              icon="bell-outline"
              label={t('dashboard.notify')}
              onPress={() => router.navigate('/notify')}
            />
          }
        />
      }
      top={
        <>
          <PeriodPicker period={period} views={PERIOD_VIEWS} />
          <QueryView query={history} height={420}>
            {(data) => (
              <>
                <HistoryCard history={data} />
                <SectionTitle title={t(view === 'day' ? 'vitals.alerts.onDay' : 'vitals.alerts.inPeriod')} />
                {!data.limit.enabled && <Hint>{t('vitals.alertsOff')}</Hint>}
                {alerts.length === 0 && <Text color="muted">{t('vitals.alerts.none')}</Text>}
              </>
            )}
          </QueryView>
        </>
      }
      rows={alerts}
      keyOf={({ id }) => id}
      renderRow={(alert, place) => (
        <CardSlice {...place}>
          <AlertRow {...alert} dated={view !== 'day' || dayOf(alert.startAt) !== range.to} />
        </CardSlice>
      )}
      end={<WellnessLine />}
    />
  );
}
