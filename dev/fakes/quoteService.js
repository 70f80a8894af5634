import { createFakeQuote, isBundledSymbol } from './quoteData';
import { QuoteError } from '../../utils/quoteError';
import { QUOTE_FAILURE_REASONS } from '../QuoteService';

const TIMEOUT_MS = 10_000;

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * A QuoteService that knows the bundled symbols.
 *
 * @param options.failure a key of QUOTE_FAILURE_REASONS, with which every request fails
 * @param options.latencyMs the delay of each reply
 */
export function createFakeQuoteService({ failure = null, latencyMs = 0 } = {}) {
  let serviceFailure = failure;
  const failuresBySymbol = new Map();
  const quotesBySymbol = new Map();
  const requestedSymbols = [];
  const isConfigured = failure !== 'not-configured';

  async function getQuote(symbol) {
    requestedSymbols.push(symbol);
    const currentFailure = serviceFailure ?? failuresBySymbol.get(symbol);
    const delayMs = currentFailure === 'timeout' ? TIMEOUT_MS : latencyMs;
    if (delayMs > 0) await waitForDuration(delayMs);

    if (currentFailure) throw new QuoteError(QUOTE_FAILURE_REASONS[currentFailure]);
    if (quotesBySymbol.has(symbol)) return quotesBySymbol.get(symbol);
    if (!isBundledSymbol(symbol)) throw new QuoteError('not_found');
    return createFakeQuote(symbol);
  }

  return {
    isConfigured,
    sourceName: isConfigured ? 'demo data' : null,
    getQuote,

    /** The symbol of every request so far, in order. */
    requestedSymbols,

    /** Applies to `symbol`, or without one to every request. A null `newFailure` clears it. */
    setFailure(newFailure, symbol) {
      if (symbol) failuresBySymbol.set(symbol, newFailure);
      else serviceFailure = newFailure;
    },

    /** `quote` is `{ price, change?, changePct?, quotedAt? }`. */
    setQuote(symbol, quote) {
      quotesBySymbol.set(symbol, { symbol, change: 0, changePct: 0, ...quote });
    },
  };
}
