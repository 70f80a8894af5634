import { screen } from '@testing-library/react-native';

import { createFakeQuoteService } from '../../../dev/fakes/quoteService';
import { buildHolding } from '../../../test/builders/portfolio';
import { buildPriceCache } from '../../../test/builders/quotes';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressElement, swipeRowLeft } from '../../../test/userActions';

const path = '/investments/portfolio';

const getTotal = () => screen.getByTestId('portfolio-total');
const getRow = (holdingId) => screen.getByTestId(`holding-${holdingId}`);

function renderPortfolio(records = {}, quoteService = createFakeQuoteService()) {
  return renderApp({
    path,
    records: { holdings: [buildHolding()], ...records },
    services: { quoteService },
  });
}

async function chooseMenuOption(option) {
  await pressElement(getRow('aapl'));
  await pressButton(option);
}

describe('figures', () => {
  test("a live portfolio shows its gain and today's change", async () => {
    await renderPortfolio();

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(screen.getByText('+$395.00 (26.33%) on what you paid')).toBeOnTheScreen();
    expect(screen.getByText('+$12.00 today')).toBeOnTheScreen();
  });

  test('allocation gives each holding its share of the value', async () => {
    await renderPortfolio({
      holdings: [buildHolding(), buildHolding({ symbol: 'FUND', shares: 30, manualPrice: 189.5 })],
    });

    expect(screen.getByText('25.0%')).toBeOnTheScreen();
    expect(screen.getByText('75.0%')).toBeOnTheScreen();
  });

  test('a deposit is not shown as a gain', async () => {
    await renderPortfolio({
      holdings: [buildHolding({ shares: 20, avgCost: 101, manualPrice: 102 })],
      portfolioSnapshots: [
        { date: '2026-12-11', value: 1000, cost: 1000 },
        { date: '2027-01-11', value: 2040, cost: 2020 },
      ],
    });

    expect(screen.getByText('+$20.00 (0.99%) on what you paid')).toBeOnTheScreen();
    expect(screen.queryByText(/1,040/)).toBeNull();
  });

  test('"Hide amounts" masks shares, cost and value but not a live price', async () => {
    await renderPortfolio({ settings: { areAmountsHidden: true } });

    expect(getRow('aapl')).toHaveTextContent(/AAPL \$189\.50•+ at •+ · 26\.33%$/);
  });

  test('"Hide amounts" masks a manual price', async () => {
    await renderPortfolio({
      settings: { areAmountsHidden: true },
      holdings: [buildHolding({ manualPrice: 200 })],
    });

    expect(getRow('aapl')).not.toHaveTextContent(/\$/);
  });

  test('a holding without a rate is left out with a notice', async () => {
    await renderPortfolio({
      holdings: [buildHolding(), buildHolding({ symbol: 'SAP', manualPrice: 9, currency: 'EUR' })],
    });

    expect(getTotal()).toHaveTextContent('$1,895.00');
    expect(screen.getByText('Totals leave out EUR')).toBeOnTheScreen();
  });
});

describe('when one price times out', () => {
  async function renderWithTimeout(cachedPrices) {
    const quoteService = createFakeQuoteService();
    quoteService.setQuote('AAA', { price: 101 });
    quoteService.setFailure('timeout', 'BBB');
    const holdings = [buildHolding({ symbol: 'AAA' }), buildHolding({ symbol: 'BBB', shares: 5 })];
    const priceCache = buildPriceCache(cachedPrices);
    const app = await renderPortfolio({ holdings, priceCache }, quoteService);
    await advanceTime(10_000);
    return app;
  }

  test('its cached price stays in the total, with "as of"', async () => {
    await renderWithTimeout({ AAA: 100, BBB: 200 });

    expect(getTotal()).toHaveTextContent('$2,010.00');
    expect(getRow('bbb')).toHaveTextContent(/as of Fri 16:00/);
    expect(getRow('aaa')).not.toHaveTextContent(/as of/);
  });

  test('without a cached price it shows a dash and the total is partial', async () => {
    await renderWithTimeout({ AAA: 100 });

    expect(getRow('bbb')).toHaveTextContent(/BBB —/);
    expect(getTotal()).toHaveTextContent('$1,010.00');
    expect(screen.getByText('Partial total')).toBeOnTheScreen();
    expect(screen.getByText('Leaves out BBB, which has no price yet.')).toBeOnTheScreen();
  });

  test('without a cached price no snapshot is written', async () => {
    const { readStoredRecords } = await renderWithTimeout({ AAA: 100 });

    expect((await readStoredRecords()).portfolioSnapshots).toEqual([]);
  });
});

describe('price states', () => {
  test('a first request shows "Updating…" and no total', async () => {
    await renderPortfolio({}, createFakeQuoteService({ latencyMs: 2000 }));

    expect(screen.getByText('Updating…')).toBeOnTheScreen();
    expect(getTotal()).toHaveTextContent('—');
  });

  test.each([
    ['offline', "Can't reach prices"],
    ['unavailable', "Some prices didn't arrive"],
    ['rate-limited', 'Prices are paused for a minute'],
    ['unauthorized', 'Prices need a valid key'],
    ['not-configured', "Live prices aren't set up"],
    ['plan-restricted', 'Not in your price plan'],
  ])('the failure %s shows "%s"', async (failure, message) => {
    await renderPortfolio({}, createFakeQuoteService({ failure }));

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('Retry fetches the prices that failed', async () => {
    const quoteService = createFakeQuoteService({ failure: 'unavailable' });
    await renderPortfolio({}, quoteService);

    quoteService.setFailure(null);
    await pressButton('Retry');

    expect(getTotal()).toHaveTextContent('$1,895.00');
    expect(screen.queryByText("Some prices didn't arrive")).toBeNull();
  });

  test('adding a key resumes refreshing', async () => {
    const quoteService = createFakeQuoteService({ failure: 'unauthorized' });
    await renderPortfolio({}, quoteService);

    quoteService.setFailure(null);
    await pressButton('Add key');
    await fillField('Key', 'test-key');
    await pressButton('Save key');

    expect(getTotal()).toHaveTextContent('$1,895.00');
  });
});

describe('history', () => {
  const portfolioSnapshots = [{ date: '2027-01-08', value: 189_500, cost: 150_000 }];

  async function deleteWrongDay() {
    const app = await renderPortfolio({ portfolioSnapshots });
    await pressButton('See daily history');
    await pressButton('Delete 8 January 2027');
    return async () => (await app.readStoredRecords()).portfolioSnapshots.map(({ date }) => date);
  }

  test('a wrong day can be deleted', async () => {
    const readSnapshotDays = await deleteWrongDay();

    expect(await readSnapshotDays()).toEqual(['2027-01-11']);
  });

  test('Undo restores a deleted day', async () => {
    const readSnapshotDays = await deleteWrongDay();

    await pressButton('Undo');

    expect(await readSnapshotDays()).toEqual(['2027-01-08', '2027-01-11']);
  });
});

describe('changing a holding', () => {
  test('Buy updates the average cost', async () => {
    await renderPortfolio();

    await chooseMenuOption('Buy');
    await fillField('Shares bought', '5');
    await fillField('Price paid per share', '180');
    await pressButton('Record purchase');

    expect(getRow('aapl')).toHaveTextContent(/15 at \$160\.00/);
  });

  test('Sell refuses more shares than are held', async () => {
    await renderPortfolio();

    await chooseMenuOption('Sell');
    await fillField('Shares sold', '10.5');
    await pressButton('Record sale');

    expect(screen.getByText('That is more than you hold.')).toBeOnTheScreen();
  });

  test('selling all removes the holding', async () => {
    await renderPortfolio();

    await chooseMenuOption('Sell');
    await pressButton('Sell all');
    await pressButton('Record sale');

    expect(screen.getByText('Track what you own')).toBeOnTheScreen();
  });

  test('Undo reverses a sale', async () => {
    await renderPortfolio();
    await chooseMenuOption('Sell');
    await fillField('Shares sold', '4');
    await pressButton('Record sale');

    await pressButton('Undo');

    expect(getRow('aapl')).toHaveTextContent(/10 at \$150\.00/);
  });

  test('a manual price replaces the live one', async () => {
    await renderPortfolio();

    await chooseMenuOption('Enter the price myself');
    await fillField('Price per share', '200');
    await pressButton('Save price');

    expect(getTotal()).toHaveTextContent('$2,000.00');
  });

  test('Undo restores a holding deleted with a swipe', async () => {
    const { readStoredRecords } = await renderPortfolio();
    await swipeRowLeft('aapl');
    await pressButton('Delete');

    await pressButton('Undo');

    expect((await readStoredRecords()).holdings).toEqual([buildHolding()]);
  });
});
