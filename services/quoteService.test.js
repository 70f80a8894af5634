import { inspect } from 'node:util';

import { createQuoteService } from './quoteService';
import { startQuoteServer } from '../test/quoteServer';

const apiKey = 'test-key-123';
const TRANSPORT_HEADERS = ['accept', 'accept-encoding', 'connection', 'host', 'user-agent'];
const FAILED_REPLIES = [
  ['a lost connection', { isReset: true }],
  ['a reply that repeats the key', { status: 401, body: { error: `Invalid key ${apiKey}` } }],
];

let server;
let service;

beforeEach(async () => {
  server = await startQuoteServer();
  server.setReply({ body: { c: 189.5, d: 1.2, dp: 0.64 } });
  service = createQuoteService(server.baseUrl);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function listApplicationHeaders({ headers }) {
  return Object.entries(headers).filter(([name]) => !TRANSPORT_HEADERS.includes(name));
}

test('a request carries the symbol and the key and nothing else', async () => {
  await service.getQuote('BRK.B', { apiKey });

  expect(server.requests).toMatchObject([{ method: 'GET', url: '/api/v1/quote?symbol=BRK.B' }]);
  expect(listApplicationHeaders(server.requests[0])).toEqual([['x-finnhub-token', 'test-key-123']]);
});

test('a request without a key has no key header', async () => {
  await service.getQuote('AAPL', { apiKey: null });

  expect(listApplicationHeaders(server.requests[0])).toEqual([]);
});

test('a symbol is encoded as one query value', async () => {
  await service.getQuote('M&M.NS');

  expect(server.requests[0].url).toBe('/api/v1/quote?symbol=M%26M.NS');
});

test('sourceName is the host of the base URL', () => {
  expect(service.sourceName).toMatch(/^127\.0\.0\.1:\d+$/);
});

test.each(['', '127.0.0.1/api/v1'])('the base URL "%s" counts as not configured', (baseUrl) => {
  expect(createQuoteService(baseUrl).isConfigured).toBe(false);
});

test.each(FAILED_REPLIES)('the error after %s does not contain the key', async (_name, reply) => {
  server.setReply(reply);

  const error = await service.getQuote('AAPL', { apiKey }).catch((rejection) => rejection);

  expect(error.name).toBe('QuoteError');
  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(apiKey);
});

test.each(FAILED_REPLIES)('nothing is logged after %s', async (_name, reply) => {
  const spies = ['log', 'info', 'warn', 'error'].map((method) => jest.spyOn(console, method));
  server.setReply(reply);

  await expect(service.getQuote('AAPL', { apiKey })).rejects.toThrow();

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
