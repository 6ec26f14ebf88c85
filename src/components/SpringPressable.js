import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks and fades while pressed. With reduced motion it only fades. */
const SpringPressable = ({ style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  const animateTo = (toValue) =>
    Animated.spring(pressProgress, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  const interpolateTo = (pressedValue) =>
    pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, pressedValue] });

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateTo(1)}
      onPressOut={() => animateTo(0)}
      {...pressableProps}
      style={[
        style,
        {
          opacity: interpolateTo(PRESSED_OPACITY),
          transform: [{ scale: interpolateTo(isMotionReduced ? 1 : PRESSED_SCALE) }],
        },
      ]}
    />
  );
};

export default SpringPressable;
