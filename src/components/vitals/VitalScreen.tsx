import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  BackHeader,
  CardSlice,
  DateStepper,
  EmptyState,
  Hint,
  IconButton,
  ListScreen,
  QueryView,
  SectionTitle,
  Segmented,
  Text,
  WellnessLine,
} from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useLacksDays, useVitalHistory } from '@/hooks/useVitalHistory';
import { dayOf, type Day } from '@/lib/days';
import type { Metric } from '@/lib/samples';
import { VITAL_VIEWS, vitalWindow, type VitalView } from '@/lib/vitalViews';
import { t } from '@/locales';
import type { MetricHistory } from '@/services/vitalHistory';
import { space } from '@/theme';
import { AlertRow } from './AlertRow';
import { METRIC_ICONS } from './metricIcons';
import { PositionCard } from './PositionCard';
import { ReadingsCard } from './ReadingsCard';

function HistoryCard({ history }: { history: MetricHistory }) {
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
}

export function VitalScreen({ metric }: { metric: Metric }) {
  const baby = useBaby();
  const format = useFormat();
  const today = useToday();
  const [view, setView] = useState<VitalView>('day');
  // Null follows today, so that a chart left open moves on at midnight.
  const [picked, setPicked] = useState<Day | null>(null);
  const show = (day: Day) => setPicked(day === today ? null : day);

  const { range, earlier, later } = vitalWindow(view, picked ?? today, { from: baby.birthDate, to: today });
  const history = useVitalHistory({ metric, view, range });
  const lacksDays = useLacksDays(range);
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
          <Segmented
            label={t('vitals.period')}
            options={VITAL_VIEWS.map((value) => ({ value, label: t(`vitals.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <DateStepper
            label={view === 'day' ? format.date(range.to, 'weekdayLong') : format.range(range.from, range.to)}
            day={range.to}
            min={baby.birthDate}
            max={today}
            onPick={show}
            onPrevious={earlier ? () => show(earlier) : undefined}
            onNext={later ? () => show(later) : undefined}
          />
          <QueryView query={history} height={420}>
            {(data) => (
              <>
                <HistoryCard history={data} />
                {lacksDays && <Hint>{t('vitals.incomplete')}</Hint>}
                <SectionTitle title={t(view === 'day' ? 'vitals.alerts.onDay' : 'vitals.alerts.inPeriod')} />
                {!data.limit.enabled && <Hint>{t('vitals.alertsOff')}</Hint>}
                {alerts.length === 0 && <Text color="muted">{t('vitals.alerts.none')}</Text>}
              </>
            )}
          </QueryView>
        </>
      }
      data={alerts}
      keyExtractor={(alert) => alert.id}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === alerts.length - 1}>
          <AlertRow alert={item} dated={view !== 'day' || dayOf(item.startAt) !== range.to} />
        </CardSlice>
      )}
      ListFooterComponent={WellnessLine}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.lg } });
