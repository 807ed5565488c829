import { useState } from 'react';
import { BabyHeader } from '@/components/sessions/BabyHeader';
import {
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
import { CurvesCard } from './CurvesCard';
import { MeasurementRow } from './MeasurementRow';
import { MeasurementSheet } from './MeasurementSheet';

function Credit() {
  return (
    <Column gap={0}>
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
        rows={measurements}
        keyOf={({ id }) => id}
        renderRow={(measurement, place) => (
          <CardSlice {...place}>
            <MeasurementRow measurement={measurement} onEdit={setSheet} />
          </CardSlice>
        )}
        end={<Credit />}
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
