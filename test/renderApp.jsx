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

async function launchApp(services, path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`evenkeel://${path.slice(1)}`);
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/**
 * Launches the whole app on fake services and fake timers.
 *
 * @param options.records collections to store first; omit it for a first launch
 * @param options.now a local date and time, or an instant with `Z`
 * @param options.services replacements for single fake services
 */
export async function renderApp({ path = '/', records, now = DEFAULT_NOW, ...options } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  stubAppState();
  const services = { ...createFakeServices(options), ...options.services };
  if (records) await createPersistence(services.storage).saveCollections(buildRecords(records));
  await launchApp(services, path);

  return {
    services,
    readStoredRecords: () => createPersistence(services.storage).loadCollections(),
    async restartApp({ path: restartPath = path, now: restartNow } = {}) {
      screen.unmount();
      if (restartNow) jest.setSystemTime(new Date(restartNow));
      await launchApp(services, restartPath);
    },
  };
}
