import { saveIncome } from './actions';
import { calculateBudget, calculateMonthlyTotal } from './totals';
import { buildBill } from '../../test/builders/bills';
import { applyAction, buildRecords } from '../../test/records';

const { settings } = buildRecords();
const buildBills = (frequency, amounts) =>
  amounts.map((amount) => buildBill({ amount, frequency }));

test.each([
  ['weekly', '520.00'],
  ['biweekly', '260.00'],
  ['monthly', '120.00'],
  ['quarterly', '40.00'],
  ['yearly', '10.00'],
])('a %s bill of 120 costs %s a month', (frequency, expected) => {
  expect(calculateMonthlyTotal(buildBills(frequency, [120]), settings).toFixed(2)).toBe(expected);
});

test('divides the yearly sum once', () => {
  const bills = buildBills('yearly', [100, 100, 100.06]);

  expect(calculateMonthlyTotal(bills, settings).toFixed(2)).toBe('25.01');
});

test('adds cents exactly', () => {
  const bills = buildBills('monthly', [19.99, 0.29, 1.15]);

  expect(calculateMonthlyTotal(bills, settings).toString()).toBe('21.43');
});

test.each([
  ['paused', { active: false }],
  ['ended', { endDate: '2027-01-19' }],
])('leaves a %s bill out', (_status, overrides) => {
  expect(calculateMonthlyTotal([buildBill(overrides)], settings).toNumber()).toBe(0);
});

test('reports a currency without a rate instead of adding it 1:1', () => {
  const bills = [buildBill(), buildBill({ amount: 1500, currency: 'JPY' })];

  const budget = calculateBudget(bills, settings);

  expect(budget.billTotal.toNumber()).toBe(1200);
  expect(budget.currenciesWithoutRate).toEqual(['JPY']);
});

test('has no savings rate without an income', () => {
  expect(calculateBudget([buildBill()], settings).savingsRate).toBeNull();
});

test('has a negative savings rate when bills exceed the income', () => {
  const budget = calculateBudget([buildBill()], { ...settings, monthlyIncome: 1000 });

  expect(budget.savingsRate.toNumber()).toBe(-20);
});

test('derives the budget from an income paid every two weeks', () => {
  const records = applyAction(buildRecords(), saveIncome, { amount: 2000, frequency: 'biweekly' });

  const budget = calculateBudget([buildBill({ amount: 2500 })], records.settings);

  expect(budget.income).toBe(4333.33);
  expect(budget.savingsRate.toFixed(1)).toBe('42.3');
});
