import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon, makeStyles, TintedIcon } from '@/components/shared';
import { SENSOR_KINDS, type SensorKind } from '@/lib/records';
import { radius } from '@/theme';
import { SENSOR_LOOKS } from './sensorLooks';

const SIZE = 152;
const RINGS = [SIZE, 116, 82];

const ripple = {
  animationName: { from: { opacity: 0.35, transform: [{ scale: 0.34 }] }, to: { opacity: 0 } },
  animationDuration: 2400,
  animationTimingFunction: 'ease-out',
  animationIterationCount: 'infinite',
} as const;

/** Decoration for a running scan. A kind of sensor lights up once one has been found. */
export function Radar({ found }: { found: SensorKind[] }) {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <View aria-hidden style={styles.radar}>
      {RINGS.map((width) => (
        <View key={width} style={[styles.ring, { width, height: width }]} />
      ))}
      {!still && <Animated.View style={[styles.ripple, ripple]} />}
      <View style={styles.phone}>
        <Icon name="bluetooth" size={28} color="onAccent" />
      </View>
      {SENSOR_KINDS.map((kind) => (
        <View key={kind} style={[styles.sensor, styles[kind], !found.includes(kind) && styles.unseen]}>
          <TintedIcon {...SENSOR_LOOKS[kind]} size={36} />
        </View>
      ))}
    </View>
  );
}

const circle = { position: 'absolute', borderRadius: radius.pill } as const;
const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = makeStyles((colors) => ({
  radar: { ...centred, width: SIZE, height: SIZE, alignSelf: 'center', marginTop: 4 },
  ring: {
    ...circle,
    borderWidth: 1,
    borderColor: `${colors.accent}40`,
    backgroundColor: `${colors.accent}0D`,
  },
  ripple: { ...circle, width: SIZE, height: SIZE, opacity: 0, backgroundColor: colors.accent },
  phone: { ...circle, ...centred, width: 52, height: 52, backgroundColor: colors.accent },
  sensor: {
    position: 'absolute',
    padding: 2,
    borderRadius: 15,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  body: { left: -8, top: 26 },
  bottle: { right: -8, bottom: 26 },
  unseen: { opacity: 0.45 },
}));
