import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import type { Day } from '@/lib/days';
import { t } from '@/locales';
import { radius, size, space } from '@/theme';
import { IconButton } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { CalendarButton } from './CalendarButton';
import { toPickerDate, type CalendarButtonProps } from './calendar';
import { Field, useBoxStyles, type FieldProps } from './Field';

interface Props extends FieldProps, Pick<CalendarButtonProps, 'value' | 'onChange' | 'min' | 'max'> {
  /** Makes the value optional. */
  onClear?: () => void;
}

function PickerField({
  mode,
  shown,
  value,
  onChange,
  min,
  max,
  onClear,
  ...field
}: Props & { mode: 'date' | 'time'; shown: string }) {
  const box = useBoxStyles();
  return (
    <Field {...field}>
      <View style={[box.box, !!field.error && box.invalid]}>
        <CalendarButton
          {...{ mode, value, onChange, min, max }}
          label={field.label}
          spoken={shown}
          style={styles.button}
        >
          <Text variant="lead" color={value ? 'text' : 'muted'}>
            {shown}
          </Text>
          <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} color="muted" />
        </CalendarButton>
        {onClear && value ? (
          <IconButton plain icon="close" color="muted" label={t('common.clear')} onPress={onClear} />
        ) : null}
      </View>
    </Field>
  );
}

export function DateField({ placeholder, ...props }: Props & { value: Day | null; placeholder?: string }) {
  const format = useFormat();
  const shown = props.value ? format.date(props.value, 'long') : (placeholder ?? t('common.chooseDate'));
  return <PickerField mode="date" shown={shown} {...props} />;
}

/** Its value is 'HH:mm', whichever clock the phone shows. */
export function TimeField(props: Props & { value: string }) {
  const format = useFormat();
  return (
    <PickerField mode="time" shown={format.time(toPickerDate('time', props.value).getTime())} {...props} />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
