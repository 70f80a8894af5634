import { LIABILITY_GROUP_KEY } from './constants';
import { calculatePercentage } from '../../utils/money';

/** Returns the group's percentage of what is owned as text, or null for liabilities. */
export function formatOwnedShare({ key, subtotal }, owned, formatPercent) {
  if (key === LIABILITY_GROUP_KEY || owned.eq(0)) return null;
  const percentage = calculatePercentage(subtotal, owned);
  const formatWhole = (value) => formatPercent(value, { decimalCount: 0 });
  if (percentage.gt(0) && percentage.lt(1)) return `<${formatWhole(1)}`;
  if (percentage.gt(99) && percentage.lt(100)) return `>${formatWhole(99)}`;
  return formatWhole(percentage);
}
