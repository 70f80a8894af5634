import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../constants/theme';

const MIN_TAB_BAR_OFFSET = 12;

/** Returns the distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, MIN_TAB_BAR_OFFSET);
}

/** Returns the padding that lets a list's last row scroll clear of the tab bar and home indicator. */
export function useBottomClearance() {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + SCREEN_MARGIN + (hasTabBar ? TAB_BAR_HEIGHT : 0);
}
