import { normalizeSymbol } from './symbols';
import { listSp500 } from '../../content/markets';
import { sortBy } from '../../utils/collections';
import { normalizeForSearch } from '../../utils/text';

const MAX_SUGGESTION_COUNT = 3;

let searchIndex;

function getSearchIndex() {
  searchIndex ??= listSp500().map((company) => ({
    company,
    name: normalizeForSearch(company.name),
  }));
  return searchIndex;
}

/** Returns a lower rank for a closer match, and -1 for none. */
function rankMatch({ company, name }, symbol, searchText) {
  return [
    company.symbol === symbol,
    company.symbol.startsWith(symbol),
    name.startsWith(searchText),
    name.includes(` ${searchText}`),
  ].indexOf(true);
}

/** Returns the S&P 500 companies whose symbol or name best matches typed `text`. */
export function suggestCompanies(text) {
  const symbol = normalizeSymbol(text);
  if (symbol === '') return [];
  const searchText = normalizeForSearch(text.trim());
  const matches = getSearchIndex()
    .map((entry) => ({ company: entry.company, rank: rankMatch(entry, symbol, searchText) }))
    .filter(({ rank }) => rank >= 0);
  return sortBy(matches, ({ rank }) => rank)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ company }) => company);
}
