import { useStore } from 'zustand';

import { useTimeStore } from '../context/AppContext';

/** Returns the local date, `YYYY-MM-DD`. */
export function useToday() {
  return useStore(useTimeStore(), (state) => state.today);
}

/** Returns the local time, `HH:mm`, and re-renders each minute. */
export function useCurrentTime() {
  return useStore(useTimeStore(), (state) => state.time);
}
