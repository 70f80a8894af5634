import { startQuoteServer } from './quoteServer';
import { createFakeQuoteService } from '../dev/fakes/quoteService';
import { createQuoteService } from '../services/quoteService';
import { QuoteError } from '../utils/quoteError';

const ZERO_QUOTE = { c: 0, d: null, dp: null, h: 0, l: 0, o: 0, pc: 0, t: 0 };
const createErrorReply = (status, error) => ({ status, body: { error } });

// name, the server's body, the expected quote
const QUOTE_CASES = [
  [
    'a rise',
    { c: 189.5, d: 1.2, dp: 0.64, pc: 188.3 },
    { price: 189.5, change: 1.2, changePct: 0.64 },
  ],
  ['a fall', { c: 98, d: -2, dp: -2, pc: 100 }, { price: 98, change: -2, changePct: -2 }],
  [
    'a null change with a previous close',
    { c: 100.1, d: null, dp: null, pc: 100 },
    { price: 100.1, change: 0.1, changePct: 0.1 },
  ],
  [
    'a null change without a previous close',
    { c: 25, d: null, dp: null, pc: 0, t: 0 },
    { price: 25, change: null, changePct: null },
  ],
  [
    'an old quote time',
    { c: 12, d: 0, dp: 0, pc: 12, t: 1_700_000_000 },
    { price: 12, change: 0, changePct: 0, quotedAt: '2023-11-14T22:13:20.000Z' },
  ],
];

// name, the expected reason, the fake's failure, the server's reply
const FAILURE_CASES = [
  ['all zeros', 'not_found', 'not-found', { body: ZERO_QUOTE }],
  ['zeros without change fields', 'not_found', 'not-found', { body: { c: 0, pc: 0, t: 0 } }],
  [
    'a missing key',
    'unauthorized',
    'unauthorized',
    createErrorReply(401, 'Please use an API key.'),
  ],
  ['an invalid key', 'unauthorized', 'unauthorized', createErrorReply(401, 'Invalid API key.')],
  [
    'a symbol outside the plan',
    'plan_restricted',
    'plan-restricted',
    createErrorReply(403, "You don't have access to this resource."),
  ],
  [
    'a subscription error with status 200',
    'plan_restricted',
    'plan-restricted',
    createErrorReply(200, 'Market data subscription required for CFD indices.'),
  ],
  ['another error with status 200', 'unavailable', 'unavailable', createErrorReply(200, 'Failed')],
  ['429 as JSON', 'rate_limited', 'rate-limited', createErrorReply(429, 'API limit reached.')],
  ['429 as text', 'rate_limited', 'rate-limited', { status: 429, body: 'API limit reached.' }],
  ['status 404', 'unavailable', 'unavailable', { status: 404 }],
  ['status 500', 'unavailable', 'unavailable', { status: 500 }],
  ['an HTML body', 'unavailable', 'unavailable', { body: '<html>Maintenance</html>' }],
  [
    'a redirect to HTML',
    'unavailable',
    'unavailable',
    { status: 302, headers: { location: '/login' } },
  ],
  ['a null body', 'unavailable', 'unavailable', { body: 'null' }],
  ['a price that is text', 'unavailable', 'unavailable', { body: { c: '189.5' } }],
  ['a negative price', 'unavailable', 'unavailable', { body: { c: -1 } }],
  ['a lost connection', 'offline', 'offline', { isReset: true }],
];

let server;

beforeAll(async () => {
  server = await startQuoteServer();
});

afterAll(() => server.close());

function arrangeAdapter({ reply, failure }) {
  server.setReply(reply);
  return createQuoteService(failure === 'not-configured' ? undefined : server.baseUrl);
}

function arrangeFake({ failure, quote }) {
  const service = createFakeQuoteService({ failure });
  if (quote) service.setQuote('AAPL', quote);
  return service;
}

describe.each([
  ['the HTTP adapter', arrangeAdapter],
  ['the fake', arrangeFake],
])('%s', (_name, arrangeService) => {
  test.each(QUOTE_CASES)('returns the quote for %s', async (_caseName, body, quote) => {
    const service = arrangeService({ reply: { body }, quote });

    expect(await service.getQuote('AAPL')).toStrictEqual({ symbol: 'AAPL', ...quote });
  });

  test.each(FAILURE_CASES)('rejects %s as %s', async (_caseName, reason, failure, reply) => {
    const service = arrangeService({ reply, failure });

    await expect(service.getQuote('AAPL')).rejects.toStrictEqual(new QuoteError(reason));
  });

  test('rejects an unknown symbol as not_found', async () => {
    const service = arrangeService({ reply: { body: ZERO_QUOTE } });

    await expect(service.getQuote('ZZZZ9')).rejects.toMatchObject({ reason: 'not_found' });
  });

  test('gives up after 10 s without a reply', async () => {
    const service = arrangeService({ reply: { isSilent: true }, failure: 'timeout' });
    const startTime = Date.now();

    await expect(service.getQuote('AAPL')).rejects.toMatchObject({ reason: 'unavailable' });

    expect(Date.now() - startTime).toBeGreaterThan(9900);
  });

  test('reports that it is not configured', async () => {
    const service = arrangeService({ failure: 'not-configured' });

    expect(service).toMatchObject({ isConfigured: false, sourceName: null });
    await expect(service.getQuote('AAPL')).rejects.toMatchObject({ reason: 'not_configured' });
  });
});

test("the fake has the specification's AAPL record", async () => {
  expect(await createFakeQuoteService().getQuote('AAPL')).toEqual({
    symbol: 'AAPL',
    price: 189.5,
    change: 1.2,
    changePct: 0.64,
  });
});

test.each(['BRK.B', 'ZTS', 'SPY'])('the fake knows the bundled symbol %s', async (symbol) => {
  const { price } = await createFakeQuoteService().getQuote(symbol);

  expect(price).toBeGreaterThan(0);
});
