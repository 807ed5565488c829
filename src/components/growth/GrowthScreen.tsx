import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BabyHeader } from '@/components/sessions/BabyHeader';
import {
  BELOW_A_CHART,
  Button,
  CardSlice,
  Column,
  EmptyState,
  ListScreen,
  QueryView,
  SectionTitle,
  Segmented,
  Text,
  WellnessLine,
} from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useMeasurements } from '@/hooks/useMeasurements';
import { growthPoints, MEASURES, type Measure } from '@/lib/growth';
import type { Measures } from '@/lib/growth/form';
import type { Measurement } from '@/lib/records';
import { t } from '@/locales';
import { space } from '@/theme';
import { CurvesCard } from './CurvesCard';
import { MeasurementRow } from './MeasurementRow';
import { MeasurementSheet } from './MeasurementSheet';

function Credit() {
  return (
    <Column gap={0} style={styles.credit}>
      <Text variant="caption" color="muted" center>
        {t('growth.credit')}
      </Text>
      <WellnessLine />
    </Column>
  );
}

export function GrowthScreen() {
  const baby = useBaby();
  const query = useMeasurements();
  const measurements = (!query.isError && query.data) || [];
  const [measure, setMeasure] = useState<Measure>('weightKg');
  const [sheet, setSheet] = useState<Measurement | 'new' | null>(null);
  const add = () => setSheet('new');
  const showChartOf = (saved: Measures) =>
    setMeasure([measure, ...MEASURES].find((name) => saved[name] !== null) ?? measure);
  const last = measurements.length - 1;
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Measurement>) => (
      <CardSlice first={index === 0} last={index === last}>
        <MeasurementRow measurement={item} onEdit={setSheet} />
      </CardSlice>
    ),
    [last],
  );

  return (
    <>
      <ListScreen
        top={
          <>
            <BabyHeader
              title={t('growth.title')}
              right={
                <Button
                  small
                  icon="plus"
                  label={t('growth.add')}
                  accessibilityLabel={t('growth.addMeasurement')}
                  onPress={add}
                />
              }
            />
            <Segmented
              label={t('growth.measureChoice')}
              options={MEASURES.map((value) => ({ value, label: t(`growth.measure.${value}`) }))}
              value={measure}
              onChange={setMeasure}
            />
            <QueryView query={query} height={420}>
              {(all) => (
                <>
                  <CurvesCard measure={measure} points={growthPoints(baby, all, measure)} />
                  {all.length > 0 ? (
                    <SectionTitle
                      title={t('growth.measurements')}
                      right={t('growth.entries', { count: all.length })}
                    />
                  ) : (
                    <EmptyState
                      icon="ruler"
                      title={t('growth.emptyTitle')}
                      message={t('growth.emptyMessage')}
                      action={{ label: t('growth.addFirst'), icon: 'plus', onPress: add }}
                    />
                  )}
                </>
              )}
            </QueryView>
          </>
        }
        data={measurements}
        drawDistance={BELOW_A_CHART}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListFooterComponent={Credit}
      />
      {sheet && (
        <MeasurementSheet
          stored={sheet === 'new' ? undefined : sheet}
          onSaved={showChartOf}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ credit: { paddingTop: space.md } });
