import Big from 'big.js';

import { calculatePortfolio } from './valuation';
import { setExchangeRate } from '../../store/settings';
import { findById, removeById, updateById, upsertById } from '../../utils/collections';
import { upsertSnapshot } from '../../utils/history';
import { roundPreciseValue, roundForStorage } from '../../utils/money';
import { findHoldingBySymbol } from '../quotes/symbols';

/** Creates or replaces the holding with `holding.id`. A new one of a held symbol is a purchase. */
export function saveHolding(records, holding) {
  const heldHolding = findHoldingBySymbol(records.holdings, holding.symbol);
  if (heldHolding && heldHolding.id !== holding.id) {
    return buyShares(records, heldHolding.id, { shares: holding.shares, price: holding.avgCost });
  }
  return { holdings: upsertById(records.holdings, holding) };
}

/** Saves a holding together with the exchange rate that its form can hold. */
export function saveHoldingForm(records, holding, exchangeRate) {
  return {
    ...(exchangeRate !== null && setExchangeRate(records, holding.currency, exchangeRate)),
    ...saveHolding(records, holding),
  };
}

/** Returns the `shares` and weighted `avgCost` of `holding` after a purchase. */
export function calculatePurchase(holding, { shares, price }) {
  const totalShares = Big(holding.shares).plus(shares);
  const totalCost = Big(holding.shares).times(holding.avgCost).plus(Big(shares).times(price));
  return {
    shares: roundPreciseValue(totalShares),
    avgCost: roundPreciseValue(totalCost.div(totalShares)),
  };
}

export function buyShares({ holdings }, holdingId, purchase) {
  const changes = calculatePurchase(findById(holdings, holdingId), purchase);
  return { holdings: updateById(holdings, holdingId, changes) };
}

export function calculateRemainingShares(holding, soldShares) {
  return roundPreciseValue(Big(holding.shares).minus(soldShares));
}

/** Leaves the average cost. Selling every share removes the holding. */
export function sellShares(records, holdingId, soldShares) {
  const shares = calculateRemainingShares(findById(records.holdings, holdingId), soldShares);
  if (shares <= 0) return deleteHolding(records, holdingId);
  return { holdings: updateById(records.holdings, holdingId, { shares }) };
}

export function setManualPrice({ holdings }, holdingId, manualPrice) {
  return { holdings: updateById(holdings, holdingId, { manualPrice }) };
}

export function deleteHolding({ holdings }, holdingId) {
  return { holdings: removeById(holdings, holdingId) };
}

/** Writes the snapshot of `today`, unless the total is partial. */
export function recordPortfolioSnapshot(records, today) {
  const { totalValue, totalCost, isPartial } = calculatePortfolio(records);
  if (isPartial) return {};
  const value = roundForStorage(totalValue);
  const cost = roundForStorage(totalCost);
  const snapshots = records.portfolioSnapshots;
  const existingSnapshot = snapshots.findLast(({ date }) => date === today);
  if (existingSnapshot?.value === value && existingSnapshot.cost === cost) return {};
  return { portfolioSnapshots: upsertSnapshot(snapshots, { date: today, value, cost }) };
}

export function deletePortfolioSnapshot({ portfolioSnapshots }, day) {
  return { portfolioSnapshots: portfolioSnapshots.filter(({ date }) => date !== day) };
}

/** Undoes deletePortfolioSnapshot. */
export function restorePortfolioSnapshot({ portfolioSnapshots }, snapshot) {
  return { portfolioSnapshots: upsertSnapshot(portfolioSnapshots, snapshot) };
}
