import Big from 'big.js';

import { ASSET_CATEGORIES, LIABILITY_GROUP_KEY } from './constants';
import { groupBy, sortBy } from '../../utils/collections';
import { roundForStorage, sumAmounts } from '../../utils/money';
import { calculatePortfolio } from '../portfolio/valuation';

const GROUP_KEYS = [...ASSET_CATEGORIES, LIABILITY_GROUP_KEY];

/** Returns only the values that net worth depends on, so a shallow comparison detects a change. */
export function selectNetWorthInputs({ assets, holdings, priceCache, settings }) {
  if (!settings.isPortfolioIncluded || holdings.length === 0) return { assets };
  const { baseCurrency, exchangeRates } = settings;
  return { assets, holdings, priceCache, baseCurrency, exchangeRates };
}

/** `inputs` is the result of selectNetWorthInputs. */
export function hasNetWorthItems({ assets, holdings }) {
  return assets.length > 0 || holdings !== undefined;
}

function createPortfolioItem({ holdings, priceCache, baseCurrency, exchangeRates }) {
  const settings = { baseCurrency, exchangeRates };
  const { totalValue, isPartial } = calculatePortfolio({ holdings, priceCache, settings });
  return {
    // No stored ID is blank, so this list key is unique.
    id: '',
    category: 'investment',
    value: roundForStorage(totalValue),
    isLiability: false,
    isPortfolio: true,
    isPartial,
  };
}

function groupItems(items) {
  const itemsByGroupKey = groupBy(
    sortBy(items, ({ value }) => -value),
    ({ category, isLiability }) => (isLiability ? LIABILITY_GROUP_KEY : category),
  );
  return GROUP_KEYS.filter((key) => itemsByGroupKey.has(key)).map((key) => ({
    key,
    items: itemsByGroupKey.get(key),
    subtotal: sumAmounts(itemsByGroupKey.get(key).map(({ value }) => value)),
  }));
}

export function getGroupSubtotal(groups, groupKey) {
  return groups.find(({ key }) => key === groupKey)?.subtotal ?? Big(0);
}

/**
 * @param inputs the result of selectNetWorthInputs
 * @returns the non-empty `groups`, `[{ key, items, subtotal }]`, the Big values `owned`, `owed` and
 *   `total`, and `isPartial`, which is true while an included holding lacks a price or a rate
 */
export function calculateNetWorth(inputs) {
  const portfolioItem = inputs.holdings && createPortfolioItem(inputs);
  const groups = groupItems(portfolioItem ? [portfolioItem, ...inputs.assets] : inputs.assets);
  const owned = sumAmounts(ASSET_CATEGORIES.map((key) => getGroupSubtotal(groups, key)));
  const owed = getGroupSubtotal(groups, LIABILITY_GROUP_KEY);
  const isPartial = portfolioItem?.isPartial ?? false;
  return { groups, owned, owed, total: owned.minus(owed), isPartial };
}

/**
 * Returns `snapshots` with the current total as today's value, so that a chart ends at the headline
 * figure also after an import. A partial total would look like a loss, so it is left out.
 */
export function createNetWorthHistory(snapshots, { total, isPartial }, today) {
  if (isPartial) return snapshots;
  const otherSnapshots = snapshots.filter(({ date }) => date !== today);
  return [...otherSnapshots, { date: today, value: roundForStorage(total) }];
}

/** Returns the last value minus the first, or null for fewer than two `snapshots`. */
export function calculateChange(snapshots) {
  return snapshots.length < 2 ? null : Big(snapshots.at(-1).value).minus(snapshots[0].value);
}
