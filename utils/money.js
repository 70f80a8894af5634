import Big from 'big.js';

import { AMOUNT_DECIMALS, MAX_SIGNIFICANT_DIGITS, PRECISE_DECIMALS } from '../constants/limits';

// Rules return unrounded Big values. The formatter rounds for display, and an action before storing.

export const PERIODS_PER_YEAR = { weekly: 52, biweekly: 26, monthly: 12, quarterly: 4, yearly: 1 };

export function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0));
}

/** Rounds half away from zero and returns a number for storage. */
export function roundForStorage(value, decimalCount = AMOUNT_DECIMALS) {
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  return Number(Big(value).round(decimalCount, Big.roundHalfUp).toFixed()) + 0;
}

export function convertToYearlyAmount(amount, frequency) {
  return Big(amount).times(PERIODS_PER_YEAR[frequency]);
}

export function convertToMonthlyAmount(amount, frequency) {
  return convertToYearlyAmount(amount, frequency).div(12);
}

/** Returns null when `whole` is 0. */
export function calculatePercentage(part, whole) {
  return Big(whole).eq(0) ? null : Big(part).times(100).div(whole);
}

/** Returns base units for one unit of `currency`, or null when the user has entered no rate. */
export function getExchangeRate(currency, { baseCurrency, exchangeRates }) {
  return currency === baseCurrency ? 1 : (exchangeRates[currency] ?? null);
}

/** Returns null when `currency` has no exchange rate. */
export function convertToBaseCurrency(amount, currency, settings) {
  const rate = getExchangeRate(currency, settings);
  return rate === null ? null : Big(amount).times(rate);
}

/** Returns the distinct `currency` values of `records` that have no exchange rate. */
export function listCurrenciesWithoutRate(records, settings) {
  const currencies = new Set(records.map((record) => record.currency));
  return [...currencies].filter((currency) => getExchangeRate(currency, settings) === null);
}

/** Rounds a Big to what a share count, a unit price or an exchange rate can store. */
export function roundPreciseValue(value) {
  return roundForStorage(value.prec(MAX_SIGNIFICANT_DIGITS, Big.roundHalfUp), PRECISE_DECIMALS);
}
