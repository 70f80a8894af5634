import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { createFakeAuthentication } from '../../../dev/fakes/authentication';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createFakeSecureStorage } from '../../../dev/fakes/secureStorage';
import { buildBill } from '../../../test/builders/bills';
import { buildReminder } from '../../../test/builders/reminders';
import { advanceTime, renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const records = { bills: [buildBill()], reminders: [buildReminder()] };

async function launchWithLock(result, { services, ...options } = {}) {
  const authentication = createFakeAuthentication({ result });
  const secureStorage = createFakeSecureStorage(new Map([['appLock', 'true']]));
  const app = await renderApp({
    path: '/money/bills',
    records,
    services: { authentication, secureStorage, ...services },
    ...options,
  });
  return app.services;
}

async function lockOverForm() {
  const { authentication } = await launchWithLock('success');
  await pressButton('Add a bill');
  await fillField('Name', 'Broadband');
  authentication.setResult('failure');
  await setAppState('background');
  await setAppState('active');
  return authentication;
}

// Queries skip whatever is hidden from screen readers.
const queryBillRow = () => screen.queryByTestId('bill-rent');

afterEach(() => jest.restoreAllMocks());

test('shows nothing until the setting is read', async () => {
  const secureStorage = { ...createFakeSecureStorage(), getItem: () => new Promise(() => {}) };

  await launchWithLock('success', { services: { secureStorage } });

  expect(queryBillRow()).toBeNull();
});

test('covers a linked screen when the prompt at launch is dismissed', async () => {
  await launchWithLock('failure');

  expect(screen.getByText('Evenkeel is locked')).toBeOnTheScreen();
  expect(queryBillRow()).toBeNull();
});

test('Unlock reveals the linked screen', async () => {
  const { authentication } = await launchWithLock('failure');
  authentication.setResult('success');

  await pressButton('Unlock');

  expect(queryBillRow()).toBeOnTheScreen();
});

test('a notification tap does not pass the lock', async () => {
  const { notifications } = await launchWithLock('failure');

  await act(async () => notifications.tapNotification({ kind: 'reminder' }));
  await advanceTime();

  expect(screen.queryByTestId('reminder-passport')).toBeNull();
});

test('covers the recovery screen', async () => {
  const storage = { ...createMemoryStorage(), getAllKeys: () => Promise.reject(new Error('I/O')) };

  await launchWithLock('failure', { records: undefined, services: { storage } });

  expect(screen.getByText('Evenkeel is locked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('covers the screen in the app switcher', async () => {
  await launchWithLock('success');

  await setAppState('inactive');

  expect(queryBillRow()).toBeNull();
});

test('covers an open form', async () => {
  await lockOverForm();

  expect(screen.queryByDisplayValue('Broadband')).toBeNull();
});

test('prompts once on return, although two gates are mounted', async () => {
  const authentication = await lockOverForm();

  expect(authentication.state.promptCount).toBe(2);
});

test('an open form keeps its text', async () => {
  const authentication = await lockOverForm();
  authentication.setResult('success');

  await pressButton('Unlock');

  expect(screen.getByDisplayValue('Broadband')).toBeOnTheScreen();
});

test('dismisses the keyboard on locking', async () => {
  await launchWithLock('success');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await setAppState('background');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test("consumes Android's back button while locked", async () => {
  await launchWithLock('success');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  await setAppState('background');

  const [, handleBack] = addBackListener.mock.lastCall;
  expect(handleBack()).toBe(true);
});
