import Big from 'big.js';

import { MAX_AMOUNT } from '../../constants/limits';
import { updateSettings } from '../../store/settings';
import { roundForStorage, roundPreciseValue } from '../../utils/money';
import { saveIncome } from '../bills/actions';

const MIN_GOAL_TARGET = 0.01;

const MONEY_COLLECTIONS = [
  'bills',
  'assets',
  'goals',
  'holdings',
  'netWorthSnapshots',
  'portfolioSnapshots',
];
const MONEY_SETTINGS = [
  'baseCurrency',
  'exchangeRates',
  'monthlyIncome',
  'incomeAmount',
  'projectionMonthlySaving',
];

const pickKeys = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export function hasMoneyRecords(records) {
  const { monthlyIncome, projectionMonthlySaving, exchangeRates } = records.settings;
  return (
    monthlyIncome > 0 ||
    projectionMonthlySaving !== null ||
    Object.keys(exchangeRates).length > 0 ||
    MONEY_COLLECTIONS.some((name) => records[name].length > 0)
  );
}

/** Returns the conversion rate that the user's own rate for `newCurrency` implies, or null. */
export function suggestConversionRate({ exchangeRates }, newCurrency) {
  const rate = exchangeRates[newCurrency];
  return (rate && roundPreciseValue(Big(1).div(rate))) || null;
}

/** A rate that becomes too small or too large to store is dropped, and the app asks for it again. */
function convertExchangeRates({ baseCurrency, exchangeRates }, newCurrency, rate) {
  const entries = Object.entries({ ...exchangeRates, [baseCurrency]: 1 })
    .map(([currency, oldRate]) => [currency, roundPreciseValue(Big(oldRate).times(rate))])
    .filter(
      ([currency, newRate]) => currency !== newCurrency && newRate > 0 && newRate <= MAX_AMOUNT,
    );
  return Object.fromEntries(entries);
}

/** `rate` is units of `newCurrency` for one old base unit. Bills and holdings keep their currency. */
export function convertBaseCurrency(records, newCurrency, rate) {
  const convertAmount = (amount) =>
    amount === null ? null : roundForStorage(Big(amount).times(rate));
  const { settings } = records;
  const income = {
    amount: convertAmount(settings.incomeAmount ?? settings.monthlyIncome),
    frequency: settings.incomeAmount === null ? 'monthly' : settings.incomeFrequency,
  };
  const convertValue = (record) => ({ ...record, value: convertAmount(record.value) });

  return {
    ...updateSettings(saveIncome(records, income), {
      baseCurrency: newCurrency,
      exchangeRates: convertExchangeRates(settings, newCurrency, rate),
      projectionMonthlySaving: convertAmount(settings.projectionMonthlySaving),
    }),
    assets: records.assets.map(convertValue),
    netWorthSnapshots: records.netWorthSnapshots.map(convertValue),
    portfolioSnapshots: records.portfolioSnapshots.map((snapshot) => ({
      ...convertValue(snapshot),
      cost: convertAmount(snapshot.cost),
    })),
    goals: records.goals.map((goal) => ({
      ...goal,
      target: Math.max(MIN_GOAL_TARGET, convertAmount(goal.target)),
      saved: convertAmount(goal.saved),
    })),
  };
}

/** Returns false when converting at `rate` would take an amount above the limit. */
export function canConvertBaseCurrency(records, newCurrency, rate) {
  const { settings, assets, goals } = convertBaseCurrency(records, newCurrency, rate);
  const amounts = [
    settings.monthlyIncome,
    settings.incomeAmount,
    settings.projectionMonthlySaving,
    ...assets.map((asset) => asset.value),
    ...goals.flatMap((goal) => [goal.target, goal.saved]),
  ];
  return amounts.every((amount) => amount === null || amount <= MAX_AMOUNT);
}

/** Keeps every number. A holding with a live price keeps its currency, which is the quote's. */
export function relabelBaseCurrency(records, newCurrency) {
  const relabelRecord = (record) =>
    record.currency === records.settings.baseCurrency
      ? { ...record, currency: newCurrency }
      : record;
  return {
    ...updateSettings(records, { baseCurrency: newCurrency, exchangeRates: {} }),
    bills: records.bills.map(relabelRecord),
    holdings: records.holdings.map((holding) =>
      holding.manualPrice === null ? holding : relabelRecord(holding),
    ),
  };
}

/** Undoes a change of base currency, given the records from before it. */
export function restoreBaseCurrency(records, previousRecords) {
  return {
    ...pickKeys(previousRecords, MONEY_COLLECTIONS),
    ...updateSettings(records, pickKeys(previousRecords.settings, MONEY_SETTINGS)),
  };
}
