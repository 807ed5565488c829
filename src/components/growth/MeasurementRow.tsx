import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, ListRow, Row, Text } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useAuthor } from '@/hooks/useAuthor';
import { useFormat } from '@/hooks/useFormat';
import { MEASURES, standing, type Measure } from '@/lib/growth';
import type { Measurement } from '@/lib/records';
import { t } from '@/locales';
import { space } from '@/theme';

function Value({ measurement, measure }: { measurement: Measurement; measure: Measure }) {
  const baby = useBaby();
  const format = useFormat();
  const value = measurement[measure];
  if (value === null) return <Column grow />;
  const place = standing(baby, measure, measurement.date, value);
  const name = t(`growth.measure.${measure}`);
  return (
    <Column grow gap={0}>
      <Text variant="label">{format.quantity(measure, value)}</Text>
      <Text variant="caption" color="muted">
        {place ? `${name} · ${format.ordinal(place.percentile)}` : name}
      </Text>
    </Column>
  );
}

export const MeasurementRow = memo(function MeasurementRow({
  measurement,
  onEdit,
}: {
  measurement: Measurement;
  onEdit: (measurement: Measurement) => void;
}) {
  const { birthDate } = useBaby();
  const format = useFormat();
  const { mine, name } = useAuthor(measurement);
  return (
    <ListRow
      onPress={mine ? () => onEdit(measurement) : undefined}
      title={
        <Row spread>
          <Text variant="strong" style={styles.date}>
            {format.date(measurement.date)}
            <Text
              variant="caption"
              color="muted"
            >{` · ${format.ageShort(birthDate, measurement.date)}`}</Text>
          </Text>
          {mine ? (
            <Row gap={4}>
              <Icon name="pencil-outline" size={16} color="accent" />
              <Text variant="captionStrong" color="accent">
                {t('common.edit')}
              </Text>
            </Row>
          ) : (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {t('sessions.by', { name })}
            </Text>
          )}
        </Row>
      }
      detail={
        <Row align="flex-start" gap={space.xs} style={styles.values}>
          {MEASURES.map((measure) => (
            <Value key={measure} measurement={measurement} measure={measure} />
          ))}
        </Row>
      }
    />
  );
});

const styles = StyleSheet.create({ date: { flexShrink: 0, maxWidth: '75%' }, values: { paddingTop: 4 } });
