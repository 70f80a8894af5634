/**
 * The interface that services/quoteService.js and dev/fakes/quoteService.js implement.
 *
 * @typedef {object} QuoteService
 * @property {boolean} isConfigured false when there is no base URL
 * @property {string | null} sourceName where prices come from, as shown to the user
 * @property {(symbol: string, options?: { apiKey?: string | null }) => Promise<Quote>} getQuote
 *   settles within 10 s, and rejects only with a QuoteError (utils/quoteError.js)
 *
 * @typedef {object} Quote
 * @property {string} symbol as requested
 * @property {number} price above zero, in the listing's own currency and unit
 * @property {number | null} change since the previous close
 * @property {number | null} changePct in percent: 0.64 means 0.64%
 * @property {string} [quotedAt] the quote's ISO instant, when the provider gives one
 */

/** Each way in which `getQuote` can fail, by its name in a launch URL, and the QuoteError reason. */
export const QUOTE_FAILURE_REASONS = {
  'not-found': 'not_found',
  'plan-restricted': 'plan_restricted',
  unauthorized: 'unauthorized',
  'rate-limited': 'rate_limited',
  offline: 'offline',
  timeout: 'unavailable',
  unavailable: 'unavailable',
  'not-configured': 'not_configured',
};
