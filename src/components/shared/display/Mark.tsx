import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { palettes } from '@/theme';

const { accent: body, feedingBar: beak, text: pupil, onAccent: eye } = palettes.light;
const wing = '#2A4D40';
const breast = '#EBD3AC';

/** Pipit's bird. It keeps its colours in the dark. */
export function Mark({ size = 60 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M47 80v14M61 80v14" stroke={beak} strokeWidth={3.5} strokeLinecap="round" />
        <Path d="M32 72L3 36L30 43Z" fill={wing} stroke={wing} strokeWidth={3} strokeLinejoin="round" />
        <Path d="M80 33L98 38L83 47Z" fill={beak} stroke={beak} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={53} cy={50} r={34} fill={body} />
        <Path d="M87 50A34 34 0 0 1 53 84A34 34 0 0 1 87 50Z" fill={breast} />
        <Path d="M23 49A18 18 0 0 0 59 49Z" fill={wing} transform="rotate(12 41 49)" />
        <Circle cx={69} cy={36} r={5.2} fill={eye} />
        <Circle cx={70} cy={36} r={3} fill={pupil} />
      </Svg>
    </View>
  );
}
