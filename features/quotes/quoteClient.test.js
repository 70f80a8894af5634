import { createQuoteClient } from './quoteClient';
import { listSp500 } from '../../content/markets';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createFakeQuoteService } from '../../dev/fakes/quoteService';
import { createFakeSecureStorage } from '../../dev/fakes/secureStorage';
import { clock } from '../../services/clock';
import { createAppStore } from '../../store/createAppStore';
import { buildHolding } from '../../test/builders/portfolio';
import { buildPriceCache } from '../../test/builders/quotes';
import { buildRecords } from '../../test/records';

const listSymbols = (count) =>
  listSp500()
    .slice(0, count)
    .map(({ symbol }) => symbol);

function arrangeClient({ records, ...fakeOptions } = {}) {
  const quoteService = createFakeQuoteService(fakeOptions);
  const secureStorage = createFakeSecureStorage();
  const store = createAppStore({
    storage: createMemoryStorage(),
    initialRecords: buildRecords(records),
  });
  const client = createQuoteClient({ services: { quoteService, secureStorage, clock }, store });

  /** Starts a refresh, runs the timers for `durationMs` and returns its AbortController. */
  async function runRefresh(symbols, durationMs = 0) {
    const controller = new AbortController();
    client.refreshPrices(symbols, controller.signal);
    await jest.advanceTimersByTimeAsync(durationMs);
    return controller;
  }

  const { requestedSymbols } = quoteService;
  return { client, quoteService, requestedSymbols, runRefresh, secureStorage, store };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:41:00Z') }));
afterEach(() => jest.useRealTimers());

describe('order and limits', () => {
  test('the oldest price is requested first, and a missing one before it', async () => {
    const priceCache = {
      ...buildPriceCache({ AAPL: 1 }, { fetchedAt: '2027-01-11T09:00:00Z' }),
      ...buildPriceCache({ MSFT: 1 }, { fetchedAt: '2027-01-10T09:00:00Z' }),
    };
    const { runRefresh, requestedSymbols } = arrangeClient({ records: { priceCache } });

    await runRefresh(['AAPL', 'MSFT', 'KO']);

    expect(requestedSymbols).toEqual(['KO', 'MSFT', 'AAPL']);
  });

  test.each([
    ['59 s old', '2027-01-11T09:40:01Z', []],
    ['60 s old', '2027-01-11T09:40:00Z', ['AAPL']],
    ['dated in the future', '2027-01-12T09:41:00Z', ['AAPL']],
  ])('the 60-second rule applies to a price %s', async (_name, fetchedAt, expectedSymbols) => {
    const priceCache = buildPriceCache({ AAPL: 1 }, { fetchedAt });
    const { runRefresh, requestedSymbols } = arrangeClient({ records: { priceCache } });

    await runRefresh(['AAPL']);

    expect(requestedSymbols).toEqual(expectedSymbols);
  });

  test('overlapping refreshes request a shared symbol once', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ latencyMs: 200 });

    await runRefresh(['AAPL', 'MSFT']);
    await runRefresh(['MSFT', 'KO'], 1000);

    expect(requestedSymbols).toEqual(['AAPL', 'MSFT', 'KO']);
  });

  test('at most 4 requests are in flight', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ latencyMs: 500 });

    await runRefresh(listSymbols(10), 499);

    expect(requestedSymbols).toHaveLength(4);
  });

  test.each([
    [999, 20],
    [59_999, 50],
    [119_999, 100],
    [185_000, 200],
  ])('after %d ms, %d of 200 symbols have been requested', async (durationMs, expectedCount) => {
    const { runRefresh, requestedSymbols } = arrangeClient();

    await runRefresh(listSymbols(200), durationMs);

    expect(requestedSymbols).toHaveLength(expectedCount);
  });

  test('a lookup does not wait for a refresh that has used up its minute', async () => {
    const { client, runRefresh } = arrangeClient();
    await runRefresh(listSymbols(200), 5000);

    const { cachedPrice } = await client.lookUpPrice('V');

    expect(cachedPrice.price).toBe(300.02);
  });

  test('aborting a refresh drops the requests not yet sent', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ latencyMs: 500 });
    const controller = await runRefresh(listSymbols(10));

    controller.abort();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(requestedSymbols).toHaveLength(4);
  });

  test('aborting one refresh keeps the symbols that another needs', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ latencyMs: 500 });
    const controller = await runRefresh([...listSymbols(4), 'KO', 'V']);
    await runRefresh(['V']);

    controller.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect(requestedSymbols.slice(4)).toEqual(['V']);
  });

  test('100 prices are stored in at most 6 writes', async () => {
    const { runRefresh, store } = arrangeClient({ latencyMs: 50 });
    const onChange = jest.fn();
    store.records.subscribe(onChange);

    await runRefresh(listSymbols(100), 70_000);

    expect(Object.keys(store.records.getState().priceCache)).toHaveLength(100);
    expect(onChange.mock.calls.length).toBeLessThanOrEqual(6);
  });
});

describe('failures', () => {
  test.each(['offline', 'timeout', 'not-found', 'rate-limited', 'unauthorized', 'plan-restricted'])(
    'the failure %s leaves the cache unchanged',
    async (failure) => {
      const priceCache = buildPriceCache({ AAPL: 100 });
      const { runRefresh, store } = arrangeClient({ failure, records: { priceCache } });

      await runRefresh(['AAPL'], 15_000);

      expect(store.records.getState().priceCache).toBe(priceCache);
    },
  );

  test('a 429 stops the requests that are waiting', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ failure: 'rate-limited' });

    await runRefresh(listSymbols(20), 59_000);

    expect(requestedSymbols).toHaveLength(4);
  });

  test('a lookup during the pause after a 429 sends nothing', async () => {
    const { client, runRefresh, requestedSymbols } = arrangeClient({ failure: 'rate-limited' });
    await runRefresh(['AAPL'], 59_999);

    expect(await client.lookUpPrice('KO')).toEqual({ failure: 'rate_limited' });
    expect(requestedSymbols).toEqual(['AAPL']);
  });

  test('a rejected key stops later refreshes', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ failure: 'unauthorized' });
    await runRefresh(['AAPL'], 120_000);

    await runRefresh(['AAPL']);

    expect(requestedSymbols).toEqual(['AAPL']);
  });

  test('a symbol that is not found is not requested again within 60 s', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient();
    await runRefresh(['ZZZZ9'], 59_000);

    await runRefresh(['ZZZZ9']);

    expect(requestedSymbols).toEqual(['ZZZZ9']);
  });

  test('a reply that arrives after resetRequests is discarded', async () => {
    const { client, runRefresh, store } = arrangeClient({ latencyMs: 500 });
    await runRefresh(['AAPL']);

    client.resetRequests();
    await jest.advanceTimersByTimeAsync(5000);

    expect(store.records.getState().priceCache).toEqual({});
  });
});

describe('what is sent', () => {
  const records = { holdings: [buildHolding({ symbol: 'MYFUND', manualPrice: 10 })] };
  const UNSENT_SYMBOLS = ['MYFUND', 'GOLD', 'SILVER', 'BTC'];

  test('a refresh skips manually priced symbols and market labels', async () => {
    const { runRefresh, requestedSymbols } = arrangeClient({ records });

    await runRefresh([...UNSENT_SYMBOLS, 'AAPL']);

    expect(requestedSymbols).toEqual(['AAPL']);
  });

  test.each(UNSENT_SYMBOLS)('a lookup of %s sends nothing', async (symbol) => {
    const { client, requestedSymbols } = arrangeClient({ records });

    expect(await client.lookUpPrice(symbol)).toEqual({ failure: 'no_live_price' });
    expect(requestedSymbols).toEqual([]);
  });

  test('the service receives only the symbol and the key that is stored now', async () => {
    const { client, quoteService, secureStorage } = arrangeClient({ records });
    const getQuote = jest.spyOn(quoteService, 'getQuote');

    await secureStorage.setItem('quoteApiKey', 'test-key');
    await client.lookUpPrice('AAPL');
    await secureStorage.removeItem('quoteApiKey');
    await client.lookUpPrice('KO');

    expect(getQuote.mock.calls).toEqual([
      ['AAPL', { apiKey: 'test-key' }],
      ['KO', { apiKey: null }],
    ]);
  });
});
