// Loaded on first use, so that importing this module costs nothing at start-up.
const loadMarketData = () => require('./data/markets.json');

const LISTED_ASSET_KINDS = ['company', 'fund'];

/**
 * `{ rank, name, symbol, kind, country, marketCap }` in rank order. `marketCap` is in US dollars,
 * `kind` is company, fund, metal or crypto, and `country` is null unless it is a company.
 */
export function listTopAssets() {
  return loadMarketData().top30;
}

/**
 * False for metals and crypto, whose `symbol` is only a label. GOLD and BTC are also the tickers of
 * unrelated securities, so such an asset must never be quoted.
 */
export function hasTicker(topAsset) {
  return LISTED_ASSET_KINDS.includes(topAsset.kind);
}

/** `{ symbol, name, sector }`, sorted by symbol. */
export function listSp500() {
  return loadMarketData().sp500;
}

export function findSp500Company(symbol) {
  return listSp500().find((company) => company.symbol === symbol);
}

/**
 * `{ name, firm, positionCount, holdings }`. `holdings` are the largest ten of `positionCount`
 * reported positions, as `{ symbol, company, weightPct }` in descending weight.
 */
export function listSuperinvestors() {
  return loadMarketData().superinvestors;
}

/** `{ name, firm, weightPct }` of each investor whose top holdings include `symbol`, largest first. */
export function listInvestorsHolding(symbol) {
  return listSuperinvestors()
    .flatMap(({ name, firm, holdings }) =>
      holdings
        .filter((holding) => holding.symbol === symbol)
        .map(({ weightPct }) => ({ name, firm, weightPct })),
    )
    .sort((first, second) => second.weightPct - first.weightPct);
}

/** `{ asOf, name }` for the table `top30`, `sp500` or `superinvestors`. Their dates differ. */
export function getMarketSource(tableName) {
  return loadMarketData().sources[tableName];
}

/** The credit that must be visible wherever the market tables are. */
export function getMarketAttribution() {
  return loadMarketData().attribution;
}
