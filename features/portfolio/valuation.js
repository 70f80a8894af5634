import Big from 'big.js';

import {
  calculatePercentage,
  convertToBaseCurrency,
  listCurrenciesWithoutRate,
  sumAmounts,
} from '../../utils/money';
import { convertToMajorUnits } from '../quotes/prices';
import { hasManualPrice } from '../quotes/symbols';

function getSharePrice(holding, cachedPrice) {
  if (hasManualPrice(holding)) return Big(holding.manualPrice);
  return cachedPrice ? convertToMajorUnits(cachedPrice.price, holding.quoteUnit) : null;
}

/**
 * Returns `{ price, value, cost, gain, gainPct }` as Big values in the holding's currency. Without
 * a price, all but `cost` are null. `gainPct` is also null at zero cost.
 *
 * @param cachedPrice `priceCache[holding.symbol]`, if any
 */
export function calculateHoldingValuation(holding, cachedPrice) {
  const price = getSharePrice(holding, cachedPrice);
  const cost = Big(holding.shares).times(holding.avgCost);
  if (price === null) return { price, value: null, cost, gain: null, gainPct: null };
  const value = price.times(holding.shares);
  const gain = value.minus(cost);
  return { price, value, cost, gain, gainPct: calculatePercentage(gain, cost) };
}

function calculatePosition(holding, cachedPrice, settings) {
  const { value, cost } = calculateHoldingValuation(holding, cachedPrice);
  return {
    holding,
    hasPrice: value !== null,
    baseValue: value && convertToBaseCurrency(value, holding.currency, settings),
    baseCost: convertToBaseCurrency(cost, holding.currency, settings),
  };
}

/**
 * Totals the holdings in the base currency. One that lacks a price or an exchange rate is left out
 * of both value and cost, and sets `isPartial`. `countedPositions` are the others, as
 * `{ holding, baseValue, baseCost }`.
 */
export function calculatePortfolio({ holdings, priceCache, settings }) {
  const positions = holdings.map((holding) =>
    calculatePosition(holding, priceCache[holding.symbol], settings),
  );
  const countedPositions = positions.filter(({ baseValue }) => baseValue !== null);
  const totalValue = sumAmounts(countedPositions.map(({ baseValue }) => baseValue));
  const totalCost = sumAmounts(countedPositions.map(({ baseCost }) => baseCost));
  const totalGain = totalValue.minus(totalCost);
  return {
    countedPositions,
    totalValue,
    totalCost,
    totalGain,
    totalGainPct: calculatePercentage(totalGain, totalCost),
    isPartial: countedPositions.length < holdings.length,
    symbolsWithoutPrice: positions
      .filter(({ hasPrice }) => !hasPrice)
      .map(({ holding }) => holding.symbol),
    currenciesWithoutRate: listCurrenciesWithoutRate(holdings, settings),
  };
}
