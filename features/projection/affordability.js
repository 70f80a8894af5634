import { sortBy } from '../../utils/collections';
import { sumAmounts } from '../../utils/money';
import { getGroupSubtotal } from '../assets/netWorth';
import { calculateMonthlyTotal } from '../bills/totals';
import { calculateMonthlyNeed } from '../goals/progress';

/** Returns the months of bills that cash assets pay for, as a Big, or null without bills. */
export function calculateCashCoverMonths(netWorth, billTotal) {
  return billTotal.eq(0) ? null : getGroupSubtotal(netWorth.groups, 'cash').div(billTotal);
}

/**
 * Returns the `monthlyNeed` of the goals with a deadline ahead, and the `surplus` of `leftOver` after
 * it, which is negative for a shortfall. Returns null when there are no such goals.
 */
export function calculateGoalFunding(goals, leftOver, today) {
  const needs = goals
    .map((goal) => calculateMonthlyNeed(goal, today))
    .filter((need) => need !== null);
  if (needs.length === 0) return null;
  const monthlyNeed = sumAmounts(needs);
  return { monthlyNeed, surplus: leftOver.minus(monthlyNeed) };
}

/** Returns `{ id, name, monthlyAmount }` for each bill that adds to the monthly total, smallest first. */
export function listCancellableBills(bills, currencySettings) {
  const items = bills.map((bill) => ({
    id: bill.id,
    name: bill.name,
    monthlyAmount: calculateMonthlyTotal([bill], currencySettings),
  }));
  return sortBy(
    items.filter(({ monthlyAmount }) => monthlyAmount.gt(0)),
    ({ monthlyAmount }) => monthlyAmount.toNumber(),
  );
}
