import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/notifications';
import { buildBirthday, buildReminder } from '../../../test/builders/reminders';
import { advanceTime, renderApp, setAppState } from '../../../test/renderApp';
import { pressButton, swipeRowLeft } from '../../../test/userActions';

const openList = (records, options) => renderApp({ path: '/life/reminders', records, ...options });

test('shows the age when the birth year is known', async () => {
  await openList({ birthdays: [buildBirthday({ year: 1963 })] });

  expect(screen.getByTestId('birthday-mum')).toHaveTextContent('Mum turns 64Wed 13 Jan2 days');
});

test('shows the next occurrence of a repeating reminder', async () => {
  await openList({ reminders: [buildReminder({ at: '2026-10-31T10:00', repeat: 'monthly' })] });

  expect(screen.getByText('Sun 31 Jan, 10:00 · monthly')).toBeOnTheScreen();
});

test('counts a day that is 23 hours long as one day', async () => {
  setTimeZone('Pacific/Auckland');

  await openList(
    { birthdays: [buildBirthday({ day: 27, month: 9 })] },
    { now: '2027-09-26T00:30:00' },
  );

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test('recounts the days remaining on resume', async () => {
  await openList(
    { birthdays: [buildBirthday({ day: 16, month: 6 })] },
    { now: '2027-06-13T20:00:00' },
  );

  await setAppState('background');
  await setAppState('active', { now: '2027-06-14T08:00:00' });

  expect(screen.getByText('2 days')).toBeOnTheScreen();
});

test('lists a reminder first as overdue when it passed while the phone was off', async () => {
  const { restartApp } = await openList(
    {
      reminders: [buildReminder({ at: '2027-01-11T09:00' })],
      birthdays: [buildBirthday({ day: 11 })],
    },
    { now: '2027-01-11T08:00:00' },
  );

  await restartApp({ now: '2027-01-11T10:00:00' });

  expect(screen.getAllByTestId(/^(reminder|birthday)-/)[0]).toHaveTextContent(
    'Renew passportOverdue · Today, 09:00',
  );
});

test('a reminder becomes overdue while the list is open', async () => {
  await openList({ reminders: [buildReminder({ at: '2027-01-11T09:42' })] });

  await advanceTime(60_000);

  expect(screen.getByText('Overdue · Today, 09:42')).toBeOnTheScreen();
});

test('marking an overdue reminder done removes it', async () => {
  const { readStoredRecords } = await openList({
    reminders: [buildReminder({ at: '2027-01-10T09:00' })],
  });

  await pressButton('Mark done: Renew passport');

  expect((await readStoredRecords()).reminders).toEqual([]);
});

test('Undo restores a birthday that a swipe deleted', async () => {
  const { readStoredRecords } = await openList({ birthdays: [buildBirthday()] });
  await swipeRowLeft('mum');
  await pressButton('Delete');

  await pressButton('Undo');

  expect((await readStoredRecords()).birthdays).toEqual([buildBirthday()]);
});

describe('without the notification permission', () => {
  async function openListWithPermission(options) {
    const notifications = createFakeNotifications(options);
    await openList({ reminders: [buildReminder()] }, { services: { notifications } });
    return notifications;
  }

  test('the banner opens the system settings', async () => {
    const notifications = await openListWithPermission({ isDenied: true });

    await pressButton('Turn on');

    expect(notifications.callCounts.settings).toBe(1);
  });

  test('the banner shows the system prompt while that is possible', async () => {
    const notifications = await openListWithPermission({ isUndetermined: true });

    await pressButton('Turn on');

    expect(notifications.callCounts).toMatchObject({ permissionPrompt: 1, settings: 0 });
  });

  test('the banner goes after the user allows notifications in the system settings', async () => {
    const notifications = await openListWithPermission({ isDenied: true });

    await setAppState('background');
    notifications.setPermission('granted');
    await setAppState('active');

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

test('links to the exact-alarm setting on a phone that has one', async () => {
  const notifications = createFakeNotifications({ hasExactAlarmSetting: true });
  await openList({ reminders: [buildReminder()] }, { services: { notifications } });

  await pressButton('Check the alarm setting');

  expect(notifications.callCounts.exactAlarmSettings).toBe(1);
});

test('the dashboard shows the three soonest entries', async () => {
  const birthdays = [20, 14, 13, 12].map((day) =>
    buildBirthday({ id: `day-${day}`, name: `Guest ${day}`, day }),
  );

  await renderApp({ records: { birthdays } });

  expect(screen.getAllByText(/^Guest/).map((element) => element.props.children)).toEqual([
    "Guest 12's birthday",
    "Guest 13's birthday",
    "Guest 14's birthday",
  ]);
});
