/** Returns a `priceCache` from `{ [symbol]: price }`. `overrides` apply to every entry. */
export function buildPriceCache(pricesBySymbol, overrides = {}) {
  const entries = Object.entries(pricesBySymbol).map(([symbol, price]) => [
    symbol,
    {
      symbol,
      price,
      change: 0,
      changePct: 0,
      quotedAt: null,
      fetchedAt: '2027-01-08T16:00:00.000Z',
      ...overrides,
    },
  ]);
  return Object.fromEntries(entries);
}
