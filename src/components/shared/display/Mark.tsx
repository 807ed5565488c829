import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS } from '@/mark';

/** Pipit's bird. It keeps its colours in the dark. */
export function Mark({ size = 60 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {MARK_PATHS.map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </View>
  );
}
