import { AppState } from 'react-native';

import { createAppLock } from './createAppLock';
import { createFakeAuthentication } from '../../dev/fakes/authentication';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage';
import { clock } from '../../services/clock';
import { createAppStore } from '../../store/createAppStore';
import { buildRecords } from '../../test/records';
import { createSystemPromptTracker } from '../../utils/systemPromptTracker';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const waitForever = () => new Promise(() => {});
const createEnabledStorage = () => createFakeSecureStorage(new Map([['appLock', 'true']]));

async function setAppStates(...appStates) {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  for (const appState of appStates) {
    AppState.currentState = appState;
    handleAppState(appState);
    await jest.advanceTimersByTimeAsync(0);
  }
}

async function startLock({ result, secureStorage = createEnabledStorage(), appState } = {}) {
  AppState.currentState = appState ?? 'active';
  const authentication = createFakeAuthentication({ result });
  const store = createAppStore({ storage: createMemoryStorage(), initialRecords: buildRecords() });
  const systemPrompts = createSystemPromptTracker();
  const services = { authentication, clock, secureStorage };
  const appLock = createAppLock({ services, store, systemPrompts }, jest.fn());
  appLock.startLock();
  await store.loadRecords();
  await jest.advanceTimersByTimeAsync(0);
  const getState = () => ({ ...appLock.state.getState(), ...authentication.state });
  return { ...appLock, ...services, store, systemPrompts, getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does nothing while the setting is off', async () => {
  const { getState } = await startLock({ secureStorage: createFakeSecureStorage() });

  await setAppStates('inactive', 'background');

  expect(getState()).toEqual({
    isEnabled: false,
    isLocked: false,
    isObscured: false,
    isAppSwitcherProtected: false,
    promptCount: 0,
  });
});

test('protects the app switcher while the setting is on', async () => {
  const { getState } = await startLock();

  expect(getState().isAppSwitcherProtected).toBe(true);
});

test('a launch in the background prompts on foreground', async () => {
  const { getState } = await startLock({ appState: 'background' });
  expect(getState().promptCount).toBe(0);

  await setAppStates('active');

  expect(getState().promptCount).toBe(1);
});

test('returning from `inactive` does not lock', async () => {
  const { getState } = await startLock();

  await setAppStates('inactive', 'active');

  expect(getState()).toMatchObject({ isLocked: false, isObscured: false, promptCount: 1 });
});

test.each([
  ['inactive', 'success', false],
  ['inactive', 'failure', true],
  ['background', 'success', false],
  ['background', 'failure', true],
])('its own prompt does not loop through %s with %s', async (appState, result, isLocked) => {
  let resolvePrompt;
  const promptResult = new Promise((resolve) => {
    resolvePrompt = resolve;
  });
  const { getState } = await startLock({ result: promptResult });

  await setAppStates(appState);
  resolvePrompt(result);
  await jest.advanceTimersByTimeAsync(0);
  await setAppStates('active');

  expect(getState()).toMatchObject({ isLocked, promptCount: 1 });
});

test('ignores Unlock while its prompt is open', async () => {
  const { unlockApp, getState } = await startLock({ result: waitForever() });

  await unlockApp();

  expect(getState().promptCount).toBe(1);
});

test.each([
  [120_000, false],
  [120_001, true],
  [-1, true],
])('after %i ms behind a picker, isLocked is %s', async (absenceMs, expected) => {
  const { authentication, systemPrompts, getState } = await startLock();
  authentication.setResult('failure');
  systemPrompts.runPrompt(waitForever);
  await setAppStates('background');

  jest.setSystemTime(Date.now() + absenceMs);
  await setAppStates('active');

  expect(getState().isLocked).toBe(expected);
});

test('forgets an absence behind the prompt that turned the lock off', async () => {
  const { authentication, setEnabled, getState } = await startLock();
  jest.spyOn(authentication, 'authenticate').mockImplementationOnce(async () => {
    await setAppStates('background');
    return 'success';
  });
  await setEnabled(false);
  await setAppStates('active');
  await jest.advanceTimersByTimeAsync(600_000);
  await setEnabled(true);
  authentication.setResult('failure');

  await setAppStates('inactive', 'active');

  expect(getState().isLocked).toBe(false);
});

test('turns itself off when the phone no longer has a passcode', async () => {
  const { secureStorage, getState } = await startLock({ result: 'unavailable' });

  expect(getState()).toMatchObject({ isEnabled: false, isLocked: false });
  expect(secureStorage.values.size).toBe(0);
});

test('stays locked when the prompt rejects', async () => {
  const { authentication, getState } = await startLock();
  jest.spyOn(authentication, 'authenticate').mockRejectedValue(new Error('No activity'));

  await setAppStates('background', 'active');

  expect(getState().isLocked).toBe(true);
});

test('locks when the setting cannot be read', async () => {
  const secureStorage = { getItem: () => Promise.reject(new Error('Keychain failed')) };

  const { getState } = await startLock({ result: 'failure', secureStorage });

  expect(getState().isLocked).toBe(true);
});

test('does not prompt after the setting was removed', async () => {
  const { secureStorage, getState } = await startLock();
  await secureStorage.removeItem('appLock');

  await setAppStates('background', 'active');

  expect(getState()).toMatchObject({ isLocked: false, promptCount: 1 });
});

test('turns off when delete-all replaces the records', async () => {
  const { secureStorage, store, getState } = await startLock();
  await secureStorage.removeItem('appLock');

  await store.replaceRecords(buildRecords());
  await jest.advanceTimersByTimeAsync(0);

  expect(getState()).toMatchObject({ isEnabled: false, isAppSwitcherProtected: false });
});
