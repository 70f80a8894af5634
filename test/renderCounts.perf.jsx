import { screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { measureRenders } from 'reassure';

import { advanceTime, prepareLaunch, waitForLaunch } from './renderApp';
import { fillField, pressButton, pressElement, pressTab } from './userActions';
import { App } from '../app/App';
import { createScenarioRecords } from '../dev/scenarios';

// Lets the timers of a launch fire before the interaction, so that the count does not depend on their order.
const BACKGROUND_WORK_MS = 2000;

const records = createScenarioRecords('sample', { today: '2027-01-11' });

/** Reassure awaits its render outside `act`, so the app waits for a fake timer, which runs inside it. */
function DelayedApp({ services }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    setTimeout(() => setIsMounted(true), 0);
  }, []);
  return isMounted && <App services={services} />;
}

/** Returns the number of React commits in a launch at `path` followed by `interact`. */
async function countCommits(path, interact) {
  const services = await prepareLaunch({ path, records });
  const { meanCount } = await measureRenders(<DelayedApp services={services} />, {
    runs: 1,
    warmupRuns: 0,
    writeFile: false,
    async scenario() {
      await advanceTime();
      await waitForLaunch();
      await advanceTime(BACKGROUND_WORK_MS);
      await interact?.();
    },
  });
  return meanCount;
}

async function markBillPaid() {
  await pressElement(screen.getByTestId('bill-b1'));
  await pressButton(/^Mark paid/);
}

const checkFirstBox = () => pressElement(screen.getAllByRole('checkbox')[0]);

test('a launch stays within its commit count', async () => {
  expect(await countCommits('/')).toBeLessThanOrEqual(8);
});

test.each([
  ['opening Bills', 13, '/', () => pressTab('Money')],
  ['opening the forecast', 10, '/money/bills', () => pressTab('Forecast')],
  ['marking a bill paid', 10, '/money/bills', markBillPaid],
  ['changing the chart range', 9, '/money/assets', () => pressTab('1M')],
  ['checking a task', 8, '/life/tasks', checkFirstBox],
  ['checking a habit', 8, '/life/habits', checkFirstBox],
  ['hiding amounts', 9, '/', () => pressButton('Hide amounts')],
  ['typing a search', 11, '/search', () => fillField(/^Search/, 'rent')],
])(
  'a launch and %s take at most %i commits',
  async (_interaction, maxCommitCount, path, interact) => {
    expect(await countCommits(path, interact)).toBeLessThanOrEqual(maxCommitCount);
  },
);
