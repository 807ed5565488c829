import { useController, type Control } from 'react-hook-form';
import { DateField, Field, FormTextField, Segmented, Select } from '@/components/shared';
import { useToday } from '@/hooks/useNow';
import type { TypedBabyDetails } from '@/lib/babyForm';
import { SEXES } from '@/lib/records';
import { t } from '@/locales';

const SEX_OPTIONS = SEXES.map((value) => ({ value, label: t(`account.baby.${value}`) }));

interface Props<Values extends TypedBabyDetails, Checked> {
  control: Control<Values, unknown, Checked>;
  /** A stray tap must not change a saved baby's growth curves, so the sex is then in a picker. */
  saved?: boolean;
}

export function BabyFields<Values extends TypedBabyDetails, Checked>({
  saved,
  ...form
}: Props<Values, Checked>) {
  // react-hook-form cannot narrow a form's control to some of its fields.
  const control = form.control as unknown as Control<TypedBabyDetails>;
  const birthDate = useController({ control, name: 'birthDate' });
  const dueDate = useController({ control, name: 'dueDate' });
  const sex = useController({ control, name: 'sex' });
  const sexField = { label: t('account.baby.sex'), error: sex.fieldState.error?.message };
  const sexChoice = {
    ...sexField,
    options: SEX_OPTIONS,
    value: sex.field.value,
    onChange: sex.field.onChange,
  };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('account.baby.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <DateField
        label={t('account.baby.birthDate')}
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        max={useToday()}
        error={birthDate.fieldState.error?.message}
      />
      {saved ? (
        <Select {...sexChoice} />
      ) : (
        <Field {...sexField}>
          <Segmented {...sexChoice} />
        </Field>
      )}
      <DateField
        label={t('account.baby.dueDate')}
        placeholder={t('common.optional')}
        hint={t('account.baby.dueDateHint')}
        value={dueDate.field.value}
        onChange={dueDate.field.onChange}
        onClear={() => dueDate.field.onChange(null)}
        error={dueDate.fieldState.error?.message}
      />
    </>
  );
}
