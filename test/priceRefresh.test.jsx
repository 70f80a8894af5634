import { screen } from '@testing-library/react-native';

import { buildHolding } from './builders/portfolio';
import { buildWatchItem } from './builders/research';
import { advanceTime, renderApp, setAppState } from './renderApp';
import { fillField, pressButton, pressTab } from './userActions';
import { createFakeQuoteService } from '../dev/fakes/quoteService';

const records = {
  holdings: [buildHolding({ symbol: 'AAPL' }), buildHolding({ symbol: 'MSFT' })],
  watchItems: [buildWatchItem({ symbol: 'AAPL' }), buildWatchItem({ symbol: 'KO' })],
};

/** Opens Watchlist and then Portfolio, which leaves both mounted. */
async function renderBothScreens(fakeOptions) {
  const quoteService = createFakeQuoteService(fakeOptions);
  const app = await renderApp({
    path: '/investments/research?view=watchlist',
    records,
    services: { quoteService },
  });
  await pressTab('Portfolio');
  /** Returns the symbols requested since its previous call. */
  const takeRequests = () => quoteService.requestedSymbols.splice(0).sort();
  return { ...app, quoteService, takeRequests };
}

/** As `renderBothScreens`, with the requests of opening them already taken. */
async function renderRefreshedScreens() {
  const app = await renderBothScreens();
  app.takeRequests();
  return app;
}

describe('the 60-second rules', () => {
  test('a symbol on both screens is requested once', async () => {
    const { takeRequests } = await renderBothScreens();

    expect(takeRequests()).toEqual(['AAPL', 'KO', 'MSFT']);
  });

  test('switching screens within 60 s requests nothing', async () => {
    const { takeRequests } = await renderRefreshedScreens();

    await advanceTime(55_000);
    await pressTab('Research');
    await pressTab('Portfolio');

    expect(takeRequests()).toEqual([]);
  });

  test.each([
    [59_000, []],
    [60_000, ['AAPL', 'MSFT']],
    [181_000, ['AAPL', 'AAPL', 'AAPL', 'MSFT', 'MSFT', 'MSFT']],
  ])('only the visible screen has refreshed after %d ms', async (durationMs, expectedSymbols) => {
    const { takeRequests } = await renderRefreshedScreens();

    await advanceTime(durationMs);

    expect(takeRequests()).toEqual(expectedSymbols);
  });

  test('a screen that regains focus requests only its prices older than 60 s', async () => {
    const { takeRequests } = await renderRefreshedScreens();
    await advanceTime(70_000);
    takeRequests();

    await pressTab('Research');

    expect(takeRequests()).toEqual(['KO']);
  });

  test('nothing is requested while another tab is visible', async () => {
    const { takeRequests } = await renderRefreshedScreens();

    await pressTab('Money');
    await advanceTime(180_000);

    expect(takeRequests()).toEqual([]);
  });

  test('nothing is requested in the background', async () => {
    const { takeRequests } = await renderRefreshedScreens();

    await setAppState('background');
    await advanceTime(180_000);

    expect(takeRequests()).toEqual([]);
  });

  test('returning to the foreground refreshes the visible screen', async () => {
    const { takeRequests } = await renderRefreshedScreens();
    await setAppState('background');

    await setAppState('active', { now: '2027-01-11T10:00:00' });

    expect(takeRequests()).toEqual(['AAPL', 'MSFT']);
  });

  test('a restart within 60 s uses the stored prices', async () => {
    const { restartApp, takeRequests } = await renderRefreshedScreens();

    await restartApp({ path: '/investments/portfolio' });

    expect(screen.getByTestId('portfolio-total')).toHaveTextContent('$6,106.00');
    expect(takeRequests()).toEqual([]);
  });
});

describe('after a 429 on Watchlist', () => {
  test('Portfolio requests nothing for 60 s', async () => {
    const { takeRequests } = await renderBothScreens({ failure: 'rate-limited' });

    await advanceTime(59_000);

    expect(takeRequests()).toEqual(['AAPL', 'KO']);
  });

  test('Portfolio refreshes when the 60 s have passed', async () => {
    const { quoteService, takeRequests } = await renderBothScreens({ failure: 'rate-limited' });
    quoteService.setFailure(null);
    takeRequests();

    await advanceTime(60_000);

    expect(takeRequests()).toEqual(['AAPL', 'MSFT']);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });
});

test('a reply that arrives after delete-all is discarded', async () => {
  const { readStoredRecords } = await renderBothScreens({ latencyMs: 8000 });
  await pressTab('More');
  await pressButton(/^Delete all data/);
  await fillField(/DELETE/, 'DELETE');
  await pressButton('Delete everything');

  await advanceTime(10_000);

  const { holdings, priceCache } = await readStoredRecords();
  expect({ holdings, priceCache }).toEqual({ holdings: [], priceCache: {} });
});
