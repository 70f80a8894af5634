import { screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import { prepareLaunch, waitForLaunch } from './renderApp';
import { fillField, pressButton, pressElement, pressTab } from './userActions';
import { App } from '../app/App';
import { createScenarioRecords } from '../dev/scenarios';

const records = createScenarioRecords('sample', { today: '2027-01-11' });

/** Returns the number of React commits in a launch at `path` followed by `act`. */
async function countCommits(path, act) {
  const services = await prepareLaunch({ path, records });
  const { meanCount } = await measureRenders(<App services={services} />, {
    runs: 1,
    warmupRuns: 0,
    writeFile: false,
    async scenario() {
      await waitForLaunch();
      await act?.();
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
  expect(await countCommits('/')).toBeLessThanOrEqual(6);
});

test.each([
  ['opening Bills', 5, '/', () => pressTab('Money')],
  ['opening the forecast', 1, '/money/bills', () => pressTab('Forecast')],
  ['marking a bill paid', 3, '/money/bills', markBillPaid],
  ['changing the chart range', 1, '/money/assets', () => pressTab('1M')],
  ['checking a task', 1, '/life/tasks', checkFirstBox],
  ['checking a habit', 1, '/life/habits', checkFirstBox],
  ['hiding amounts', 1, '/', () => pressButton('Hide amounts')],
  ['typing a search', 2, '/search', () => fillField(/^Search/, 'rent')],
])('%s takes at most %i commits', async (_interaction, maxCommitCount, path, act) => {
  const launchCommitCount = await countCommits(path);

  const totalCommitCount = await countCommits(path, act);

  expect(totalCommitCount - launchCommitCount).toBeLessThanOrEqual(maxCommitCount);
});
