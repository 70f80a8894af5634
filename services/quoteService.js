import axios from 'axios';

import { parseQuoteReply } from './quoteReply';
import { QuoteError } from '../utils/quoteError';

const TIMEOUT_MS = 10_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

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

/** A QuoteService over HTTP; docs/prices.md gives the wire format. `baseUrl` may be undefined. */
export function createQuoteService(baseUrl) {
  const isConfigured = Boolean(baseUrl);
  return {
    isConfigured,
    get sourceName() {
      return isConfigured ? new URL(baseUrl).host : null;
    },
    async getQuote(symbol, { apiKey } = {}) {
      if (!isConfigured) throw new QuoteError('not_configured');
      return parseQuoteReply(symbol, await requestQuote(baseUrl, symbol, apiKey));
    },
  };
}

export const quoteService = createQuoteService(process.env.EXPO_PUBLIC_QUOTE_BASE_URL);
