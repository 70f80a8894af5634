import { isBillRunning, listDueDates } from './schedule';
import { getCountedAmount } from './totals';
import { createRange, groupBy, sortBy } from '../../utils/collections';
import { getMonth, getMonthEnd, getMonthStart, shiftMonth } from '../../utils/days';
import { sumAmounts } from '../../utils/money';

const FORECAST_MONTH_COUNT = 12;

function listPayments(bills, firstMonth, lastMonth) {
  const startDay = getMonthStart(firstMonth);
  const endDay = getMonthEnd(lastMonth);
  return bills
    .filter(isBillRunning)
    .flatMap((bill) => listDueDates(bill, startDay, endDay).map((day) => ({ bill, day })));
}

/** Returns the month's payments, `[{ bill, day }]`, in date order. */
export function listPaymentsInMonth(bills, month) {
  return sortBy(listPayments(bills, month, month), (payment) => payment.day);
}

export function sumPayments(payments, settings) {
  const paymentsByBill = groupBy(payments, ({ bill }) => bill);
  return sumAmounts(
    [...paymentsByBill].map(([bill, { length }]) => getCountedAmount(bill, settings).times(length)),
  );
}

/** A payment is settled once it has passed or been marked paid, both of which advance `nextDue`. */
export function isPaymentOutstanding({ bill, day }) {
  return day >= bill.nextDue;
}

/** Returns `[{ month, total }]` for the whole current month and the next 11. */
export function calculateForecast(bills, settings, today) {
  const months = createRange(FORECAST_MONTH_COUNT).map((index) =>
    shiftMonth(getMonth(today), index),
  );
  const payments = listPayments(bills, months[0], months.at(-1));
  const paymentsByMonth = groupBy(payments, ({ day }) => getMonth(day));
  return months.map((month) => ({
    month,
    total: sumPayments(paymentsByMonth.get(month) ?? [], settings),
  }));
}
