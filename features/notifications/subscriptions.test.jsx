import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/notifications';
import { buildBill } from '../../test/builders/bills';
import { buildReminder } from '../../test/builders/reminders';
import { advanceTime, renderApp, setAppState } from '../../test/renderApp';
import { fillField, pickDate, pressButton, pressRadio } from '../../test/userActions';

const waitForReconciliation = () => advanceTime(1000);

async function launchApp({ permission, ...options } = {}) {
  const notifications = createFakeNotifications(permission);
  const app = await renderApp({ path: '/life/reminders', services: { notifications }, ...options });
  await waitForReconciliation();
  return { ...app, notifications };
}

async function addReminder() {
  await pressButton('Add a reminder');
  await fillField('Title', 'Call the dentist');
  await pressButton('Save reminder');
}

async function returnFromBackground(options) {
  await setAppState('background');
  await setAppState('active', options);
}

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { notifications } = await launchApp({
      permission: { isUndetermined: true },
      records: { reminders: [buildReminder()] },
    });

    expect(notifications.callCounts.permissionPrompt).toBe(0);
  });

  test('is requested with the first reminder, which is then scheduled', async () => {
    const { notifications } = await launchApp({ permission: { isUndetermined: true } });

    await addReminder();
    await waitForReconciliation();

    expect(notifications.listDeliveries('2028-01-01')).toEqual([
      { title: 'Call the dentist', instant: '2027-01-11T10:00:00.000Z' },
    ]);
  });

  test('granted in the system settings schedules the existing reminders', async () => {
    const { notifications } = await launchApp({
      permission: { isDenied: true },
      records: { reminders: [buildReminder()] },
    });

    notifications.setPermission('granted');
    await returnFromBackground();

    expect(notifications.listPending()).toHaveLength(1);
  });
});

test('schedules a reminder when the user leaves the app straight after saving', async () => {
  const { notifications } = await launchApp();
  await addReminder();

  await setAppState('background');

  expect(notifications.listPending()).toHaveLength(1);
});

test('an edit, a double tap on Save and three foregrounds leave one notification', async () => {
  const { notifications, readStoredRecords } = await launchApp({
    records: { reminders: [buildReminder()] },
  });
  await pressButton(/^Renew passport/);
  await pickDate('Time', '10:00');
  const saveButton = screen.getByRole('button', { name: 'Save reminder' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  for (let count = 0; count < 3; count += 1) await returnFromBackground();

  const expectedId = 'reminder:passport:2027-01-18:10:00';
  expect(await notifications.listPendingIds()).toEqual([expectedId]);
  expect((await readStoredRecords()).reminders).toMatchObject([{ notificationId: expectedId }]);
});

test('deleting a reminder cancels its notification', async () => {
  const { notifications } = await launchApp({ records: { reminders: [buildReminder()] } });
  await pressButton(/^Renew passport/);

  await pressButton('Delete reminder');
  await waitForReconciliation();

  expect(notifications.listPending()).toEqual([]);
});

test.each(['daily', 'none'])(
  'a reminder with repeat %s follows the phone from New York to Paris',
  async (repeat) => {
    setTimeZone('America/New_York');
    const at = repeat === 'daily' ? '2027-07-01T08:00' : '2027-07-10T08:00';
    const { notifications } = await launchApp({
      now: '2027-07-08T12:00:00',
      records: { reminders: [buildReminder({ repeat, at })] },
    });

    setTimeZone('Europe/Paris');
    await returnFromBackground({ now: '2027-07-09T12:00:00' });

    expect(notifications.listDeliveries('2027-07-10T23:59')).toEqual([
      { title: 'Renew passport', instant: '2027-07-10T06:00:00.000Z' },
    ]);
  },
);

describe('bill alerts', () => {
  test('choosing an alert requests the permission and schedules it', async () => {
    const { notifications } = await launchApp({
      path: '/money/bills',
      permission: { isUndetermined: true },
      records: { bills: [buildBill()] },
    });
    await pressButton(/^Rent/);
    await pressButton('Edit');
    await pressButton('More options');
    await pressRadio('3 days before');

    await pressButton('Save bill');
    await waitForReconciliation();

    expect(notifications.listDeliveries('2027-01-31')).toEqual([
      { title: 'Rent', instant: '2027-01-17T09:00:00.000Z' },
    ]);
  });

  test("marking the bill paid cancels its alert and keeps next month's", async () => {
    const { notifications } = await launchApp({
      path: '/money/bills',
      records: { bills: [buildBill({ alertDaysBefore: 1 })] },
    });
    await pressButton(/^Rent/);

    await pressButton(/^Mark paid/);
    await waitForReconciliation();

    expect(notifications.listDeliveries('2027-02-28')).toEqual([
      { title: 'Rent', instant: '2027-02-19T09:00:00.000Z' },
    ]);
  });
});
