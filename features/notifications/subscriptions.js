import { AppState } from 'react-native';

import { createReconciler } from './createReconciler';
import { t } from '../../i18n';

// Keeps planning out of the frames of a launch or a tap, and merges a burst of edits into one run.
const RECONCILE_DELAY_MS = 500;
const SOURCE_COLLECTIONS = ['reminders', 'birthdays', 'bills'];

/** Reads the permission now and on foreground, because the system settings can change it. */
function startPermissionUpdates({ services: { notifications }, notificationPermission }) {
  async function updatePermission() {
    notificationPermission.setState({ permission: await notifications.getPermission() });
  }

  notifications.configure({ channelName: t('notifications.channelName') });
  updatePermission();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') updatePermission();
  });
  return () => subscription.remove();
}

function startReconciliation(appContext) {
  const { services, store, notificationPermission } = appContext;
  const reconcileNotifications = createReconciler(appContext);
  let timeoutId = null;

  function reconcileNow(options) {
    clearTimeout(timeoutId);
    timeoutId = null;
    reconcileNotifications(options);
  }

  function reconcileLater() {
    timeoutId ??= setTimeout(reconcileNow, RECONCILE_DELAY_MS);
  }

  function handleAppState(appState) {
    if (appState === 'active') {
      // Android fixes an alarm's instant and exactness when it is scheduled, and the time zone or the
      // exact-alarm setting may have changed since.
      reconcileNow({ shouldRescheduleAll: true });
    } else if (timeoutId !== null) {
      // Timers stop in the background.
      reconcileNow();
    }
  }

  reconcileLater();
  const appStateSubscription = AppState.addEventListener('change', handleAppState);
  const stopFunctions = [
    () => clearTimeout(timeoutId),
    () => appStateSubscription.remove(),
    store.records.subscribe((current, previous) => {
      if (SOURCE_COLLECTIONS.some((name) => current[name] !== previous[name])) reconcileLater();
    }),
    store.subscribeToReplacements(() => {
      services.notifications.dismissDelivered();
      reconcileNow();
    }),
    notificationPermission.subscribe((current, previous) => {
      if (current.permission !== previous.permission) reconcileLater();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

export const notificationSubscriptions = [startPermissionUpdates, startReconciliation];
