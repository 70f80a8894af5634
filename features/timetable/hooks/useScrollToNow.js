import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useTimeStore } from '../../../context/AppContext';

/**
 * Returns the props that make a ScrollView open at `getOffset(time)`. The screen stays mounted, so
 * it scrolls again when it regains focus in a later hour. `getOffset` must keep its identity.
 */
export function useScrollToNow(getOffset) {
  const timeStore = useTimeStore();
  const scrollViewRef = useRef(null);
  const scrolledHourRef = useRef(null);

  const scrollToNow = useCallback(() => {
    const { today, time } = timeStore.getState();
    const hour = `${today}T${time.slice(0, 2)}`;
    if (hour === scrolledHourRef.current) return;
    scrolledHourRef.current = hour;
    scrollViewRef.current.scrollTo({ y: Math.max(0, getOffset(time)), animated: false });
  }, [getOffset, timeStore]);

  useFocusEffect(
    useCallback(() => {
      const isLaidOut = scrolledHourRef.current !== null;
      if (isLaidOut) scrollToNow();
    }, [scrollToNow]),
  );

  return { ref: scrollViewRef, onContentSizeChange: scrollToNow };
}
