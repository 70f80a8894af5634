import { planNotifications } from './plan';
import { setNotificationIds } from '../reminders/actions';

/** Maps each reminder's ID to its earliest request. `requests` is in planned order. */
function mapRemindersToRequestIds(requests) {
  const requestIds = new Map();
  for (const { id, data } of requests) {
    if (data.kind === 'reminder' && !requestIds.has(data.recordId)) {
      requestIds.set(data.recordId, id);
    }
  }
  return requestIds;
}

/**
 * Returns `reconcileNotifications({ shouldRescheduleAll })`, which makes the pending notifications
 * match the records. It is idempotent, its runs are serialised, and it never rejects: the next run
 * retries whatever failed.
 */
export function createReconciler({ services: { notifications, clock }, store }) {
  // The requests that this process scheduled, as JSON by ID, so that an edit sends only its changes.
  let scheduledRequests = new Map();
  let lastRun = Promise.resolve();

  async function applyPlan({ shouldRescheduleAll = false }) {
    if (shouldRescheduleAll) scheduledRequests = new Map();
    const isGranted = (await notifications.getPermission()) === 'granted';
    const pendingIds = await notifications.listPendingIds();
    const requests = isGranted ? planNotifications(store.records.getState(), clock.getNow()) : [];

    // Cancel first, so that the total never exceeds the system's limit.
    const plannedIds = new Set(requests.map(({ id }) => id));
    const obsoleteIds = pendingIds.filter((id) => !plannedIds.has(id));
    await Promise.allSettled(obsoleteIds.map((id) => notifications.cancel(id)));

    const isCurrent = (request) =>
      pendingIds.includes(request.id) &&
      scheduledRequests.get(request.id) === JSON.stringify(request);
    const results = await Promise.allSettled(
      requests.map((request) => isCurrent(request) || notifications.schedule(request)),
    );
    const pendingRequests = requests.filter((_, index) => results[index].status === 'fulfilled');

    scheduledRequests = new Map(
      pendingRequests.map((request) => [request.id, JSON.stringify(request)]),
    );
    store.dispatchAutomatic(setNotificationIds, mapRemindersToRequestIds(pendingRequests));
  }

  return function reconcileNotifications(options = {}) {
    lastRun = lastRun.then(() => applyPlan(options)).catch(() => {});
    return lastRun;
  };
}
