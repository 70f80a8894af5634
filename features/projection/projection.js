import Big from 'big.js';

import { createRange } from '../../utils/collections';
import { roundForStorage, sumAmounts } from '../../utils/money';
import { getGroupSubtotal } from '../assets/netWorth';

const GROWING_CATEGORIES = ['investment', 'pension'];
// Without rounding between steps, the digits of a Big multiply each year.
const STEP_DECIMALS = 8;
const MIN_AMOUNT_ROUNDED_TO_HUNDREDS = 10_000;

/** Half of a positive `leftOver`, since bills are not all spending. */
export function calculateDefaultSaving(leftOver) {
  return leftOver.gt(0) ? roundForStorage(leftOver.div(2)) : 0;
}

/** Splits the result of `calculateNetWorth` into the part that grows and the constant part. */
export function splitNetWorth({ groups, total }) {
  const growingAmount = sumAmounts(GROWING_CATEGORIES.map((key) => getGroupSubtotal(groups, key)));
  return { growingAmount, constantAmount: total.minus(growingAmount) };
}

/**
 * Returns the net worth after 0, 1, … `yearCount` years, as Big values. The saving is added at the
 * end of each month and compounds at the monthly rate (1 + growth)^(1/12) − 1.
 */
export function projectNetWorth({
  growingAmount = 0,
  constantAmount = 0,
  monthlySaving,
  growthPct,
  yearCount,
}) {
  const yearlyFactor = Big(growthPct).div(100).plus(1);
  const depositFactors = createRange(12).map(
    (monthCount) => yearlyFactor.toNumber() ** (monthCount / 12),
  );
  const yearlyAddition = sumAmounts(depositFactors).times(monthlySaving);

  const balances = [Big(growingAmount)];
  for (let year = 1; year <= yearCount; year += 1) {
    balances.push(balances.at(-1).times(yearlyFactor).plus(yearlyAddition).round(STEP_DECIMALS));
  }
  return balances.map((balance) => balance.plus(constantAmount));
}

/** Rounds a Big estimate for display, so that it does not claim a precision that it lacks. */
export function roundEstimate(amount) {
  return amount.round(amount.abs().gte(MIN_AMOUNT_ROUNDED_TO_HUNDREDS) ? -2 : 0);
}
