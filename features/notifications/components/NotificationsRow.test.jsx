import { screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../../dev/fakes/notifications';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

async function openMore(options) {
  const notifications = createFakeNotifications(options);
  await renderApp({ path: '/more', services: { notifications } });
  return notifications;
}

const getRow = () => screen.getByRole('button', { name: /^Notifications/ });

test.each([
  ['Allowed', {}],
  ['Off', { isDenied: true }],
  ['Not set up', { isUndetermined: true }],
])('shows "%s" for %j', async (expectedStatus, options) => {
  await openMore(options);

  expect(getRow()).toHaveTextContent(`Notifications${expectedStatus}`);
});

test('shows the answer to the system prompt', async () => {
  await openMore({ isUndetermined: true });
  await pressButton(/^Notifications/);

  await pressButton('Allow notifications');

  expect(getRow()).toHaveTextContent('NotificationsAllowed');
});

test('opens the system settings after a refusal', async () => {
  const notifications = await openMore({ isDenied: true });
  await pressButton(/^Notifications/);

  await pressButton('Open phone settings');

  expect(notifications.callCounts.settings).toBe(1);
});

test('opens the exact-alarm setting on a phone that has one', async () => {
  const notifications = await openMore({ hasExactAlarmSetting: true });
  await pressButton(/^Notifications/);

  await pressButton(/^Check the alarm setting/);

  expect(notifications.callCounts.exactAlarmSettings).toBe(1);
});
