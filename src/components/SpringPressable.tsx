import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { RADIUS } from '../theme/layout';

interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  onPress(): void;
  children: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { mass: 0.4, stiffness: 500, damping: 20 };

/** The base of every button: scales on a spring while pressed. */
export function SpringPressable({
  style,
  pressedScale = 0.97,
  onPress,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[
        styles.button,
        style,
        pressableProps.disabled && styles.disabled,
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The keyboard's focus indicator takes this shape.
  button: { borderRadius: RADIUS.pill },
  disabled: { opacity: 0.45 },
});
