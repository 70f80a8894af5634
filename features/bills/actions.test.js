import { deleteSection, restoreBill, restoreSection, rollBillsForward, saveBill } from './actions';
import { buildBill } from '../../test/builders/bills';
import { applyAction, buildRecords } from '../../test/records';

const buildRecordsWithBill = (overrides) => buildRecords({ bills: [buildBill(overrides)] });

describe('rollBillsForward', () => {
  test('returns to the 31st after each short month', () => {
    let records = buildRecordsWithBill({ nextDue: '2027-01-31' });

    const dueDates = ['2027-02-01', '2027-03-01', '2027-04-01', '2028-02-01'].map((today) => {
      records = applyAction(records, rollBillsForward, today);
      return records.bills[0].nextDue;
    });

    expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30', '2028-02-29']);
  });

  test('changes nothing for a bill due today', () => {
    expect(rollBillsForward(buildRecordsWithBill(), '2027-01-20')).toEqual({});
  });
});

describe('saveBill', () => {
  const clampedBill = { nextDue: '2027-02-28', anchorDate: '2027-01-31' };

  test('keeps the anchor when only the amount changes', () => {
    const values = { id: 'rent', amount: 5, nextDue: '2027-02-28' };

    const { bills } = saveBill(buildRecordsWithBill(clampedBill), values, '2027-02-10');

    expect(bills[0].anchorDate).toBe('2027-01-31');
  });

  test('moves the anchor when the date changes', () => {
    const values = { id: 'rent', nextDue: '2027-02-15' };

    const { bills } = saveBill(buildRecordsWithBill(clampedBill), values, '2027-02-10');

    expect(bills[0].anchorDate).toBe('2027-02-15');
  });

  test('rolls a date entered in the past forward', () => {
    const { bills } = saveBill(buildRecords(), buildBill({ nextDue: '2026-12-05' }), '2027-01-11');

    expect(bills[0].nextDue).toBe('2027-02-05');
  });
});

test('restoreBill uses the first section when the original is gone', () => {
  const { bills } = restoreBill(buildRecords(), buildBill({ sectionId: 'deleted' }));

  expect(bills[0].sectionId).toBe('personal');
});

test('restoreSection moves back only the bills that the deletion moved', () => {
  const records = buildRecords({
    bills: [buildBill(), buildBill({ id: 'gym', sectionId: 'personal' })],
  });
  const recordsAfterDeletion = applyAction(records, deleteSection, 'home', 'personal');

  const { bills } = restoreSection(recordsAfterDeletion, records.billSections[1], ['rent']);

  expect(bills.map((bill) => bill.sectionId)).toEqual(['home', 'personal']);
});
