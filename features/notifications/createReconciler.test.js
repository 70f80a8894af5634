import { createReconciler } from './createReconciler';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { clock } from '../../services/clock';
import { createAppStore } from '../../store/createAppStore';
import { buildReminder } from '../../test/builders/reminders';
import { buildRecords } from '../../test/records';
import { createRange } from '../../utils/collections';
import { deleteReminder, saveReminder } from '../reminders/actions';

function setUpReconciler(reminders, notifications = createFakeNotifications()) {
  const initialRecords = buildRecords({ reminders });
  const store = createAppStore({ storage: createMemoryStorage(), initialRecords });
  const reconcileNotifications = createReconciler({ services: { notifications, clock }, store });
  const listNotificationIds = () =>
    store.records.getState().reminders.map((reminder) => reminder.notificationId);
  return { store, notifications, reconcileNotifications, listNotificationIds };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:41:00Z') }));
afterEach(() => jest.useRealTimers());

test("stores the ID of a series' next notification", async () => {
  const { reconcileNotifications, listNotificationIds } = setUpReconciler([
    buildReminder({ repeat: 'monthly', at: '2026-12-31T09:00' }),
  ]);

  await reconcileNotifications();

  expect(listNotificationIds()).toEqual(['reminder:passport:2027-01-31:09:00']);
});

test('a second run schedules nothing', async () => {
  const { notifications, reconcileNotifications } = setUpReconciler([buildReminder()]);

  await Promise.all([reconcileNotifications(), reconcileNotifications()]);

  expect(notifications.callCounts.schedule).toBe(1);
});

test('shouldRescheduleAll sends an unchanged request again', async () => {
  const { notifications, reconcileNotifications } = setUpReconciler([buildReminder()]);
  await reconcileNotifications();

  await reconcileNotifications({ shouldRescheduleAll: true });

  expect(notifications.callCounts.schedule).toBe(2);
});

test('a new title replaces the pending notification', async () => {
  const { store, notifications, reconcileNotifications } = setUpReconciler([buildReminder()]);
  await reconcileNotifications();

  store.dispatch(saveReminder, buildReminder({ title: 'Collect passport' }));
  await reconcileNotifications();

  expect(notifications.listPending().map(({ title }) => title)).toEqual(['Collect passport']);
});

test('a deletion during a run leaves nothing pending', async () => {
  const { store, notifications, reconcileNotifications } = setUpReconciler([buildReminder()]);
  const { schedule } = notifications;
  let secondRun;
  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (request) => {
    store.dispatch(deleteReminder, 'passport');
    secondRun = reconcileNotifications();
    await schedule(request);
  });

  await reconcileNotifications();
  await secondRun;

  expect(notifications.listPending()).toEqual([]);
});

test("replacing 60 notifications stays within the phone's limit", async () => {
  const buildReminders = (title) =>
    createRange(60).map((index) => buildReminder({ id: `${title}${index}`, title }));
  const { store, notifications, reconcileNotifications } = setUpReconciler(buildReminders('Old'));
  await reconcileNotifications();

  await store.replaceRecords(buildRecords({ reminders: buildReminders('New') }));
  await reconcileNotifications();

  expect(notifications.listPending().map(({ title }) => title)).toEqual(Array(60).fill('New'));
});

test('one rejected request does not stop the others', async () => {
  const { notifications, reconcileNotifications, listNotificationIds } = setUpReconciler([
    buildReminder({ id: 'first' }),
    buildReminder({ id: 'second' }),
  ]);
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));

  await reconcileNotifications();

  expect(listNotificationIds()).toEqual([null, 'reminder:second:2027-01-18:09:00']);
});

test('a failed run does not block the next', async () => {
  const { notifications, reconcileNotifications } = setUpReconciler([buildReminder()]);
  jest.spyOn(notifications, 'listPendingIds').mockRejectedValueOnce(new Error('Listing failed'));
  await reconcileNotifications();

  await reconcileNotifications();

  expect(notifications.listPending()).toHaveLength(1);
});

test('schedules nothing without the permission', async () => {
  const { notifications, reconcileNotifications } = setUpReconciler(
    [buildReminder()],
    createFakeNotifications({ isDenied: true }),
  );

  await reconcileNotifications();

  expect(notifications.listPending()).toEqual([]);
});
