import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeQuoteService } from '../../../dev/fakes/quoteService';
import { buildHolding } from '../../../test/builders/portfolio';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressElement,
  pressRadio,
  pressSwitch,
} from '../../../test/userActions';

const MANUAL_SWITCH = /^I'll enter the price myself/;

async function renderPortfolio({ records = {}, ...fakeOptions } = {}) {
  const quoteService = createFakeQuoteService(fakeOptions);
  const app = await renderApp({
    path: '/investments/portfolio',
    records,
    services: { quoteService },
  });
  const readHoldings = async () => (await app.readStoredRecords()).holdings;
  return { ...app, quoteService, readHoldings };
}

async function fillNewHolding(symbol, { shares = '10', avgCost = '150' } = {}) {
  await pressButton('Add a holding');
  await fillField('Symbol', symbol);
  await fillField('Shares', shares);
  await fillField('Average cost', avgCost);
}

async function editHolding(holdingId) {
  await pressElement(screen.getByTestId(`holding-${holdingId}`));
  await pressButton('Edit');
}

describe('a new holding', () => {
  test('is stored complete, under its normalised symbol', async () => {
    const { readHoldings } = await renderPortfolio();

    await fillNewHolding(' brk-b ');
    await pressButton('Add holding');

    expect(await readHoldings()).toEqual([
      buildHolding({ id: expect.any(String), symbol: 'BRK.B' }),
    ]);
  });

  test('takes its symbol from a suggestion', async () => {
    await renderPortfolio();

    await fillNewHolding('appl');
    await pressButton('AAPL · Apple Inc.');

    expect(screen.getByDisplayValue('AAPL')).toBeOnTheScreen();
  });

  test('previews its value', async () => {
    await renderPortfolio();

    await fillNewHolding('AAPL');
    await advanceTime(600);

    expect(screen.getByTestId('holding-preview-value')).toHaveTextContent('$1,895.00');
  });

  test('needs one request for the preview, the save and the list', async () => {
    const { quoteService } = await renderPortfolio();

    await fillNewHolding('AAPL');
    await advanceTime(600);
    await pressButton('Add holding');

    expect(quoteService.requestedSymbols).toEqual(['AAPL']);
  });

  test('must have more than zero shares', async () => {
    await renderPortfolio();

    await fillNewHolding('AAPL', { shares: '0' });
    await pressButton('Add holding');

    expect(screen.getByText('Enter a number above zero.')).toBeOnTheScreen();
  });

  test('of a held symbol is a purchase', async () => {
    const { readHoldings } = await renderPortfolio({ records: { holdings: [buildHolding()] } });

    await fillNewHolding('aapl', { shares: '5', avgCost: '180' });
    await pressButton('Add holding');

    expect(await readHoldings()).toEqual([buildHolding({ shares: 15, avgCost: 160 })]);
  });

  test('is not saved when the form is discarded during the request', async () => {
    const { readHoldings } = await renderPortfolio({ latencyMs: 3000 });
    await fillNewHolding('AAPL');
    fireEvent.press(screen.getByRole('button', { name: 'Add holding' }));
    await advanceTime();

    await pressButton('Close');
    await pressButton('Discard');
    await advanceTime(3000);

    expect(await readHoldings()).toEqual([]);
  });
});

describe('currency', () => {
  const records = { settings: { baseCurrency: 'GBP' } };

  test('a live price is in dollars, and the form takes the missing rate', async () => {
    await renderPortfolio({ records });

    await fillNewHolding('AAPL');
    await fillField('Exchange rate', '0.8');
    await pressButton('Add holding');

    expect(screen.getByTestId('portfolio-total')).toHaveTextContent('£1,516.00');
  });

  test('a quote in pence is divided by 100', async () => {
    const { quoteService } = await renderPortfolio({ records });
    quoteService.setQuote('AAA.L', { price: 412.5 });

    await fillNewHolding('AAA.L', { shares: '200', avgCost: '3.80' });
    await pressButton('More options');
    await pressButton(/^Currency this share is priced in/);
    await pressRadio(/^GBP/);
    await pressSwitch(/^Quoted in pence/);
    await pressButton('Add holding');

    expect(screen.getByTestId('portfolio-total')).toHaveTextContent('£825.00');
    expect(screen.getByText('+£65.00 (8.55%) on what you paid')).toBeOnTheScreen();
  });

  test.each([
    ['MYFUND', 'GBP'],
    ['AAPL', 'USD'],
  ])('a manual price for %s defaults to %s', async (symbol, currency) => {
    const { readHoldings } = await renderPortfolio({ records });

    await fillNewHolding(symbol);
    await pressSwitch(MANUAL_SWITCH);
    await fillField('Price per share', '12');
    await pressButton('Add holding');

    expect(await readHoldings()).toMatchObject([{ currency, manualPrice: 12 }]);
  });
});

describe('without a quote', () => {
  test.each([
    ['offline', /^Can't reach prices\. .* You can enter the price yourself\.$/],
    ['unavailable', /^The price service isn't answering\./],
    ['rate-limited', /^Too many price requests\./],
    ['unauthorized', /^The price service needs a valid key\./],
    ['plan-restricted', /^Your price plan doesn't cover this symbol\./],
  ])(
    'the failure %s has its own message, and the form keeps its text',
    async (failure, message) => {
      await renderPortfolio({ failure });

      await fillNewHolding('AAPL');
      await pressButton('Add holding');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByDisplayValue('150')).toBeOnTheScreen();
    },
  );

  test('a manual price saves the holding after a failure', async () => {
    await renderPortfolio({ failure: 'offline' });
    await fillNewHolding('AAPL');
    await pressButton('Add holding');

    await pressSwitch(MANUAL_SWITCH);
    await fillField('Price per share', '190');
    await pressButton('Add holding');

    expect(screen.getByTestId('portfolio-total')).toHaveTextContent('$1,900.00');
  });

  test('with no service configured the form starts with a manual price', async () => {
    await renderPortfolio({ failure: 'not-configured' });

    await pressButton('Add a holding');

    expect(screen.getByRole('switch', { name: MANUAL_SWITCH })).toBeChecked();
  });

  test('a manually priced symbol is never sent', async () => {
    const { quoteService } = await renderPortfolio();

    await pressButton('Add a holding');
    await fillField('Symbol', 'MYFUND');
    await advanceTime(5000);
    await pressSwitch(MANUAL_SWITCH);
    await fillField('Shares', '10');
    await fillField('Average cost', '10');
    await fillField('Price per share', '12');
    await pressButton('Add holding');
    await advanceTime(120_000);

    expect(screen.getByTestId('portfolio-total')).toHaveTextContent('$120.00');
    expect(quoteService.requestedSymbols).toEqual([]);
  });

  test('invalid text in the hidden price field does not block Save', async () => {
    const { readHoldings } = await renderPortfolio();
    await fillNewHolding('AAPL');
    await pressSwitch(MANUAL_SWITCH);
    await fillField('Price per share', 'abc');

    await pressSwitch(MANUAL_SWITCH);
    await pressButton('Add holding');

    expect(await readHoldings()).toMatchObject([{ symbol: 'AAPL', manualPrice: null }]);
  });
});

describe('editing', () => {
  test('a split is entered as new shares and cost, and is no loss', async () => {
    const holdings = [buildHolding({ shares: 3, avgCost: 400, manualPrice: 110 })];
    await renderPortfolio({ records: { holdings } });

    await editHolding('aapl');
    await fillField('Shares', '12');
    await fillField('Average cost', '100');
    await pressButton('Save holding');

    expect(screen.getByTestId('holding-aapl')).toHaveTextContent(/\$1,320\.00.* · 10\.00%/);
  });

  test('works offline', async () => {
    const { readHoldings } = await renderPortfolio({
      failure: 'offline',
      records: { holdings: [buildHolding()] },
    });

    await editHolding('aapl');
    await fillField('Shares', '12');
    await pressButton('Save holding');

    expect(await readHoldings()).toEqual([buildHolding({ shares: 12 })]);
  });

  test('switches a manual price back to the live one', async () => {
    await renderPortfolio({ records: { holdings: [buildHolding({ manualPrice: 1 })] } });

    await editHolding('aapl');
    await pressSwitch(MANUAL_SWITCH);
    await pressButton('Save holding');

    expect(screen.getByTestId('portfolio-total')).toHaveTextContent('$1,895.00');
  });

  test('refuses the symbol of another holding', async () => {
    const holdings = [buildHolding(), buildHolding({ symbol: 'KO' })];
    await renderPortfolio({ records: { holdings } });

    await editHolding('aapl');
    await fillField('Symbol', 'KO');
    await pressButton('Save holding');

    expect(screen.getByText(/^You already hold this\./)).toBeOnTheScreen();
  });
});
