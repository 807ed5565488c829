import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { tintOf, type ColorName, type Tone } from '@/theme';
import { useTheme } from '../useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are decoration: the control or text beside one carries the meaning. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface TintedIconProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function TintedIcon({ icon, tone = 'accent', size = 40 }: TintedIconProps) {
  const { colors } = useTheme();
  const tile = { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[tintOf(tone)] };
  return (
    <View style={[styles.tile, tile]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
