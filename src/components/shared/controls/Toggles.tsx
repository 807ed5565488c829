import { View } from 'react-native';
import { radius, size, space } from '@/theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { makeStyles } from '../useTheme';
import { Touchable } from './Touchable';

/** The box alone, for a card that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.on]}>
      {checked && <Icon name="check-bold" size={16} color="onAccent" />}
    </View>
  );
}

interface ToggleProps {
  label: string;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, disabled, onChange }: ToggleProps & { checked: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <CheckMark checked={checked} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

/** Its label is spoken, not shown: it stands beside a row that names it. */
export function Switch({ label, value, disabled, onChange }: ToggleProps & { value: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.faded]}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={value ? styles.thumbOn : styles.thumbOff} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: size.touch, borderRadius: 8 },
  faded: { opacity: 0.5 },
  box: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {
    width: 52,
    height: 32,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.outline,
    justifyContent: 'center',
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumbOff: { width: 18, height: 18, borderRadius: 9, marginLeft: space.xs, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, borderRadius: 12, marginLeft: 22, backgroundColor: colors.onAccent },
}));
