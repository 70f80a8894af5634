/**
 * The company write-ups, loaded on first use. Each has `symbol`, `name`, `industry` and a one-line
 * `summary`; docs/content.md lists the other fields. `financials` is in millions of US dollars.
 */
export function listCoverage() {
  return require('./data/coverage.json');
}

export function findCoverage(symbol) {
  return listCoverage().find((entry) => entry.symbol === symbol);
}
