import type { ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { lightTap } from './haptics';

const SpringingRipple = Animated.createAnimatedComponent(TouchableRipple);
const SPRING = { duration: 180, dampingRatio: 0.7 };
/** In a browser, Paper's hover tint would stay on a row after the screen that it opened is closed. */
const NO_HOVER = { backgroundColor: 'transparent' };

interface Props extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}

/** The base of everything that can be tapped: Paper's ripple, a spring and a light haptic. */
export function Touchable({ onPress, role = 'button', style, children, ...rest }: Props) {
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <SpringingRipple
      borderless
      role={role}
      onPressIn={() => scale.set(withSpring(0.97, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      onPress={() => {
        lightTap();
        onPress();
      }}
      style={[NO_HOVER, style, spring]}
      {...rest}
    >
      <>{children}</>
    </SpringingRipple>
  );
}
