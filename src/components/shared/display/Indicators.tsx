import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { t } from '@/locales';
import { radius, type ColorName, type Tone } from '@/theme';
import { Row } from '../layout/Stacks';
import { useTheme } from '../useTheme';
import { Text } from './Text';

interface SwatchProps {
  color: ColorName;
  outline?: ColorName;
}

/** A legend's colour key. */
export function Swatch({ color, outline = color }: SwatchProps) {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: colors[color], borderColor: colors[outline] }]} />;
}

export function LegendRow({ label, value, ...swatch }: SwatchProps & { label: string; value: string }) {
  return (
    <Row gap={8}>
      <Swatch {...swatch} />
      <Row grow spread wrap gap={0}>
        <Text color="secondary">{label}</Text>
        <Text variant="strong">{value}</Text>
      </Row>
    </Row>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: `${colors[tone]}26` }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

// Not Paper's, which in a browser renders on every frame, also at the unseen end of a list.
export function Spinner({ size = 22, color = 'accent' }: { size?: number; color?: ColorName }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 11, height: 11, borderRadius: 4, borderWidth: 1 },
  track: { height: 8, borderRadius: radius.pill },
});
