import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

// Android shows no banner in the foreground without the sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** The library counts weekdays from Sunday = 1 and months from January = 0. */
function convertTrigger({ type, timestamp, hour, minute, weekdayIndex, dayOfMonth, month }) {
  const { DATE, DAILY, WEEKLY, MONTHLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  switch (type) {
    case 'date':
      return { type: DATE, date: timestamp };
    case 'daily':
      return { type: DAILY, hour, minute };
    case 'weekly':
      return { type: WEEKLY, weekday: ((weekdayIndex + 1) % 7) + 1, hour, minute };
    case 'monthly':
      return { type: MONTHLY, day: dayOfMonth, hour, minute };
    case 'yearly':
      return { type: YEARLY, month: month - 1, day: dayOfMonth, hour, minute };
    default:
      throw new TypeError(`trigger.type "${type}" is unknown`);
  }
}

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

// Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides.
async function convertPermission({ status, canAskAgain }) {
  if (status !== 'granted') return canAskAgain ? 'undetermined' : 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

/**
 * Local notifications. A permission is `granted`, `undetermined` (the system prompt can be shown) or
 * `denied` (only the system settings can change it).
 */
export const notifications = {
  hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,

  /** Call at start-up. Android's permission prompt needs the channel. */
  async configure({ channelName }) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
  requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
  openSettings: () => openSettings(),

  /** Resolves when the user returns to the app. */
  openExactAlarmSettings: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig.android.package}`,
    }),

  async listPendingIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  /**
   * Replaces any pending notification with the same `id`.
   *
   * @param request.trigger `{ type: 'date', timestamp }`, or `{ type, hour, minute }` with the type
   *   `daily`, `weekly` (`weekdayIndex`, Monday is 0), `monthly` (`dayOfMonth`, 1 to 28) or `yearly`
   *   (`dayOfMonth` and `month`, 1 to 12)
   */
  async schedule({ id, title, body, data, trigger }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: { ...convertTrigger(trigger), channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls `listener(data)` for each tap, the one that launched the app too. Returns a stop function. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
