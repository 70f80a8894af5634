import { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../constants/theme';

/** Returns the style that makes an Animated.View ease between values of `transitionProperty`. */
export function useTransitionStyle(transitionProperty) {
  return {
    transitionProperty,
    transitionDuration: useReducedMotion() ? 0 : ANIMATION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  };
}
