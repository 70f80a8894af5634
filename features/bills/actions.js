import { NEW_SECTION_ID } from './constants';
import { createSchedule, getFollowingDueDate, rollBillForward } from './schedule';
import { setExchangeRate, updateSettings } from '../../store/settings';
import {
  findById,
  getNextOrder,
  removeById,
  sortBy,
  updateById,
  upsertById,
} from '../../utils/collections';
import { convertToMonthlyAmount, roundForStorage } from '../../utils/money';

/** Creates or updates the bill with `values.id`. */
export function saveBill({ bills }, values, today) {
  const existingBill = findById(bills, values.id);
  const bill = { active: true, ...existingBill, ...values };
  const isRescheduled =
    bill.nextDue !== existingBill?.nextDue || bill.frequency !== existingBill.frequency;
  const scheduledBill = isRescheduled ? { ...bill, ...createSchedule(bill, today) } : bill;
  return { bills: upsertById(bills, rollBillForward(scheduledBill, today)) };
}

/** Saves a bill together with the new section and the exchange rate that its form can hold. */
export function saveBillForm(records, formValues, { newSectionId, today }) {
  const { newSectionName, exchangeRate, ...bill } = formValues;
  const hasNewSection = bill.sectionId === NEW_SECTION_ID;
  return {
    ...(hasNewSection && saveSection(records, { id: newSectionId, name: newSectionName })),
    ...(exchangeRate !== null && setExchangeRate(records, bill.currency, exchangeRate)),
    ...saveBill(records, hasNewSection ? { ...bill, sectionId: newSectionId } : bill, today),
  };
}

export function deleteBill({ bills }, billId) {
  return { bills: removeById(bills, billId) };
}

/** Undoes deleteBill. The bill joins the first section when its own is gone. */
export function restoreBill({ bills, billSections }, bill) {
  const section =
    findById(billSections, bill.sectionId) ?? sortBy(billSections, ({ order }) => order)[0];
  return { bills: upsertById(bills, { ...bill, sectionId: section.id }) };
}

export function markBillPaid(records, billId) {
  return setBillDueDate(records, billId, getFollowingDueDate(findById(records.bills, billId)));
}

/** Moves `nextDue` within the bill's series, which keeps its anchor. */
export function setBillDueDate({ bills }, billId, nextDue) {
  return { bills: updateById(bills, billId, { nextDue }) };
}

export function setBillActive({ bills }, billId, active) {
  return { bills: updateById(bills, billId, { active }) };
}

export function rollBillsForward({ bills }, today) {
  const rolledBills = bills.map((bill) => rollBillForward(bill, today));
  return rolledBills.some((bill, index) => bill !== bills[index]) ? { bills: rolledBills } : {};
}

/** Creates or renames a section. */
export function saveSection({ billSections }, { id, name }) {
  const order = findById(billSections, id)?.order ?? getNextOrder(billSections);
  return { billSections: upsertById(billSections, { id, name, order }) };
}

export function deleteSection({ bills, billSections }, sectionId, targetSectionId) {
  return {
    billSections: removeById(billSections, sectionId),
    bills: bills.map((bill) =>
      bill.sectionId === sectionId ? { ...bill, sectionId: targetSectionId } : bill,
    ),
  };
}

/** Undoes deleteSection. */
export function restoreSection({ bills, billSections }, section, billIds) {
  const movedBillIds = new Set(billIds);
  return {
    billSections: upsertById(billSections, section),
    bills: bills.map((bill) =>
      movedBillIds.has(bill.id) ? { ...bill, sectionId: section.id } : bill,
    ),
  };
}

export function saveIncome(records, { amount, frequency }) {
  return updateSettings(records, {
    monthlyIncome: roundForStorage(convertToMonthlyAmount(amount, frequency)),
    incomeAmount: frequency === 'monthly' ? null : amount,
    incomeFrequency: frequency,
  });
}
