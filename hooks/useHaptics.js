import { useCallback } from 'react';

import { useAppStore, useServices } from '../context/AppContext';

/** Returns `playHaptic(kind)`, which respects the setting. See services/haptics.js for kinds. */
export function useHaptics() {
  const { haptics } = useServices();
  const { records } = useAppStore();
  return useCallback(
    (kind) => {
      if (records.getState().settings.hapticsOn) haptics.playFeedback(kind);
    },
    [haptics, records],
  );
}
