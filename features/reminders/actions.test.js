import { saveReminder, setNotificationIds } from './actions';
import { buildReminder } from '../../test/builders/reminders';

test('a new reminder has no notification ID', () => {
  const values = { id: 'bins', title: 'Bins', at: '2027-01-12T07:00', repeat: 'weekly' };

  expect(saveReminder({ reminders: [] }, values).reminders).toEqual([
    { ...values, notificationId: null },
  ]);
});

test('unchanged notification IDs change no collection', () => {
  const reminders = [buildReminder({ notificationId: 'first' })];

  expect(setNotificationIds({ reminders }, new Map([['passport', 'first']]))).toEqual({});
});

test('a reminder without a pending notification loses its notification ID', () => {
  const reminders = [buildReminder({ notificationId: 'first' })];

  expect(setNotificationIds({ reminders }, new Map()).reminders[0].notificationId).toBeNull();
});
