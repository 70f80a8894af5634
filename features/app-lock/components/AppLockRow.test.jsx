import { screen } from '@testing-library/react-native';

import { createFakeAuthentication } from '../../../dev/fakes/authentication';
import { renderApp } from '../../../test/renderApp';
import { pressSwitch } from '../../../test/userActions';

function openMore(result) {
  const authentication = createFakeAuthentication({ result });
  return renderApp({ path: '/more', services: { authentication } });
}

const getSwitch = () => screen.getByRole('switch', { name: /^App lock/ });

test('is off by default', async () => {
  await openMore('success');

  expect(getSwitch()).not.toBeChecked();
});

test('turning it on locks the next launch, also before any record is saved', async () => {
  const { services, restartApp } = await openMore('success');
  await pressSwitch(/^App lock/);
  services.authentication.setResult('failure');

  await restartApp();

  expect(screen.getByText('Evenkeel is locked')).toBeOnTheScreen();
});

test('stays off when the prompt is dismissed', async () => {
  await openMore('failure');

  await pressSwitch(/^App lock/);

  expect(getSwitch()).not.toBeChecked();
});

test('stays off and says why on a phone without a passcode', async () => {
  await openMore('unavailable');

  await pressSwitch(/^App lock/);

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText("Set a passcode in your phone's settings first")).toBeOnTheScreen();
});

test('stays off and says so when the setting cannot be saved', async () => {
  const { services } = await openMore('success');
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Keychain failed'));

  await pressSwitch(/^App lock/);

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText('App lock could not be changed. Try again')).toBeOnTheScreen();
});

test.each([
  ['success', false],
  ['failure', true],
])('turning it off with the prompt result %s leaves it on: %s', async (result, expected) => {
  const { services } = await openMore('success');
  await pressSwitch(/^App lock/);
  services.authentication.setResult(result);

  await pressSwitch(/^App lock/);

  expect(services.secureStorage.values.has('appLock')).toBe(expected);
});
