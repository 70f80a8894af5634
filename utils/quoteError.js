/**
 * The only rejection of `getQuote`. It has no `cause`, because an HTTP client's error holds the
 * request headers and so the API key.
 *
 * `reason` is `not_found`, `plan_restricted`, `unauthorized`, `rate_limited`, `offline`,
 * `unavailable` (a timeout, a server fault or a malformed reply) or `not_configured`.
 */
export class QuoteError extends Error {
  constructor(reason) {
    super(`Quote request failed with reason "${reason}"`);
    this.name = 'QuoteError';
    this.reason = reason;
  }
}
