import { View } from 'react-native';
import { radius, size, space } from '@/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { makeStyles } from '../useTheme';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Given, the chip is one of several choices; left out, it is a shortcut. */
  selected?: boolean;
  grow?: boolean;
  disabled?: boolean;
}

export function Chip({ label, icon, selected, grow, disabled, onPress }: ChipProps) {
  const styles = useStyles();
  const shortcut = selected === undefined;
  const restingInk = shortcut ? 'text' : 'secondary';
  return (
    <Touchable
      role={shortcut ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.pill,
        styles.chip,
        grow && styles.grow,
        selected && styles.chosen,
        disabled && styles.faded,
      ]}
    >
      {icon && <Icon name={icon} size={19} color={selected ? 'onAccent' : 'accent'} />}
      <Text variant={selected === false ? 'label' : 'strong'} color={selected ? 'onAccent' : restingInk}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, styles.segment, chosen && styles.chosen]}
          >
            <Text
              variant={chosen ? 'strong' : 'label'}
              color={chosen ? 'onAccent' : 'secondary'}
              maxFontSizeMultiplier={1.4}
              center
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.touch,
    minWidth: size.touch,
    borderRadius: radius.xl,
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  },
  grow: { flexGrow: 1 },
  faded: { opacity: 0.5 },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
  track: {
    flexDirection: 'row',
    padding: 2,
    backgroundColor: colors.alt,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  segment: { flex: 1, paddingHorizontal: 4 },
}));
