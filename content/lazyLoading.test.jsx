import { createFakeQuoteService } from '../dev/fakes/quoteService';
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

/** The generator reads the market data itself, so it runs in a module registry of its own. */
function createSampleRecords() {
  let records;
  jest.isolateModules(() => {
    records = require('../dev/scenarios').createScenarioRecords('sample', { today: '2027-01-11' });
  });
  mockLoadedFiles.length = 0;
  return records;
}

test('loads no bundled JSON until a screen shows it', async () => {
  // Online, the fake looks each symbol up in the market data.
  const quoteService = createFakeQuoteService({ failure: 'offline' });
  const { restartApp } = await renderApp({
    records: createSampleRecords(),
    services: { quoteService },
  });
  const filesLoadedAtStartup = [...mockLoadedFiles];

  await restartApp({ path: '/investments/markets' });

  expect(filesLoadedAtStartup).toEqual([]);
  expect(mockLoadedFiles).toEqual(['markets.json']);
});
