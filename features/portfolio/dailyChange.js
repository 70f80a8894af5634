import { convertDateToDay } from '../../utils/days';
import { convertToBaseCurrency, sumAmounts } from '../../utils/money';
import { convertToMajorUnits, getPriceInstant } from '../quotes/prices';
import { hasManualPrice } from '../quotes/symbols';

function hasChangeOnDay(cachedPrice, day) {
  if (!cachedPrice || cachedPrice.change === null) return false;
  return convertDateToDay(new Date(getPriceInstant(cachedPrice))) === day;
}

/**
 * Sums the change since the previous close, in the base currency. Of the `holdingCount` holdings
 * with live prices, it covers the `quotedCount` that have an exchange rate and a quote from `today`.
 */
export function calculateDailyChange({ holdings, priceCache, settings }, today) {
  const liveHoldings = holdings.filter((holding) => !hasManualPrice(holding));
  const changes = liveHoldings
    .filter(({ symbol }) => hasChangeOnDay(priceCache[symbol], today))
    .map(({ symbol, shares, currency, quoteUnit }) => {
      const change = convertToMajorUnits(priceCache[symbol].change, quoteUnit).times(shares);
      return convertToBaseCurrency(change, currency, settings);
    })
    .filter((change) => change !== null);
  return {
    amount: sumAmounts(changes),
    quotedCount: changes.length,
    holdingCount: liveHoldings.length,
  };
}
