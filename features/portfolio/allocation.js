import { sortBy } from '../../utils/collections';
import { calculatePercentage } from '../../utils/money';

/**
 * Returns `{ holding, weightPct }` for each counted position of `portfolio`, largest first.
 * `weightPct` is 0 when the total is.
 */
export function listAllocations({ countedPositions, totalValue }) {
  const allocations = countedPositions.map(({ holding, baseValue }) => ({
    holding,
    weightPct: calculatePercentage(baseValue, totalValue)?.toNumber() ?? 0,
  }));
  return sortBy(allocations, ({ weightPct }) => -weightPct);
}

/** Orders `holdings` like `allocations`, followed by those that the total leaves out. */
export function sortHoldingsByWeight(holdings, allocations) {
  return [...new Set([...allocations.map(({ holding }) => holding), ...holdings])];
}
