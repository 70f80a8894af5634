import { savePrices } from './actions';

const FLUSH_DELAY_MS = 1000;

/** Collects quote results, so that a refresh saves and renders at most once a second. */
export function createResultBuffer({ store, status }) {
  const resultsBySymbol = new Map();
  let timeoutId = null;

  function clearResults() {
    clearTimeout(timeoutId);
    timeoutId = null;
    resultsBySymbol.clear();
  }

  function flushResults() {
    if (resultsBySymbol.size === 0) return;
    const pricesBySymbol = {};
    const failuresBySymbol = { ...status.getState().failuresBySymbol };
    for (const [symbol, { cachedPrice, failure }] of resultsBySymbol) {
      if (cachedPrice) pricesBySymbol[symbol] = cachedPrice;
      failuresBySymbol[symbol] = failure;
    }
    clearResults();
    if (Object.keys(pricesBySymbol).length > 0) store.dispatchAutomatic(savePrices, pricesBySymbol);
    status.setState({ failuresBySymbol });
  }

  /** `result` is `{ cachedPrice }` or `{ failure }`. */
  function addResult(symbol, result) {
    resultsBySymbol.set(symbol, result);
    timeoutId ??= setTimeout(flushResults, FLUSH_DELAY_MS);
  }

  return { addResult, flushResults, clearResults };
}
