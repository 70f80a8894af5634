import { AppState } from 'react-native';

import { recordUnexportedChange } from './exportStatus';
import { saveDailyRestorePoint } from './restorePoints';

// Serialising every record blocks the JavaScript thread, so it waits for a pause in the edits.
const RESTORE_POINT_DEBOUNCE_MS = 10_000;
const CLEANUP_DELAY_MS = 1000;

function startExportTracking({ store, timeStore }) {
  return store.status.subscribe((current, previous) => {
    if (current.userChangeCount === previous.userChangeCount) return;
    store.dispatchAutomatic(recordUnexportedChange, timeStore.getState().today);
  });
}

/** Saves the day's restore point after an edit or an import: when idle, or on backgrounding. */
function startDailyRestorePoints({ services: { files, clock }, store }) {
  let timeoutId = null;

  function savePendingChanges() {
    if (timeoutId === null) return;
    clearTimeout(timeoutId);
    timeoutId = null;
    const records = store.records.getState();
    if (!records.settings.onboardingDone) return;
    // The records themselves are saved elsewhere, and the next change tries again.
    saveDailyRestorePoint(files, records, clock.getNow()).catch(() => {});
  }

  const stopStatusListener = store.status.subscribe((current, previous) => {
    const hasChanged =
      current.userChangeCount !== previous.userChangeCount ||
      current.replacementCount !== previous.replacementCount;
    if (!hasChanged) return;
    clearTimeout(timeoutId);
    timeoutId = setTimeout(savePendingChanges, RESTORE_POINT_DEBOUNCE_MS);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') savePendingChanges();
  });

  return () => {
    clearTimeout(timeoutId);
    stopStatusListener();
    appStateSubscription.remove();
  };
}

/** Removes the file that the previous launch shared. After a failure, the next launch retries. */
function startTemporaryFileCleanup({ services: { files } }) {
  const removeFiles = () => files.removeTemporaryFiles().catch(() => {});
  const timeoutId = setTimeout(removeFiles, CLEANUP_DELAY_MS);
  return () => clearTimeout(timeoutId);
}

export const backupSubscriptions = [
  startExportTracking,
  startDailyRestorePoints,
  startTemporaryFileCleanup,
];
