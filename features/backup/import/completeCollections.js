import { findById, getNextOrder, sortBy } from '../../../utils/collections';
import { countRecords } from '../recordCounts';

const sortByDate = (records) => sortBy(records, ({ date }) => date);

function completeBill(bill, baseCurrency) {
  const { currency = baseCurrency, anchorDate = bill.nextDue, startDate = anchorDate } = bill;
  return { ...bill, currency, anchorDate, startDate };
}

function addMissingTaskLists(taskLists, builtInLists) {
  const lists = [...taskLists];
  for (const builtInList of builtInLists) {
    if (lists.some(({ kind }) => kind === builtInList.kind)) continue;
    let { id } = builtInList;
    while (findById(lists, id)) id = `${id}-list`;
    lists.push({ ...builtInList, id, order: getNextOrder(lists) });
  }
  return lists;
}

/** Adds the defaults that depend on other values, and restores the orders that the app relies on. */
export function completeCollections(collections, initialRecords) {
  const { settings, billSections, bills, taskLists, habits, reminders } = collections;
  const hasSavedData = settings.monthlyIncome > 0 || countRecords(collections) > 0;
  return {
    ...collections,
    settings: { ...settings, onboardingDone: settings.onboardingDone || hasSavedData },
    billSections: billSections.length > 0 ? billSections : initialRecords.billSections,
    bills: bills.map((bill) => completeBill(bill, settings.baseCurrency)),
    netWorthSnapshots: sortByDate(collections.netWorthSnapshots),
    portfolioSnapshots: sortByDate(collections.portfolioSnapshots),
    stepDays: sortByDate(collections.stepDays),
    taskLists: addMissingTaskLists(taskLists, initialRecords.taskLists),
    habits: habits.map((habit) => ({ ...habit, doneDates: [...new Set(habit.doneDates)] })),
    reminders: reminders.map((reminder) => ({ ...reminder, notificationId: null })),
  };
}
