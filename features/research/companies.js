import { hasTicker, listSp500, listSuperinvestors, listTopAssets } from '../../content/markets';
import { memoizeByArguments } from '../../utils/memoize';
import { createSearch } from '../../utils/search';

const getCompaniesBySymbol = memoizeByArguments(() => {
  const topAssets = listTopAssets()
    .filter(hasTicker)
    .map(({ symbol, name }) => ({ symbol, name, sector: null }));
  const investorHoldings = listSuperinvestors()
    .flatMap(({ holdings }) => holdings)
    .map(({ symbol, company }) => ({ symbol, name: company, sector: null }));
  // A later entry replaces an earlier one, and only the S&P 500 gives a sector.
  const companies = [...topAssets, ...investorHoldings, ...listSp500()];
  return new Map(companies.map((company) => [company.symbol, company]));
});

/** `{ symbol, name, sector }` of every ticker in the market tables. `sector` can be null. */
export function listCompanies() {
  return [...getCompaniesBySymbol().values()];
}

export function findCompany(symbol) {
  return getCompaniesBySymbol().get(symbol);
}

export const searchCompanies = createSearch(({ symbol, name }) => ({ names: [symbol, name] }));
