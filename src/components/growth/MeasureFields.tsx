import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, FormTextField, Hint, Row, type TextFieldProps } from '@/components/shared';
import { useFormat } from '@/hooks/useFormat';
import type { Day } from '@/lib/days';
import { standing, type GrowingBaby, type Measure } from '@/lib/growth';
import { readMeasure, type Measures, type TypedMeasures } from '@/lib/growth/form';
import { t } from '@/locales';
import { space } from '@/theme';
import { ageNote } from './ageNote';

interface Props<Values extends { measures: TypedMeasures }, Parsed> {
  control: Control<Values, unknown, Parsed>;
  /** Percentiles show once the baby and the date are known. */
  baby: GrowingBaby | null;
  date: Day | null;
  stored?: Measures;
}

/** Weight, length and head size for a form's `measures`, each with its percentile as it is typed. */
export function MeasureFields<Values extends { measures: TypedMeasures }, Parsed>({
  control,
  baby,
  date,
  stored,
}: Props<Values, Parsed>) {
  const format = useFormat();
  const typed: TypedMeasures = useWatch({ control, name: 'measures' as FieldPath<Values> });
  const context = baby && date && date >= baby.birthDate ? { format, baby, date, stored } : null;
  const note = context && ageNote(context.baby, context.date);

  function percentileOf(measure: Measure) {
    if (!context) return null;
    const reading = readMeasure(typed, measure, context);
    if ('problem' in reading || reading.value === null) return null;
    const place = standing(context.baby, measure, context.date, reading.value);
    return place && format.percentile(place.percentile);
  }

  const input = (name: keyof TypedMeasures, props: TextFieldProps) => (
    <FormTextField
      control={control}
      name={`measures.${name}` as FieldPath<Values>}
      inputMode="decimal"
      hintColor="accent"
      grow
      style={styles.input}
      {...props}
    />
  );

  const field = (measure: Measure, accessibilityLabel?: string) =>
    input(measure, {
      label: t(`growth.measure.${measure}`),
      accessibilityLabel,
      unit: format.unit(measure),
      hint: percentileOf(measure),
    });

  const imperial = format.units === 'imperial';
  return (
    <Column>
      {imperial && (
        <Row align="flex-start">
          {field('weightKg', t('growth.form.pounds'))}
          {input('ounces', { label: t('growth.form.ounces'), unit: t('format.units.oz') })}
        </Row>
      )}
      <Row align="flex-start">
        {!imperial && field('weightKg')}
        {field('heightCm')}
        {field('headCm')}
      </Row>
      {note ? <Hint>{note}</Hint> : null}
    </Column>
  );
}

// Three fields share a row, and "10.125" must still fit on a narrow phone.
const styles = StyleSheet.create({ input: { paddingLeft: space.sm } });
