import { screen } from '@testing-library/react-native';

import { buildHolding } from '../../../test/builders/portfolio';
import { buildNote, buildWatchItem } from '../../../test/builders/research';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

async function renderCompany(symbol, records = {}) {
  const app = await renderApp({ path: `/company/${symbol}`, records });
  await advanceTime(1000);
  return app;
}

describe('content', () => {
  test('shows the live price', async () => {
    await renderCompany('AAPL');

    expect(screen.getByText('$189.50')).toBeOnTheScreen();
  });

  test("values the user's holding", async () => {
    await renderCompany('AAPL', { holdings: [buildHolding()] });

    expect(screen.getByTestId('holding-aapl')).toHaveTextContent(/\$1,895\.00/);
  });

  test('hides the share count with the amounts', async () => {
    await renderCompany('AAPL', {
      holdings: [buildHolding()],
      settings: { areAmountsHidden: true },
    });

    expect(screen.getByText('You own ••••')).toBeOnTheScreen();
  });

  test('shows which superinvestors hold it', async () => {
    await renderCompany('OXY');

    expect(screen.getByText('Warren Buffett')).toBeOnTheScreen();
    expect(screen.getByText('4.8%')).toBeOnTheScreen();
  });

  test.each([
    ['AAPL', 1],
    ['OXY', 0],
  ])('offers the write-up tabs of %s only with coverage', async (symbol, expectedCount) => {
    await renderCompany(symbol);

    expect(screen.queryAllByRole('tab', { name: 'Moat' })).toHaveLength(expectedCount);
  });
});

describe('notes', () => {
  test("lists only this company's notes", async () => {
    await renderCompany('MSFT', {
      researchNotes: [buildNote(), buildNote({ id: 'other', symbol: 'KO' })],
    });

    expect(screen.getAllByTestId(/^note-/).map(({ props }) => props.testID)).toEqual(['note-note']);
  });

  test('shows older notes on request', async () => {
    const researchNotes = createRange(7).map((index) => buildNote({ id: String(index) }));
    await renderCompany('MSFT', { researchNotes });

    await pressButton('Show older notes');

    expect(screen.getAllByTestId(/^note-/)).toHaveLength(7);
  });

  test('starts a note with the symbol and its sector', async () => {
    const { readStoredRecords } = await renderCompany('KO');

    await pressButton(/^Write a note/);
    await fillField('Title', 'Bottlers');
    await pressButton('Back');

    expect((await readStoredRecords()).researchNotes).toMatchObject([
      { symbol: 'KO', industry: 'Consumer Staples', title: 'Bottlers' },
    ]);
  });
});

describe('watchlist', () => {
  test('adds the company with its sector', async () => {
    const { readStoredRecords } = await renderCompany('KO');

    await pressButton('Add to watchlist');

    expect((await readStoredRecords()).watchItems).toMatchObject([
      { symbol: 'KO', industry: 'Consumer Staples' },
    ]);
  });

  test('removes the company', async () => {
    const { readStoredRecords } = await renderCompany('AAPL', { watchItems: [buildWatchItem()] });

    await pressButton('On your watchlist');
    await pressButton('Remove from watchlist');

    expect((await readStoredRecords()).watchItems).toEqual([]);
  });

  test('changes the industry', async () => {
    const { readStoredRecords } = await renderCompany('AAPL', { watchItems: [buildWatchItem()] });

    await pressButton('On your watchlist');
    await pressButton(/^Change industry/);
    await pressRadio('Energy');
    await pressButton('Save industry');

    expect((await readStoredRecords()).watchItems).toEqual([
      buildWatchItem({ industry: 'Energy' }),
    ]);
  });
});

describe('links', () => {
  test('accepts a symbol in lower case with a hyphen', async () => {
    await renderCompany('brk-b');

    expect(screen.getByRole('heading', { name: 'Berkshire Hathaway' })).toBeOnTheScreen();
  });

  test.each(['not%20a%20symbol', '__proto__', 'A'.repeat(21)])('rejects "%s"', async (text) => {
    await renderCompany(text);

    expect(screen.getByText("That isn't a company symbol")).toBeOnTheScreen();
  });

  test.each([
    ['text that is no symbol', 'not%20a%20symbol', {}],
    ['a market label', 'GOLD', {}],
    ['a manually priced holding', 'AAPL', { holdings: [buildHolding({ manualPrice: 100 })] }],
  ])('requests no price for %s', async (_, symbol, records) => {
    const { services } = await renderCompany(symbol, records);

    expect(services.quoteService.requestedSymbols).toEqual([]);
  });
});
