import { markBillPaid, saveBill } from './actions';
import { calculateForecast } from './forecast';
import { applyAction, buildRecords } from '../../test/records';

function enterBill(values, today) {
  const bill = { id: 'bill', currency: 'USD', frequency: 'monthly', endDate: null, ...values };
  return applyAction(buildRecords(), saveBill, bill, today);
}

function getMonthTotals({ bills, settings }, today) {
  return calculateForecast(bills, settings, today).map(({ total }) => total.toNumber());
}

test.each([
  {
    behaviour: 'counts a bill due on the 31st in every month',
    today: '2027-01-15',
    bill: { amount: 100, nextDue: '2027-01-31' },
    expected: [100, 100, 100, 100, 100, 100, 100, 100, 100, 100, 100, 100],
  },
  {
    behaviour: 'counts nothing before a bill starts',
    today: '2027-06-10',
    bill: { amount: 20, nextDue: '2027-08-01' },
    expected: [0, 0, 20, 20, 20, 20, 20, 20, 20, 20, 20, 20],
  },
  {
    behaviour: 'counts this month for a bill that was already running',
    today: '2027-01-11',
    bill: { amount: 9, nextDue: '2027-02-01' },
    expected: [9, 9, 9, 9, 9, 9, 9, 9, 9, 9, 9, 9],
  },
  {
    behaviour: 'counts a yearly bill that was last paid earlier this month',
    today: '2027-03-20',
    bill: { amount: 600, frequency: 'yearly', nextDue: '2028-03-01' },
    expected: [600, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  },
  {
    behaviour: 'counts four or five weekly payments a month',
    today: '2027-01-01',
    bill: { amount: 1, frequency: 'weekly', nextDue: '2027-01-01' },
    expected: [5, 4, 4, 5, 4, 4, 5, 4, 4, 5, 4, 5],
  },
  {
    behaviour: 'counts a payment on the end date and none after it',
    today: '2027-01-11',
    bill: { amount: 5, nextDue: '2027-01-20', endDate: '2027-03-20' },
    expected: [5, 5, 5, 0, 0, 0, 0, 0, 0, 0, 0, 0],
  },
])('$behaviour', ({ today, bill, expected }) => {
  expect(getMonthTotals(enterBill(bill, today), today)).toEqual(expected);
});

test('keeps the 1st of the month in that month west of UTC', () => {
  setTimeZone('America/Chicago');
  const records = enterBill(
    { amount: 600, frequency: 'yearly', nextDue: '2027-03-01' },
    '2027-01-15',
  );

  expect(getMonthTotals(records, '2027-01-15').slice(1, 3)).toEqual([0, 600]);
});

test('keeps a paid bill in the month in which it was due', () => {
  const records = enterBill({ amount: 45, nextDue: '2027-01-20' }, '2027-01-11');

  const paidRecords = applyAction(records, markBillPaid, 'bill');

  expect(getMonthTotals(paidRecords, '2027-01-11')[0]).toBe(45);
});
