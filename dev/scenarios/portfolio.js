import { createScenarioPriceCache } from './priceCache';
import { listSp500 } from '../../content/markets';
import { calculatePortfolio } from '../../features/portfolio/valuation';
import { createRange } from '../../utils/collections';
import { addDays } from '../../utils/days';
import { roundForStorage } from '../../utils/money';
import { createFakeQuote } from '../fakes/quoteData';

const SAMPLE_HOLDINGS = [
  { symbol: 'MSFT', shares: 22, avgCost: 331.4 },
  { symbol: 'AAPL', shares: 40, avgCost: 152.25 },
  { symbol: 'KO', shares: 80, avgCost: 64.1 },
  { symbol: 'V', shares: 10, avgCost: 248 },
];

const LONG_TEXT_HOLDINGS = [
  { symbol: 'PRIVATE.FUND.CLASS.W', shares: 1_234_567.12345678, avgCost: 1450.5, manualPrice: 987 },
  { symbol: 'TINY', shares: 5_000_000, avgCost: 0.00001, manualPrice: 0.00001234 },
  { symbol: 'AAPL', shares: 0.5, avgCost: 0 },
  { symbol: '7203.T', shares: 100, avgCost: 2450, manualPrice: 2810, currency: 'JPY' },
  { symbol: 'DELISTED', shares: 12, avgCost: 40 },
];

const DAYS_BETWEEN_DEPOSITS = 65;
const COST_RATIO_BEFORE_DEPOSIT = 0.95;

function createHolding(fields, index) {
  return { id: `h${index}`, currency: 'USD', manualPrice: null, quoteUnit: 'major', ...fields };
}

/** Walks back from yesterday's totals, with a deposit at regular intervals. */
function createSnapshots({ totalValue, totalCost }, dayCount, { today, random }) {
  let cost = totalCost.toNumber();
  let valueRatio = totalValue.toNumber() / cost;
  const dailyDrift = (valueRatio - 1) / dayCount;
  const snapshots = createRange(dayCount).map((index) => {
    const snapshot = {
      date: addDays(today, -1 - index),
      value: roundForStorage(cost * valueRatio),
      cost: roundForStorage(cost),
    };
    valueRatio += (random.getFraction() - 0.5) * 0.014 - dailyDrift;
    if ((index + 1) % DAYS_BETWEEN_DEPOSITS === 0) cost *= COST_RATIO_BEFORE_DEPOSIT;
    return snapshot;
  });
  return snapshots.reverse();
}

function createPortfolio(holdings, dayCount, context) {
  const quotedSymbols = holdings
    .filter(({ symbol, manualPrice }) => manualPrice === null && symbol !== 'DELISTED')
    .map(({ symbol }) => symbol);
  const priceCache = createScenarioPriceCache(quotedSymbols, context.today);
  const settings = { baseCurrency: 'USD', exchangeRates: {} };
  const totals = calculatePortfolio({ holdings, priceCache, settings });
  return { holdings, priceCache, portfolioSnapshots: createSnapshots(totals, dayCount, context) };
}

function createLargeHolding(index, random) {
  const companies = listSp500();
  const shares = random.getInteger(1, 400);
  if (index >= companies.length) {
    return createHolding({ symbol: `FUND${index}`, shares, avgCost: 90, manualPrice: 100 }, index);
  }
  const { symbol } = companies[index];
  const avgCost = roundForStorage(createFakeQuote(symbol).price * random.getAmount(0.5, 1.1));
  return createHolding({ symbol, shares, avgCost }, index);
}

export const portfolioScenarios = {
  sample: (context) => createPortfolio(SAMPLE_HOLDINGS.map(createHolding), 365, context),

  large(context) {
    const holdings = createRange(100 * context.scale).map((index) =>
      createLargeHolding(index, context.random),
    );
    return createPortfolio(holdings, 1826, context);
  },

  'long-text': (context) => createPortfolio(LONG_TEXT_HOLDINGS.map(createHolding), 30, context),
};
