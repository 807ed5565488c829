import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '@/locales';
import { space } from '@/theme';
import { IconButton } from '../controls/Button';
import { Text, TextOrNode } from '../display/Text';
import { useTheme } from '../useTheme';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, InputProps {
  unit?: string;
  /** Shows a counter. Longer text is kept, for the form to refuse, so a paste is never cut. */
  limit?: number;
  secret?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, hintColor, grow, unit, limit, secret, style, ...input } = props;
  const { colors } = useTheme();
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const length = input.value?.length ?? 0;
  const counter = limit !== undefined && (
    <Text variant="caption" color={length > limit ? 'alert' : 'muted'} style={styles.fixed}>
      {`${length}/${limit}`}
    </Text>
  );

  return (
    <Field {...{ label, error, hint, hintColor, grow }} corner={counter}>
      <View style={[box.box, focused && box.focused, !!error && box.invalid]}>
        <Input
          aria-label={input.accessibilityLabel ?? label}
          aria-invalid={!!error}
          accessibilityHint={error ?? unit}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={unit ? 1.4 : 2}
          cursorColor={colors.accent}
          {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[box.input, input.multiline && styles.multiline, !!unit && styles.beforeUnit, style]}
        />
        <TextOrNode color="muted" maxFontSizeMultiplier={1.1} style={[styles.fixed, styles.unit]}>
          {unit}
        </TextOrNode>
        {secret && (
          <IconButton
            plain
            color="muted"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hideTyping' : 'common.showTyping')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => {
        onChange(text);
        rest.onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={error?.message ?? rest.error}
    />
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingTop: 12, paddingBottom: 12, lineHeight: 22, textAlignVertical: 'top' },
  beforeUnit: { paddingRight: 2 },
  fixed: { flexShrink: 0 },
  unit: { paddingRight: space.sm },
});
