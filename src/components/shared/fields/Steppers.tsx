import { useState } from 'react';
import { View } from 'react-native';
import type { Day } from '@/lib/days';
import { t } from '@/locales';
import { radius, size, space } from '@/theme';
import { typography } from '@/typography';
import { IconButton } from '../controls/Button';
import { Chip } from '../controls/Choices';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Column, Row } from '../layout/Stacks';
import { makeStyles, useTheme } from '../useTheme';
import { CalendarButton } from './CalendarButton';
import { FieldMessage, useBoxStyles, type FieldProps } from './Field';
import { Input } from './Input';

interface NumberStepperProps extends FieldProps {
  /** As typed: the form parses it. */
  value: string;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
  unit?: string;
  placeholder?: string;
  invalid?: boolean;
  presets?: readonly { value: string; label: string }[];
  accessibilityLabel?: string;
}

export function NumberStepper(props: NumberStepperProps) {
  const { label, value, onChangeText, onStep, unit, presets, accessibilityLabel: name = label } = props;
  const { colors } = useTheme();
  const box = useBoxStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const invalid = props.invalid ?? !!props.error;
  return (
    <Column grow={props.grow} gap={8}>
      <View style={[box.box, styles.stepper, focused && box.focused, invalid && box.invalid]}>
        <IconButton
          plain
          icon="minus"
          color="accent"
          label={t('common.decrease', { name })}
          onPress={() => onStep(-1)}
        />
        <Column grow gap={0}>
          <Text
            variant="caption"
            color="muted"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.caption}
          >
            {unit ? `${label}, ${unit}` : label}
          </Text>
          <Input
            aria-label={name}
            aria-invalid={invalid}
            inputMode="decimal"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            placeholder={props.placeholder}
            placeholderTextColor={colors.muted}
            style={[box.input, styles.input, value !== '' && styles.number]}
          />
        </Column>
        <IconButton
          plain
          icon="plus"
          color="accent"
          label={t('common.increase', { name })}
          onPress={() => onStep(1)}
        />
      </View>
      <FieldMessage {...props} />
      {presets && (
        <Row wrap gap={space.xs}>
          {presets.map((preset) => (
            <Chip
              key={preset.value}
              grow
              label={preset.label}
              selected={preset.value === value}
              onPress={() => onChangeText(preset.value)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

interface DateStepperProps {
  /** The day or range shown, in words. */
  label: string;
  day: Day;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
  /** Left out at an end of the record. */
  onPrevious?: () => void;
  onNext?: () => void;
}

export function DateStepper({ label, day, min, max, onPick, onPrevious, onNext }: DateStepperProps) {
  const styles = useStyles();
  const pick = (picked: Day) => picked >= (min ?? picked) && picked <= (max ?? picked) && onPick(picked);
  return (
    <Row gap={space.xs}>
      <IconButton
        icon="chevron-left"
        label={t('common.earlier')}
        disabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      <CalendarButton
        mode="date"
        label={t('common.chooseDate')}
        value={day}
        spoken={label}
        min={min}
        max={max}
        onChange={pick}
        style={styles.date}
      >
        <Icon name="calendar-outline" size={20} color="accent" />
        <Text variant="subtitle" center>
          {label}
        </Text>
      </CalendarButton>
      <IconButton
        icon="chevron-right"
        label={t('common.later')}
        disabled={!onNext}
        onPress={() => onNext?.()}
      />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  stepper: { backgroundColor: colors.alt },
  // The input covers its caption, so that the whole middle of the box takes a tap.
  caption: { position: 'absolute', top: 4, left: 0, right: 0 },
  input: { width: '100%', paddingHorizontal: 0, paddingTop: space.lg, paddingBottom: 2, textAlign: 'center' },
  number: { fontFamily: typography.figure.fontFamily, fontSize: typography.figure.fontSize },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    borderRadius: radius.md,
  },
}));
