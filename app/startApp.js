import { AppState } from 'react-native';

import { startModulePreload } from './preloadModules';
import { assetSubscriptions } from '../features/assets/subscriptions';
import { openRecords } from '../features/backup/openRecords';
import { backupSubscriptions } from '../features/backup/subscriptions';
import { startBillRollForward } from '../features/bills/rollForward';
import { notificationSubscriptions } from '../features/notifications/subscriptions';
import { portfolioSubscriptions } from '../features/portfolio/subscriptions';
import { startDoneAtBackfill } from '../features/tasks/doneAtBackfill';
import { startTimeUpdates } from '../store/createTimeStore';

// Work that follows the records. Each takes the app context and returns its stop function.
const SUBSCRIPTIONS = [
  startSaveRetry,
  startModulePreload,
  startBillRollForward,
  startDoneAtBackfill,
  ...portfolioSubscriptions,
  ...assetSubscriptions,
  ...notificationSubscriptions,
  ...backupSubscriptions,
];

/** Retries a failed save when the app leaves or returns to the foreground. */
function startSaveRetry({ store }) {
  const subscription = AppState.addEventListener('change', () => {
    if (store.status.getState().hasSaveFailed) store.requestSave();
  });
  return () => subscription.remove();
}

/** Loads the records, and starts the subscriptions once they are ready. Returns a stop function. */
export function startApp(appContext) {
  const { services, store, timeStore } = appContext;
  const stopFunctions = [
    startTimeUpdates(timeStore, services.clock),
    store.status.subscribe((current, previous) => {
      if (current.phase === 'ready' && previous.phase !== 'ready') {
        stopFunctions.push(...SUBSCRIPTIONS.map((start) => start(appContext)));
      }
    }),
  ];
  openRecords(appContext);
  return () => stopFunctions.forEach((stop) => stop());
}
