import Big from 'big.js';

// A cached price is `{ symbol, price, change, changePct, quotedAt, fetchedAt }`. `change`,
// `changePct` and `quotedAt` are null when the provider gives none.

/** A quote carries no currency. This one applies unless a holding of the symbol names another. */
export const DEFAULT_QUOTE_CURRENCY = 'USD';
export const REFRESH_INTERVAL_MS = 60_000;

// The request limits take four minutes to refresh 200 symbols.
const MAX_LIVE_FETCH_AGE_MS = 5 * 60_000;
// An older quote comes from a closed market or a delisted symbol.
const MAX_LIVE_QUOTE_AGE_MS = 20 * 60_000;
const MINOR_UNITS_PER_MAJOR_UNIT = 100;

/** False for a `time` after `now`, so that setting the clock back never suspends refreshing. */
export function isRecent(time, now, durationMs) {
  return time <= now && now - time < durationMs;
}

/** Returns the ISO instant that an "as of" label shows. */
export function getPriceInstant({ quotedAt, fetchedAt }) {
  return quotedAt ?? fetchedAt;
}

/** `failure` is that of the symbol's latest request, if any. `now` is in epoch milliseconds. */
export function isPriceStale(cachedPrice, failure, now) {
  return (
    Boolean(failure) ||
    !isRecent(Date.parse(cachedPrice.fetchedAt), now, MAX_LIVE_FETCH_AGE_MS) ||
    now - Date.parse(getPriceInstant(cachedPrice)) > MAX_LIVE_QUOTE_AGE_MS
  );
}

/** Converts a quoted price or change to whole currency units. `quoteUnit` is `major` or `minor`. */
export function convertToMajorUnits(quotedAmount, quoteUnit) {
  return Big(quotedAmount).div(quoteUnit === 'minor' ? MINOR_UNITS_PER_MAJOR_UNIT : 1);
}

/** Returns the palette key for a gain or a change, which may be null. */
export function getChangeTone(change) {
  if (change === null || Big(change).eq(0)) return 'secondary';
  return Big(change).gt(0) ? 'positive' : 'negative';
}
