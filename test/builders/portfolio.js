export function buildHolding(overrides = {}) {
  const symbol = overrides.symbol ?? 'AAPL';
  return {
    id: symbol.toLowerCase(),
    symbol,
    shares: 10,
    avgCost: 150,
    currency: 'USD',
    manualPrice: null,
    quoteUnit: 'major',
    ...overrides,
  };
}
