import axios from 'axios';

import { parseQuoteReply } from './quoteReply';
import { QuoteError } from '../utils/quoteError';

const TIMEOUT_MS = 10_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const HOST_PATTERN = /^https?:\/\/([^/?#]+)/;

async function requestQuote(baseUrl, symbol, apiKey) {
  try {
    return await axios.get('/quote', {
      baseURL: baseUrl,
      params: { symbol },
      headers: apiKey ? { 'X-Finnhub-Token': apiKey } : {},
      timeout: TIMEOUT_MS,
      validateStatus: null,
    });
  } catch (error) {
    throw new QuoteError(TIMEOUT_CODES.includes(error.code) ? 'unavailable' : 'offline');
  }
}

/**
 * A QuoteService over HTTP; docs/prices.md gives the wire format. It is not
 * configured unless `baseUrl` is an HTTP or HTTPS URL.
 */
export function createQuoteService(baseUrl) {
  const host = baseUrl?.match(HOST_PATTERN)?.[1] ?? null;
  const isConfigured = host !== null;
  return {
    isConfigured,
    sourceName: host,
    async getQuote(symbol, { apiKey } = {}) {
      if (!isConfigured) throw new QuoteError('not_configured');
      return parseQuoteReply(symbol, await requestQuote(baseUrl, symbol, apiKey));
    },
  };
}

export const quoteService = createQuoteService(process.env.EXPO_PUBLIC_QUOTE_BASE_URL);
