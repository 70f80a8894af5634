// Markets uses these as labels. A provider would answer with an unrelated listed security.
const MARKET_LABELS = ['GOLD', 'SILVER', 'BTC'];

/** Returns the stored form of typed text: " brk-b" gives "BRK.B". */
export function normalizeSymbol(text) {
  return text
    .trim()
    .toUpperCase()
    .replace(/^([A-Z]+)-([A-Z])$/, '$1.$2');
}

export function isMarketLabel(symbol) {
  return MARKET_LABELS.includes(symbol);
}

export function findHoldingBySymbol(holdings, symbol) {
  return holdings.find((holding) => holding.symbol === symbol);
}

export function hasManualPrice(holding) {
  return holding.manualPrice !== null;
}

/** Returns the distinct `symbols` that may be sent to the quote service. */
export function selectRequestableSymbols(symbols, holdings) {
  const manualSymbols = new Set(holdings.filter(hasManualPrice).map(({ symbol }) => symbol));
  return [...new Set(symbols)].filter(
    (symbol) => !isMarketLabel(symbol) && !manualSymbols.has(symbol),
  );
}
