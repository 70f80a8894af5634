import Big from 'big.js';

import { isBillRunning } from './schedule';
import {
  calculatePercentage,
  convertToBaseCurrency,
  convertToYearlyAmount,
  listCurrenciesWithoutRate,
  sumAmounts,
} from '../../utils/money';

/** Returns one payment in the base currency, or 0 when the bill's currency has no rate. */
export function getCountedAmount(bill, settings) {
  return convertToBaseCurrency(bill.amount, bill.currency, settings) ?? Big(0);
}

/** Sums the yearly amounts and divides once, so that no cent is lost for each bill. */
export function calculateMonthlyTotal(bills, settings) {
  const yearlyAmounts = bills
    .filter(isBillRunning)
    .map((bill) => convertToYearlyAmount(getCountedAmount(bill, settings), bill.frequency));
  return sumAmounts(yearlyAmounts).div(12);
}

/** `savingsRate` is in percent, and null without an income. */
export function calculateBudget(bills, settings) {
  const billTotal = calculateMonthlyTotal(bills, settings);
  const leftOver = Big(settings.monthlyIncome).minus(billTotal);
  return {
    income: settings.monthlyIncome,
    billTotal,
    leftOver,
    savingsRate: calculatePercentage(leftOver, settings.monthlyIncome),
    currenciesWithoutRate: listCurrenciesWithoutRate(bills.filter(isBillRunning), settings),
  };
}
