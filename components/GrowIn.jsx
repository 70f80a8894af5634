import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../constants/theme';

const GROW_STYLE = {
  transformOrigin: 'bottom',
  animationName: { from: { transform: [{ scaleY: 0.2 }] }, to: { transform: [{ scaleY: 1 }] } },
  animationDuration: ANIMATION_DURATION_MS,
  animationTimingFunction: 'ease-out',
};

/** Grows a bar chart from its baseline when it mounts. */
export function GrowIn({ children }) {
  return (
    <Animated.View style={useReducedMotion() ? undefined : GROW_STYLE}>{children}</Animated.View>
  );
}
