import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { createFakeServices } from './fakeServices';
import { buildRecords } from './records';
import { App } from '../app/App';
import { createPersistence } from '../store/persistence';

const DEFAULT_NOW = '2027-01-11T09:41:00';
const SETTLE_DURATION_MS = 50;

const appStateListeners = new Set();

function stubAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventType, listener) => {
    if (eventType === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sends the app to `background`, `inactive` or `active`. `now` sets the clock first. */
export async function setAppState(appState, { now } = {}) {
  if (now) jest.setSystemTime(new Date(now));
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
  await advanceTime();
}

function setLaunchPath(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`evenkeel://${path.slice(1)}`);
}

/** Waits for the records and then for the first screen. */
export async function waitForLaunch() {
  await advanceTime();
  await advanceTime();
}

/**
 * Starts fake timers and returns the fake services for one launch.
 *
 * @param options.records collections to store first; omit it for a first launch
 * @param options.now a local date and time, or an instant with `Z`
 * @param options.services replacements for single fake services
 */
export async function prepareLaunch({ path = '/', records, now = DEFAULT_NOW, ...options }) {
  jest.useFakeTimers({ now: new Date(now) });
  stubAppState();
  setLaunchPath(path);
  const services = { ...createFakeServices(options), ...options.services };
  if (records) await createPersistence(services.storage).saveCollections(buildRecords(records));
  return services;
}

/** Launches the whole app. `options` are those of prepareLaunch. */
export async function renderApp(options = {}) {
  const services = await prepareLaunch(options);
  render(<App services={services} />);
  await waitForLaunch();

  return {
    services,
    readStoredRecords: () => createPersistence(services.storage).loadCollections(),
    async restartApp({ path = options.path ?? '/', now } = {}) {
      screen.unmount();
      if (now) jest.setSystemTime(new Date(now));
      setLaunchPath(path);
      render(<App services={services} />);
      await waitForLaunch();
    },
  };
}
