import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { size, space } from '@/theme';
import { typography } from '@/typography';
import type { ChoiceProps } from '../controls/Choices';
import { makeStyles, useTheme } from '../useTheme';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { t } from '@/locales';

export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & FieldProps) {
  const { colors } = useTheme();
  const box = useBoxStyles();
  const styles = useStyles();
  const chosen = options.some((option) => option.value === value);
  return (
    <Field {...field}>
      <View style={[box.box, !!field.error && box.invalid]}>
        <Picker<Value | ''>
          accessibilityLabel={field.label}
          mode="dropdown"
          selectedValue={value ?? ''}
          onValueChange={(next) => next !== '' && onChange(next)}
          dropdownIconColor={colors.muted}
          style={[box.input, styles.picker]}
          itemStyle={styles.wheel}
        >
          {/* A picker always shows some item, and must not seem to have chosen for the user. */}
          {!chosen && <Picker.Item value="" label={t('common.choose')} />}
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  picker: {
    borderWidth: 0,
    backgroundColor: colors.card,
    marginHorizontal: space.sm,
    marginVertical: 1,
    minHeight: size.control - 4,
    paddingHorizontal: 0,
  },
  wheel: { height: 2 * size.control, fontSize: typography.lead.fontSize, color: colors.text },
}));
