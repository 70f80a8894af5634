import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { convertDateToDay, convertDateToTime } from '../utils/days';

const MILLISECONDS_PER_MINUTE = 60_000;

function readLocalTime(clock) {
  const now = clock.getNow();
  return { today: convertDateToDay(now), time: convertDateToTime(now) };
}

/** Holds the local `today` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
export function createTimeStore(clock) {
  return createStore(() => readLocalTime(clock));
}

/**
 * Updates `timeStore` each minute and on foreground. Reading the clock each minute, instead of
 * waiting for midnight, also covers daylight saving and time zone changes. Returns a stop function.
 */
export function startTimeUpdates(timeStore, clock) {
  let timeoutId;

  function updateTime() {
    clearTimeout(timeoutId);
    timeStore.setState(readLocalTime(clock));
    const elapsedMs = clock.getNow().getTime() % MILLISECONDS_PER_MINUTE;
    timeoutId = setTimeout(updateTime, MILLISECONDS_PER_MINUTE - elapsedMs);
  }

  updateTime();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') updateTime();
  });
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
