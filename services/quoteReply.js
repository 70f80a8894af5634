import Big from 'big.js';

import { calculatePercentage } from '../utils/money';
import { QuoteError } from '../utils/quoteError';

const REASONS_BY_STATUS = { 401: 'unauthorized', 403: 'plan_restricted', 429: 'rate_limited' };
const PLAN_ERROR_PATTERN = /access|subscription/i;

const isPositiveNumber = (value) => Number.isFinite(value) && value > 0;

function findFailureReason({ status, data }) {
  if (status !== 200) return REASONS_BY_STATUS[status] ?? 'unavailable';
  if (typeof data !== 'object' || data === null) return 'unavailable';
  if (data.error) return PLAN_ERROR_PATTERN.test(data.error) ? 'plan_restricted' : 'unavailable';
  // The provider answers an unknown symbol with status 200 and zeros.
  if (data.c === 0) return 'not_found';
  return isPositiveNumber(data.c) ? null : 'unavailable';
}

function calculateChange(price, previousClose) {
  if (!isPositiveNumber(previousClose)) return { change: null, changePct: null };
  const change = Big(price).minus(previousClose);
  return {
    change: change.toNumber(),
    changePct: calculatePercentage(change, previousClose).toNumber(),
  };
}

/** Returns the quote in an HTTP `response`, `{ status, data }`, or throws a QuoteError. */
export function parseQuoteReply(symbol, response) {
  const failureReason = findFailureReason(response);
  if (failureReason) throw new QuoteError(failureReason);

  const { c: price, d: change, dp: changePct, pc: previousClose, t: unixSeconds } = response.data;
  const hasChange = Number.isFinite(change) && Number.isFinite(changePct);
  const quoteDate = new Date(unixSeconds * 1000);
  return {
    symbol,
    price,
    ...(hasChange ? { change, changePct } : calculateChange(price, previousClose)),
    ...(quoteDate.getTime() > 0 && { quotedAt: quoteDate.toISOString() }),
  };
}
