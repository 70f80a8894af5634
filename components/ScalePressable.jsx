import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESS_DURATION_MS = 150;

/** A button that shrinks while pressed. `children` draw it; `className` only positions it. */
export function ScalePressable({ children, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    >
      <Animated.View
        style={{
          opacity: isPressed ? 0.85 : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: PRESS_DURATION_MS,
        }}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}
