import { listAllocations } from './allocation';
import { calculateDailyChange } from './dailyChange';
import { calculateHoldingValuation, calculatePortfolio } from './valuation';
import { buildHolding } from '../../test/builders/portfolio';
import { buildPriceCache } from '../../test/builders/quotes';
import { buildRecords } from '../../test/records';

describe('calculateHoldingValuation', () => {
  test.each([
    [
      'a quote in pence is divided by 100, and the cost is not',
      { shares: 200, avgCost: 3.8, currency: 'GBP', quoteUnit: 'minor' },
      412.5,
      ['825.00', '65.00', '8.55'],
    ],
    [
      'a London symbol quoted in pounds is not divided',
      { symbol: 'AAA.L', shares: 10, avgCost: 98.4, currency: 'GBP' },
      98.4,
      ['984.00', '0.00', '0.00'],
    ],
    [
      'a tiny price keeps its digits',
      { shares: 5_000_000, avgCost: 0.00001 },
      0.00001234,
      ['61.70', '11.70', '23.40'],
    ],
    [
      'a manual price overrides the quote and its unit',
      { shares: 10, avgCost: 4, manualPrice: 5, quoteUnit: 'minor' },
      999,
      ['50.00', '10.00', '25.00'],
    ],
    [
      'a manual price of zero is a total loss',
      { shares: 10, avgCost: 4, manualPrice: 0 },
      999,
      ['0.00', '-40.00', '-100.00'],
    ],
  ])('%s', (_name, fields, price, expected) => {
    const { value, gain, gainPct } = calculateHoldingValuation(buildHolding(fields), { price });

    expect([value, gain, gainPct].map((figure) => figure.toFixed(2))).toEqual(expected);
  });

  test('there is no gain percentage at zero cost', () => {
    const { gainPct } = calculateHoldingValuation(buildHolding({ avgCost: 0 }), { price: 10 });

    expect(gainPct).toBeNull();
  });
});

const holdings = [
  buildHolding({ symbol: 'AAA', shares: 10, avgCost: 90 }),
  buildHolding({ symbol: 'BBB', shares: 5, avgCost: 100, currency: 'EUR' }),
];
const settings = { exchangeRates: { EUR: 1.5 } };
const priceCache = buildPriceCache({ AAA: 100, BBB: 200 }, { change: 2 });

describe('calculatePortfolio', () => {
  const summarizeTotals = ({ totalValue, totalCost, isPartial }) => [
    totalValue.toNumber(),
    totalCost.toNumber(),
    isPartial,
  ];

  test('a foreign holding is converted at its rate', () => {
    const portfolio = calculatePortfolio(buildRecords({ holdings, priceCache, settings }));

    expect(summarizeTotals(portfolio)).toEqual([2500, 1650, false]);
  });

  test('a holding without a rate leaves both value and cost', () => {
    const portfolio = calculatePortfolio(buildRecords({ holdings, priceCache }));

    expect(summarizeTotals(portfolio)).toEqual([1000, 900, true]);
  });

  test('a holding without a price leaves both value and cost', () => {
    const records = buildRecords({ holdings, settings, priceCache: buildPriceCache({ AAA: 100 }) });

    expect(summarizeTotals(calculatePortfolio(records))).toEqual([1000, 900, true]);
  });
});

test('allocations are weights in the base currency, largest first', () => {
  const portfolio = calculatePortfolio(buildRecords({ holdings, priceCache, settings }));

  expect(listAllocations(portfolio)).toMatchObject([
    { holding: { symbol: 'BBB' }, weightPct: 60 },
    { holding: { symbol: 'AAA' }, weightPct: 40 },
  ]);
});

describe('calculateDailyChange', () => {
  test('sums shares times change in the base currency', () => {
    const records = buildRecords({ holdings, priceCache, settings });

    expect(calculateDailyChange(records, '2027-01-08').amount.toNumber()).toBe(35);
  });

  test('leaves out a quote from an earlier day, and counts the rest', () => {
    const oldPrices = buildPriceCache(
      { BBB: 200 },
      { change: 2, quotedAt: '2027-01-07T21:00:00Z' },
    );
    const records = buildRecords({
      holdings,
      settings,
      priceCache: { ...priceCache, ...oldPrices },
    });

    const { amount, quotedCount, holdingCount } = calculateDailyChange(records, '2027-01-08');

    expect([amount.toNumber(), quotedCount, holdingCount]).toEqual([20, 1, 2]);
  });
});
