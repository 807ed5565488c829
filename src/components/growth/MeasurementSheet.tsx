import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DeleteButton } from '@/components/sessions/DeleteButton';
import { Button, DateField, FormError, Sheet, useToast } from '@/components/shared';
import { useBaby } from '@/context/baby';
import { useActionForm } from '@/hooks/useActionForm';
import { useFormat } from '@/hooks/useFormat';
import { useMeasurementActions } from '@/hooks/useMeasurements';
import { useToday } from '@/hooks/useNow';
import { BLANK_MEASURES, measurementSchema, toTypedMeasures, type Measures } from '@/lib/growth/form';
import type { Measurement } from '@/lib/records';
import { t } from '@/locales';
import { MeasureFields } from './MeasureFields';

interface Props {
  /** Left out for a new measurement. */
  stored?: Measurement;
  onSaved: (values: Measures) => void;
  onClose: () => void;
}

export function MeasurementSheet({ stored, onSaved, onClose }: Props) {
  // Tapping a twin's alert switches babies under the open sheet.
  const [baby] = useState(useBaby());
  const format = useFormat();
  const today = useToday();
  const toast = useToast();
  const { save, remove } = useMeasurementActions(baby.id, stored);

  const { control, submit, busy, dirty, failure } = useActionForm(
    measurementSchema({ format, baby, stored }, today),
    { date: stored?.date ?? today, measures: stored ? toTypedMeasures(stored, format) : BLANK_MEASURES },
    async (values) => {
      await save(values);
      toast(t('growth.saved'));
      onSaved(values);
      onClose();
    },
  );
  const { field: date, fieldState } = useController({ control, name: 'date' });

  return (
    <Sheet
      open
      title={t(stored ? 'growth.editMeasurement' : 'growth.addMeasurement')}
      subtitle={t('growth.form.atLeastOne')}
      dirty={dirty}
      onClose={onClose}
    >
      <DateField
        label={t('growth.form.date')}
        value={date.value}
        onChange={date.onChange}
        min={baby.birthDate}
        max={today}
        error={fieldState.error?.message}
      />
      <MeasureFields control={control} baby={baby} date={date.value} stored={stored} />
      <FormError message={failure} />
      <Button label={t('growth.saveMeasurement')} loading={busy} onPress={submit} />
      {stored && (
        <DeleteButton
          label={t('growth.deleteMeasurement')}
          done={t('growth.deleted')}
          remove={remove}
          onDeleted={onClose}
        />
      )}
    </Sheet>
  );
}
