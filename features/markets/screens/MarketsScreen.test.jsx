import { screen } from '@testing-library/react-native';

import { buildHolding } from '../../../test/builders/portfolio';
import { buildWatchItem } from '../../../test/builders/research';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio, revealListRows } from '../../../test/userActions';

const renderMarkets = (view, records = {}) =>
  renderApp({ path: `/investments/markets?view=${view}`, records });

const listSp500RowIds = () => screen.queryAllByTestId(/^sp500-/).map(({ props }) => props.testID);

test.each([
  ['top30', 'As of 2 January 2027, from CompaniesMarketCap'],
  ['sp500', 'As of 23 December 2026, from Wikipedia'],
  ['superinvestors', 'As of 30 September 2026, from SEC Form 13F filings'],
])('%s shows its own date and source', async (view, expected) => {
  await renderMarkets(view);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('top 30', () => {
  test('shows market caps in dollars while amounts are hidden', async () => {
    await renderMarkets('top30', { settings: { areAmountsHidden: true, baseCurrency: 'EUR' } });

    expect(screen.getByRole('button', { name: /^Apple/ })).toHaveTextContent(/\$4\.9T/);
  });

  test('gives gold no company page', async () => {
    await renderMarkets('top30');

    expect(screen.getByText('Gold')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Gold/ })).not.toBeOnTheScreen();
  });

  test('opens a company', async () => {
    await renderMarkets('top30');

    await pressButton(/^Apple/);

    expect(screen.getByRole('heading', { name: 'Apple Inc.' })).toBeOnTheScreen();
  });
});

describe('S&P 500', () => {
  test('lists every stock', async () => {
    await renderMarkets('sp500');

    expect(screen.getByText('503 stocks')).toBeOnTheScreen();
  });

  test.each([
    ['a name, ignoring accents', 'estee', 'sp500-EL'],
    ['an exact symbol first', 'v', 'sp500-V'],
  ])('finds %s', async (_, query, expected) => {
    await renderMarkets('sp500');

    await fillField('Search by name or symbol', query);

    expect(listSp500RowIds()[0]).toBe(expected);
  });

  test('finds nothing outside the chosen sector', async () => {
    await renderMarkets('sp500');

    await pressRadio('Energy');
    await fillField('Search by name or symbol', 'microsoft');

    expect(screen.getByText('No company matches')).toBeOnTheScreen();
  });

  test('widens an empty search to all sectors', async () => {
    await renderMarkets('sp500');
    await pressRadio('Energy');
    await fillField('Search by name or symbol', 'microsoft');

    await pressButton('Search all sectors');

    expect(listSp500RowIds()).toEqual(['sp500-MSFT']);
  });
});

describe('superinvestors', () => {
  test('lists all 12', async () => {
    await renderMarkets('superinvestors');

    await revealListRows();

    expect(screen.getAllByText(/ and \d+ more$|^Top 10 are 89% of the portfolio$/)).toHaveLength(
      12,
    );
  });

  test("shows an investor's weights on a tap", async () => {
    await renderMarkets('superinvestors');

    await pressButton(/^Mohnish Pabrai/);

    expect(screen.getByRole('button', { name: /^KSPI/ })).toHaveTextContent(/5\.4%/);
  });

  test('marks what the user owns and watches', async () => {
    await renderMarkets('superinvestors', {
      holdings: [buildHolding({ symbol: 'KO' })],
      watchItems: [buildWatchItem({ symbol: 'AXP' }), buildWatchItem({ symbol: 'KO' })],
    });

    expect(screen.getByRole('button', { name: /^Warren/ })).toHaveTextContent(
      /You own 1Watching 1/,
    );
    expect(screen.getByRole('button', { name: /^KO/ })).toHaveTextContent(/You own/);
    expect(screen.getByRole('button', { name: /^AXP/ })).toHaveTextContent(/Watching/);
  });
});
