import { getPriceInstant, isPriceStale } from './prices';

// Failures that say nothing about the symbol, most actionable first.
const BANNER_FAILURES = [
  'not_configured',
  'unauthorized',
  'rate_limited',
  'offline',
  'unavailable',
];
const ISO_MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/**
 * Summarises the prices of `symbols`. `now` is in epoch milliseconds.
 *
 * @returns `failure`: the one that a banner reports, or null; `staleInstant`: the oldest instant of
 *   a stale price, or null; `isInstantShared`: whether that instant describes every cached price;
 *   `hasPrices`: whether any price is cached
 */
export function summarizePrices(symbols, { priceCache, failuresBySymbol, now }) {
  const failures = new Set(symbols.map((symbol) => failuresBySymbol[symbol]));
  const cachedSymbols = symbols.filter((symbol) => priceCache[symbol]);
  const staleInstants = cachedSymbols
    .filter((symbol) => isPriceStale(priceCache[symbol], failuresBySymbol[symbol], now))
    .map((symbol) => getPriceInstant(priceCache[symbol]))
    .sort();
  const staleMinutes = new Set(staleInstants.map((instant) => instant.slice(0, ISO_MINUTE_LENGTH)));
  return {
    failure: BANNER_FAILURES.find((failure) => failures.has(failure)) ?? null,
    staleInstant: staleInstants[0] ?? null,
    isInstantShared: staleInstants.length === cachedSymbols.length && staleMinutes.size === 1,
    hasPrices: cachedSymbols.length > 0,
  };
}
