// iOS drops requests beyond this count without an error. The fake throws, so that a test notices.
const MAX_PENDING_COUNT = 64;

// The field ranges that both platforms repeat correctly. `weekdayIndex` 0 is Monday.
const TIME_RANGES = { hour: [0, 23], minute: [0, 59] };
const FIELD_RANGES_BY_TYPE = {
  daily: TIME_RANGES,
  weekly: { ...TIME_RANGES, weekdayIndex: [0, 6] },
  monthly: { ...TIME_RANGES, dayOfMonth: [1, 28] },
  yearly: { ...TIME_RANGES, dayOfMonth: [1, 31], month: [1, 12] },
};

function assertValidTrigger(trigger) {
  const description = JSON.stringify(trigger);
  if (trigger.type === 'date') {
    if (trigger.timestamp > Date.now()) return;
    throw new RangeError(`trigger.timestamp must be in the future: ${description}`);
  }
  const fieldRanges = FIELD_RANGES_BY_TYPE[trigger.type];
  if (!fieldRanges) throw new TypeError(`trigger.type is unknown: ${description}`);
  for (const [name, [min, max]] of Object.entries(fieldRanges)) {
    if (!Number.isInteger(trigger[name]) || trigger[name] < min || trigger[name] > max) {
      throw new RangeError(`trigger.${name} must be from ${min} to ${max}: ${description}`);
    }
  }
  if (trigger.month === 2 && trigger.dayOfMonth > 28) {
    throw new RangeError(`A yearly trigger misfires on 29 February: ${description}`);
  }
}

function doesDateMatch(date, { weekdayIndex, dayOfMonth, month }) {
  return (
    (weekdayIndex === undefined || (date.getDay() + 6) % 7 === weekdayIndex) &&
    (dayOfMonth === undefined || date.getDate() === dayOfMonth) &&
    (month === undefined || date.getMonth() + 1 === month)
  );
}

/** A repeating trigger has no start date: it fires at every match in the current time zone. */
function listTriggerDates(trigger, start, end) {
  const isInRange = (date) => date > start && date <= end;
  if (trigger.type === 'date') return [new Date(trigger.timestamp)].filter(isInRange);

  const dates = [];
  for (let dayOfMonth = start.getDate(); ; dayOfMonth += 1) {
    const { hour, minute } = trigger;
    const date = new Date(start.getFullYear(), start.getMonth(), dayOfMonth, hour, minute);
    if (date > end) return dates;
    if (isInRange(date) && doesDateMatch(date, trigger)) dates.push(date);
  }
}

/**
 * The interface of services/notifications.js, in memory, followed by controls for tests.
 *
 * @param options.isDenied the user has refused the permission
 * @param options.isUndetermined the user has not been asked, and answers as `isDenied` says
 */
export function createFakeNotifications({
  isDenied = false,
  isUndetermined = false,
  hasExactAlarmSetting = false,
} = {}) {
  const promptAnswer = isDenied ? 'denied' : 'granted';
  const requests = new Map();
  const tapListeners = new Set();
  const callCounts = { permissionPrompt: 0, settings: 0, exactAlarmSettings: 0, schedule: 0 };
  let permission = isUndetermined ? 'undetermined' : promptAnswer;
  let unhandledTap = null;

  function listPending() {
    const hasFired = ({ trigger }) => trigger.type === 'date' && trigger.timestamp <= Date.now();
    return [...requests.values()].filter((request) => !hasFired(request));
  }

  return {
    hasExactAlarmSetting,
    configure: async () => {},
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        callCounts.permissionPrompt += 1;
        permission = promptAnswer;
      }
      return permission;
    },
    async openSettings() {
      callCounts.settings += 1;
    },
    async openExactAlarmSettings() {
      callCounts.exactAlarmSettings += 1;
    },
    listPendingIds: async () => listPending().map(({ id }) => id),
    async schedule(request) {
      assertValidTrigger(request.trigger);
      if (!requests.has(request.id) && listPending().length >= MAX_PENDING_COUNT) {
        throw new RangeError(`"${request.id}" exceeds ${MAX_PENDING_COUNT} pending notifications`);
      }
      callCounts.schedule += 1;
      requests.set(request.id, request);
    },
    async cancel(id) {
      requests.delete(id);
    },
    dismissDelivered: async () => {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (unhandledTap) listener(unhandledTap);
      unhandledTap = null;
      return () => tapListeners.delete(listener);
    },

    callCounts,
    listPending,
    /** Changes the permission, as the user does in the system settings. */
    setPermission(newPermission) {
      permission = newPermission;
    },
    /** Returns `[{ title, instant }]`: what fires from now to `end` while the app stays closed. */
    listDeliveries(end) {
      const deliveries = listPending().flatMap(({ title, trigger }) =>
        listTriggerDates(trigger, new Date(), new Date(end)).map((date) => ({ title, date })),
      );
      return deliveries
        .sort((left, right) => left.date - right.date)
        .map(({ title, date }) => ({ title, instant: date.toISOString() }));
    },
    /** Before a listener subscribes, this is the tap that launches the app. */
    tapNotification(data) {
      if (tapListeners.size === 0) unhandledTap = data;
      tapListeners.forEach((listener) => listener(data));
    },
  };
}
