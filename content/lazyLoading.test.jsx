import { createScenarioRecords } from '../dev/scenarios';
import { renderApp } from '../test/renderApp';

// Jest runs a mock's factory when its module is first required, and caches the result for the file.
const mockLoadedFiles = [];

jest.mock('./data/coverage.json', () => {
  mockLoadedFiles.push('coverage.json');
  return jest.requireActual('./data/coverage.json');
});
jest.mock('./data/learn.json', () => {
  mockLoadedFiles.push('learn.json');
  return jest.requireActual('./data/learn.json');
});
jest.mock('./data/markets.json', () => {
  mockLoadedFiles.push('markets.json');
  return jest.requireActual('./data/markets.json');
});

test('loads no bundled JSON until a screen shows it', async () => {
  const records = createScenarioRecords('sample', { today: '2027-01-11' });
  const { restartApp } = await renderApp({ records });
  const filesLoadedAtStartup = [...mockLoadedFiles];

  await restartApp({ path: '/investments/learn' });

  expect(filesLoadedAtStartup).toEqual([]);
  expect(mockLoadedFiles).toEqual(['learn.json']);
});
