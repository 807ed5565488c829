import { View } from 'react-native';
import { radius, size, space, tintOf, type ColorName, type Tone } from '@/theme';
import { Icon, type IconName } from '../display/Icon';
import { Spinner } from '../display/Indicators';
import { Text } from '../display/Text';
import { makeStyles, useTheme } from '../useTheme';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'tonal' | 'outlined' | 'text';
  tone?: Tone;
  small?: boolean;
  grow?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, icon, variant = 'filled', tone = 'accent', small, grow, loading, disabled } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const surface = {
    filled: { backgroundColor: colors[disabled ? 'border' : tone] },
    tonal: { backgroundColor: colors[disabled ? 'border' : tintOf(tone)] },
    outlined: { borderWidth: 1, borderColor: colors[disabled ? 'outline' : tone] },
    text: styles.bare,
  }[variant];
  const enabledInk = variant === 'filled' ? 'onAccent' : tone;
  const ink = disabled ? 'muted' : enabledInk;

  return (
    <Touchable
      onPress={props.onPress}
      disabled={disabled || loading}
      aria-label={props.accessibilityLabel}
      aria-busy={loading}
      style={[styles.button, small && styles.small, grow && styles.grow, surface]}
    >
      {loading ? (
        <View aria-hidden>
          <Spinner size={18} color={ink} />
        </View>
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={small ? 'strong' : 'subtitle'} color={ink} center>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Required<Action> {
  /** Without the round card behind it. */
  plain?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, plain, color, disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.round, !plain && styles.raised, disabled && styles.faded]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: size.control,
    minWidth: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: 4,
    borderRadius: radius.xl,
  },
  small: { minHeight: size.touch },
  bare: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  faded: { opacity: 0.4 },
}));
