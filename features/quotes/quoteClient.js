import { createStore } from 'zustand/vanilla';

import { isRecent, REFRESH_INTERVAL_MS } from './prices';
import { createRequestQueue } from './requestQueue';
import { createResultBuffer } from './resultBuffer';
import { isMarketLabel, selectRequestableSymbols } from './symbols';
import { SECURE_STORAGE_KEYS } from '../../constants/secureStorageKeys';
import { sortBy } from '../../utils/collections';

const RATE_LIMIT_PAUSE_MS = 60_000;
// The waiting requests would fail in the same way, so they are not sent.
const SERVICE_FAILURES = ['offline', 'rate_limited', 'unauthorized'];

async function fetchPrice({ quoteService, secureStorage, clock }, symbol) {
  try {
    const apiKey = await secureStorage.getItem(SECURE_STORAGE_KEYS.quoteApiKey);
    const quote = await quoteService.getQuote(symbol, { apiKey });
    return { cachedPrice: { quotedAt: null, ...quote, fetchedAt: clock.getNow().toISOString() } };
  } catch (error) {
    return { failure: error.reason ?? 'unavailable' };
  }
}

/**
 * The only caller of the quote service, and the only writer of `priceCache`. A result is
 * `{ cachedPrice }`, or `{ failure }` with a QuoteError reason or `no_live_price`.
 */
export function createQuoteClient({ services, store }) {
  // `failuresBySymbol` holds the failure of each symbol's latest request, or undefined.
  const status = createStore(() => ({ failuresBySymbol: {}, activeRefreshCount: 0 }));
  const buffer = createResultBuffer({ store, status });
  const queue = createRequestQueue({
    clock: services.clock,
    sendRequest: (symbol) => fetchPrice(services, symbol),
    onResult: handleResult,
  });
  // Includes failed requests, so that a failing symbol neither repeats nor starves the others.
  const replyTimesBySymbol = new Map();
  let rateLimitTime = -Infinity;
  let isKeyRejected = false;

  const getNow = () => services.clock.getNow().getTime();

  function recordFailures(symbols, failure) {
    for (const symbol of symbols) buffer.addResult(symbol, { failure });
  }

  function handleResult(symbol, result) {
    const { failure } = result;
    if (failure !== 'offline') replyTimesBySymbol.set(symbol, getNow());
    if (failure === 'rate_limited') rateLimitTime = getNow();
    if (failure === 'unauthorized') isKeyRejected = true;
    if (!failure) isKeyRejected = false;
    buffer.addResult(symbol, result);
    if (SERVICE_FAILURES.includes(failure)) {
      recordFailures(queue.settleWaitingRequests(result), failure);
    }
  }

  function getBlockingFailure() {
    if (!services.quoteService.isConfigured) return 'not_configured';
    return isRecent(rateLimitTime, getNow(), RATE_LIMIT_PAUSE_MS) ? 'rate_limited' : null;
  }

  /** Oldest first. */
  function listDueSymbols(symbols) {
    const { holdings, priceCache } = store.records.getState();
    const now = getNow();
    const getCheckTime = (symbol) =>
      replyTimesBySymbol.get(symbol) ??
      (priceCache[symbol] ? Date.parse(priceCache[symbol].fetchedAt) : 0);
    const dueSymbols = selectRequestableSymbols(symbols, holdings).filter(
      (symbol) => !isRecent(getCheckTime(symbol), now, REFRESH_INTERVAL_MS),
    );
    return sortBy(dueSymbols, getCheckTime);
  }

  function countRefresh(increment) {
    status.setState((state) => ({ activeRefreshCount: state.activeRefreshCount + increment }));
  }

  /** Requests those of `symbols` that are due. Aborting `signal` drops the ones not yet sent. */
  async function refreshPrices(symbols, signal) {
    const dueSymbols = listDueSymbols(symbols);
    if (dueSymbols.length === 0) return;
    const failure = getBlockingFailure() ?? (isKeyRejected ? 'unauthorized' : null);
    if (failure) {
      recordFailures(dueSymbols, failure);
      buffer.flushResults();
      return;
    }
    countRefresh(1);
    await queue.enqueueRefresh(dueSymbols, signal);
    buffer.flushResults();
    countRefresh(-1);
  }

  /**
   * Requests one symbol ahead of every refresh, and resolves with its result.
   *
   * @param options.shouldBypassCache sends a request even when the cached price is recent
   * @param options.isLeavingManualPrice the user is switching this symbol's holding to live prices
   */
  async function lookUpPrice(symbol, { shouldBypassCache, isLeavingManualPrice } = {}) {
    const { holdings, priceCache } = store.records.getState();
    const isRequestable = isLeavingManualPrice
      ? !isMarketLabel(symbol)
      : selectRequestableSymbols([symbol], holdings).length > 0;
    if (!isRequestable) return { failure: 'no_live_price' };

    const cachedPrice = priceCache[symbol];
    const isCacheRecent =
      cachedPrice && isRecent(Date.parse(cachedPrice.fetchedAt), getNow(), REFRESH_INTERVAL_MS);
    if (isCacheRecent && !shouldBypassCache) return { cachedPrice };

    const failure = getBlockingFailure();
    if (failure) return { failure };
    const result = await queue.enqueueUrgent(symbol);
    buffer.flushResults();
    return result ?? { failure: 'unavailable' };
  }

  /** Makes every symbol whose latest request failed due. A rate-limit pause still applies. */
  function allowRetry() {
    buffer.flushResults();
    replyTimesBySymbol.clear();
  }

  /** Forgets every request and failure, after the records or the API key have been replaced. */
  function resetRequests() {
    queue.discardRequests();
    buffer.clearResults();
    replyTimesBySymbol.clear();
    isKeyRejected = false;
    status.setState({ failuresBySymbol: {} });
  }

  return { status, refreshPrices, lookUpPrice, allowRetry, resetRequests };
}
