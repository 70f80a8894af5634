import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeQuoteService } from '../../../dev/fakes/quoteService';
import { buildPriceCache } from '../../../test/builders/quotes';
import { buildNote, buildWatchItem } from '../../../test/builders/research';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio, swipeRowLeft } from '../../../test/userActions';

const COLA_NOTE = buildNote({
  id: 'cola',
  symbol: 'KO',
  industry: 'Consumer Staples',
  title: 'Bottlers',
  body: 'Sold in every café.',
});

async function renderResearch(view, records = {}, quoteOptions = {}) {
  const services = { quoteService: createFakeQuoteService(quoteOptions) };
  const app = await renderApp({ path: `/investments/research?view=${view}`, records, services });
  await advanceTime(1000);
  return app;
}

const listRowIds = () => screen.queryAllByTestId(/^(note|watch)-/).map(({ props }) => props.testID);

test.each([
  ['notes', 'Think before you buy'],
  ['watchlist', 'Nothing on your watchlist yet'],
  ['map', 'See where you look most'],
])('%s has an empty state', async (view, expected) => {
  await renderResearch(view);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('notes', () => {
  test('searches the text, ignoring case and accents', async () => {
    await renderResearch('notes', { researchNotes: [buildNote(), COLA_NOTE] });

    await fillField('Search your notes', 'CAFE');

    expect(listRowIds()).toEqual(['note-cola']);
  });

  test('says when no note matches', async () => {
    await renderResearch('notes', { researchNotes: [buildNote()] });

    await fillField('Search your notes', 'zzzz');

    expect(screen.getByText('No note matches')).toBeOnTheScreen();
  });

  test('deletes a swiped note', async () => {
    await renderResearch('notes', { researchNotes: [buildNote(), COLA_NOTE] });

    await swipeRowLeft('cola');
    await pressButton('Delete');

    expect(listRowIds()).toEqual(['note-note']);
  });
});

describe('watchlist', () => {
  test('shows the price and the daily change', async () => {
    await renderResearch('watchlist', { watchItems: [buildWatchItem()] });

    expect(screen.getByTestId('watch-AAPL')).toHaveTextContent(/\$189\.50\+0\.64%/);
  });

  test('shows the cached price with its time while offline', async () => {
    const records = { watchItems: [buildWatchItem()], priceCache: buildPriceCache({ AAPL: 180 }) };

    await renderResearch('watchlist', records, { failure: 'offline' });

    expect(screen.getByTestId('watch-AAPL')).toHaveTextContent(/\$180\.00.*as of/);
  });

  test('restores a swiped item on Undo', async () => {
    const { readStoredRecords } = await renderResearch('watchlist', {
      watchItems: [buildWatchItem()],
    });
    await swipeRowLeft('watch-AAPL');
    await pressButton('Delete');

    await pressButton('Undo');

    expect((await readStoredRecords()).watchItems).toEqual([buildWatchItem()]);
  });
});

describe('watchlist form', () => {
  async function openForm(records, quoteOptions) {
    const app = await renderResearch('watchlist', records, quoteOptions);
    await pressButton('Add to watchlist');
    return async () => (await app.readStoredRecords()).watchItems;
  }

  async function submitSymbol(text) {
    await fillField('Symbol', text);
    // pressButton waits for the handler, whose lookup needs the timers to advance.
    fireEvent.press(screen.getByRole('button', { name: 'Add to watchlist' }));
    await advanceTime(1000);
  }

  test('prefills the industry from the symbol', async () => {
    const readWatchItems = await openForm();
    await fillField('Symbol', 'v');

    await submitSymbol(' ko');

    expect(await readWatchItems()).toMatchObject([{ symbol: 'KO', industry: 'Consumer Staples' }]);
  });

  test('keeps an industry that the user chose first', async () => {
    const readWatchItems = await openForm();
    await pressRadio('Energy');

    await submitSymbol('KO');

    expect(await readWatchItems()).toMatchObject([{ industry: 'Energy' }]);
  });

  test('adds a symbol while offline', async () => {
    const readWatchItems = await openForm({}, { failure: 'offline' });

    await submitSymbol('KO');

    expect(await readWatchItems()).toMatchObject([{ symbol: 'KO' }]);
  });

  test('adds nothing when discarded during the lookup', async () => {
    const readWatchItems = await openForm({}, { latencyMs: 5000 });
    await submitSymbol('KO');

    await pressButton('Close');
    await pressButton('Discard');
    await advanceTime(5000);

    expect(await readWatchItems()).toEqual([]);
  });

  test.each([
    ['ZZZZ9', 'Symbol not found'],
    ['aapl', 'That is already on your watchlist.'],
    ['GOLD', "Evenkeel doesn't fetch a live price for this symbol."],
  ])('rejects %s', async (text, expected) => {
    const readWatchItems = await openForm({ watchItems: [buildWatchItem()] });

    await submitSymbol(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(await readWatchItems()).toEqual([buildWatchItem()]);
  });
});

describe('industry map', () => {
  const records = { researchNotes: [buildNote(), COLA_NOTE], watchItems: [buildWatchItem()] };

  test('starts with the notes and watch items of the largest industry', async () => {
    await renderResearch('map', records);

    expect(listRowIds()).toEqual(['note-note', 'watch-AAPL']);
  });

  test('lists the industry of a tapped bubble', async () => {
    await renderResearch('map', records);

    await pressRadio('Consumer staples, 1 note');

    expect(listRowIds()).toEqual(['note-cola']);
  });

  test('gives an imported industry its own bubble', async () => {
    await renderResearch('map', { watchItems: [buildWatchItem({ industry: 'Gadgets' })] });

    expect(screen.getByRole('radio', { name: 'Gadgets, 1 watched' })).toBeOnTheScreen();
  });

  test('reaches an industry beyond the twelve bubbles', async () => {
    const watchItems = [...'ABCDEFGHIJKLM'].map((symbol) =>
      buildWatchItem({ symbol, industry: `Sector ${symbol}` }),
    );
    await renderResearch('map', { watchItems });

    await pressRadio('Sector M');

    expect(listRowIds()).toEqual(['watch-M']);
  });
});
