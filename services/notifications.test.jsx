import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

// The library warns about push notifications in Expo Go, which Jest's preset resembles.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../app.config') },
}));
// The preset lacks the Android-only native modules that these two packages need in order to load.
jest.mock('expo-intent-launcher', () => {
  globalThis.expo.modules.ExpoIntentLauncher = {};
  return { ...jest.requireActual('expo-intent-launcher'), startActivityAsync: jest.fn() };
});
jest.mock('expo-notifications', () => {
  globalThis.expo.modules.ExpoNotificationChannelManager = {};
  globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};
  // A copy of the exports, because jest.spyOn cannot replace a re-export's getter.
  return { __esModule: true, ...jest.requireActual('expo-notifications') };
});

const isAndroid = Platform.OS === 'android';

// jest.spyOn throws for a name that the library does not export.
const mockLibraryFunction = (name, result) =>
  jest.spyOn(Notifications, name).mockReturnValue(result);

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

afterEach(() => jest.restoreAllMocks());

describe("through the library's own trigger validation", () => {
  const time = { hour: 9, minute: 5 };

  test.each([
    [
      { type: 'date', timestamp: 1_800_000_000_000 },
      { type: 'date', date: 1_800_000_000_000 },
    ],
    [
      { type: 'daily', ...time },
      { type: 'daily', ...time },
    ],
    [
      { type: 'weekly', weekdayIndex: 0, ...time },
      { type: 'weekly', weekday: 2, ...time },
    ],
    [
      { type: 'weekly', weekdayIndex: 6, ...time },
      { type: 'weekly', weekday: 1, ...time },
    ],
    [
      { type: 'monthly', dayOfMonth: 28, ...time },
      { type: 'monthly', day: 28, ...time },
    ],
    [
      { type: 'yearly', month: 12, dayOfMonth: 31, ...time },
      { type: 'yearly', month: 11, day: 31, ...time },
    ],
  ])('%j is scheduled as %j', async (trigger, expectedTrigger) => {
    const scheduleNotification = jest.spyOn(Notifications, 'scheduleNotificationAsync');
    const content = { title: 'Rent', body: 'Due today', data: { kind: 'bill' } };

    await notifications.schedule({ id: 'rent', ...content, trigger });

    expect(scheduleNotification).toHaveBeenCalledWith({
      identifier: 'rent',
      content: { ...content, sound: true },
      trigger: { ...expectedTrigger, channelId: 'reminders' },
    });
  });
});

describe.each([
  ['getPermission', 'getPermissionsAsync'],
  ['requestPermission', 'requestPermissionsAsync'],
])('%s', (methodName, libraryFunctionName) => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('reads the status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    mockLibraryFunction(libraryFunctionName, Promise.resolve({ status, canAskAgain }));
    mockLibraryFunction('getNotificationChannelAsync', null);

    expect(await notifications[methodName]()).toBe(expected);
  });
});

test('a blocked channel counts as denied on Android', async () => {
  mockLibraryFunction('getPermissionsAsync', Promise.resolve({ status: 'granted' }));
  mockLibraryFunction('getNotificationChannelAsync', {
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifications.getPermission()).toBe(isAndroid ? 'denied' : 'granted');
});

test('creates the channel on Android', async () => {
  mockLibraryFunction('setNotificationHandler');
  const setChannel = mockLibraryFunction('setNotificationChannelAsync');

  await notifications.configure({ channelName: 'Alerts' });

  const channel = { name: 'Alerts', importance: Notifications.AndroidImportance.HIGH };
  expect(setChannel.mock.calls).toEqual(isAndroid ? [['reminders', channel]] : []);
});

test('shows a notification with its sound in the foreground', async () => {
  const setHandler = mockLibraryFunction('setNotificationHandler');
  mockLibraryFunction('setNotificationChannelAsync');

  await notifications.configure({ channelName: 'Alerts' });

  expect(await setHandler.mock.lastCall[0].handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('lists the identifiers of the pending requests', async () => {
  mockLibraryFunction('getAllScheduledNotificationsAsync', [{ identifier: 'rent' }]);

  expect(await notifications.listPendingIds()).toEqual(['rent']);
});

test.each([
  ['cancel', 'cancelScheduledNotificationAsync', ['rent']],
  ['dismissDelivered', 'dismissAllNotificationsAsync', []],
])('%s calls %s', (methodName, libraryFunctionName, args) => {
  const libraryFunction = mockLibraryFunction(libraryFunctionName);

  notifications[methodName](...args);

  expect(libraryFunction).toHaveBeenCalledWith(...args);
});

test("opens this app's exact-alarm setting", () => {
  notifications.openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.evenkeel.mobile',
  });
});

describe('subscribeToTaps', () => {
  function subscribeToTaps(launchResponse) {
    mockLibraryFunction('getLastNotificationResponse', launchResponse);
    const clearResponse = mockLibraryFunction('clearLastNotificationResponse');
    const addListener = mockLibraryFunction('addNotificationResponseReceivedListener');
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    return { listener, clearResponse, emitResponse: addListener.mock.lastCall[0] };
  }

  test('reports the tap that launched the app, and clears it', () => {
    const { listener, clearResponse } = subscribeToTaps(buildResponse({ kind: 'bill' }));

    expect(listener.mock.calls).toEqual([[{ kind: 'bill' }]]);
    expect(clearResponse).toHaveBeenCalledTimes(1);
  });

  test('reports a later tap', () => {
    const { listener, emitResponse } = subscribeToTaps(null);

    emitResponse(buildResponse({ kind: 'birthday' }));

    expect(listener.mock.calls).toEqual([[{ kind: 'birthday' }]]);
  });
});
