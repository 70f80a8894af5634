import { sortBy } from '../../utils/collections';
import { addDays, getMonth, getMonthStart } from '../../utils/days';
import { findOccurrenceOnOrAfter, getOccurrence, listOccurrences } from '../../utils/recurrence';

export function hasBillEnded(bill) {
  return bill.endDate !== null && bill.nextDue > bill.endDate;
}

/** Only running bills count in totals. */
export function isBillRunning(bill) {
  return bill.active && !hasBillEnded(bill);
}

export function isDueSoon(bill, today) {
  return bill.nextDue <= addDays(today, 1);
}

/** Returns the running bills, soonest first. */
export function listUpcomingBills(bills) {
  return sortBy(bills.filter(isBillRunning), (bill) => bill.nextDue);
}

/** Returns the date fields of a bill whose due date or frequency the user has just entered. */
export function createSchedule({ nextDue, frequency }, today) {
  const wasAlreadyRunning = getOccurrence(nextDue, frequency, -1) < today;
  return {
    anchorDate: nextDue,
    startDate: wasAlreadyRunning ? getMonthStart(getMonth(today)) : nextDue,
  };
}

/** Returns `bill` itself unless its due date has passed. A bill due today has not. */
export function rollBillForward(bill, today) {
  if (bill.nextDue >= today || hasBillEnded(bill)) return bill;
  return { ...bill, nextDue: findOccurrenceOnOrAfter(bill.anchorDate, bill.frequency, today) };
}

export function getFollowingDueDate(bill) {
  return findOccurrenceOnOrAfter(bill.anchorDate, bill.frequency, addDays(bill.nextDue, 1));
}

/** Returns the bill's due dates from `startDay` to `endDay` inclusive. */
export function listDueDates(bill, startDay, endDay) {
  const firstDay = bill.startDate > startDay ? bill.startDate : startDay;
  const lastDay = bill.endDate !== null && bill.endDate < endDay ? bill.endDate : endDay;
  return listOccurrences(bill.anchorDate, bill.frequency, firstDay, lastDay);
}
