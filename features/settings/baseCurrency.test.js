import {
  canConvertBaseCurrency,
  convertBaseCurrency,
  relabelBaseCurrency,
  restoreBaseCurrency,
} from './baseCurrency';
import { buildAsset } from '../../test/builders/assets';
import { buildBill } from '../../test/builders/bills';
import { buildGoal } from '../../test/builders/goals';
import { buildHolding } from '../../test/builders/portfolio';
import { applyAction, buildRecords } from '../../test/records';

const records = buildRecords({
  settings: {
    monthlyIncome: 3000,
    projectionMonthlySaving: 500,
    exchangeRates: { JPY: 0.0065, EUR: 1.25 },
  },
  bills: [buildBill(), buildBill({ id: 'school', currency: 'JPY' })],
  assets: [buildAsset({ value: 100.05 })],
  goals: [buildGoal({ target: 500, saved: 250 })],
  holdings: [
    buildHolding({ id: 'live', currency: 'USD', manualPrice: null }),
    buildHolding({ id: 'manual', symbol: 'FUND', currency: 'USD', manualPrice: 10 }),
  ],
  netWorthSnapshots: [{ date: '2027-01-01', value: -1000 }],
  portfolioSnapshots: [{ date: '2027-01-01', value: 200, cost: null }],
});

describe('convertBaseCurrency', () => {
  const converted = applyAction(records, convertBaseCurrency, 'EUR', 0.8);

  test('converts everything that is held in the base currency', () => {
    expect(converted).toMatchObject({
      settings: { baseCurrency: 'EUR', monthlyIncome: 2400, projectionMonthlySaving: 400 },
      assets: [{ value: 80.04 }],
      goals: [{ target: 400, saved: 200 }],
      netWorthSnapshots: [{ value: -800 }],
      portfolioSnapshots: [{ value: 160, cost: null }],
    });
  });

  test('rebases the rates and adds one for the old base currency', () => {
    expect(converted.settings.exchangeRates).toEqual({ JPY: 0.0052, USD: 0.8 });
  });

  test('leaves bills and holdings in their own currency', () => {
    expect([converted.bills, converted.holdings]).toEqual([records.bills, records.holdings]);
  });

  test('keeps the pay period of the income', () => {
    const settings = { monthlyIncome: 4333.33, incomeAmount: 2000, incomeFrequency: 'biweekly' };

    const result = convertBaseCurrency(buildRecords({ settings }), 'EUR', 0.5);

    expect(result.settings).toMatchObject({ incomeAmount: 1000, monthlyIncome: 2166.67 });
  });

  test("keeps a goal's target above 0", () => {
    expect(convertBaseCurrency(records, 'EUR', 0.00000001).goals[0].target).toBe(0.01);
  });

  test('is undone exactly', () => {
    expect(applyAction(converted, restoreBaseCurrency, records)).toEqual(records);
  });
});

test('refuses a rate that takes an amount above the limit', () => {
  expect(canConvertBaseCurrency(records, 'EUR', 1_000_000_000)).toBe(false);
});

describe('relabelBaseCurrency', () => {
  const relabelled = applyAction(records, relabelBaseCurrency, 'GBP');

  test('relabels only the bills in the old base currency', () => {
    expect(relabelled.bills.map((bill) => bill.currency)).toEqual(['GBP', 'JPY']);
  });

  test('relabels only the holdings with a manual price', () => {
    expect(relabelled.holdings.map((holding) => holding.currency)).toEqual(['USD', 'GBP']);
  });

  test('clears the rates', () => {
    expect(relabelled.settings.exchangeRates).toEqual({});
  });
});
