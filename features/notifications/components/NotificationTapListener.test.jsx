import { act, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/notifications';
import { buildBill } from '../../../test/builders/bills';
import { buildReminder } from '../../../test/builders/reminders';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const records = { reminders: [buildReminder()], bills: [buildBill()] };

async function tapNotification({ notifications }, data) {
  await act(async () => notifications.tapNotification(data));
  await advanceTime();
}

test.each([
  ['reminder', 'reminder-passport'],
  ['birthday', 'reminder-passport'],
  ['bill', 'bill-rent'],
])('tapping a %s notification opens its list', async (kind, expectedTestId) => {
  const { services } = await renderApp({ records });

  await tapNotification(services, { kind });

  expect(screen.getByTestId(expectedTestId)).toBeOnTheScreen();
});

test('a tap that launches the app opens the list', async () => {
  const notifications = createFakeNotifications();
  notifications.tapNotification({ kind: 'reminder' });

  await renderApp({ records, services: { notifications } });

  expect(screen.getByTestId('reminder-passport')).toBeOnTheScreen();
});

test('a tap asks before it discards an edited form', async () => {
  const { services } = await renderApp({ path: '/money/bills', records });
  await pressButton('Add a bill');
  await fillField('Name', 'Broadband');

  await tapNotification(services, { kind: 'reminder' });

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
