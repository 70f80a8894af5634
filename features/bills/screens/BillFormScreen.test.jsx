import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBill } from '../../../test/builders/bills';
import { advanceTime, renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pickDate, pressButton, pressRadio } from '../../../test/userActions';

async function fillNewBill({ amount = '45', ...options } = {}) {
  const app = await renderApp({ path: '/money/bills', ...options });
  await pressButton('Add a bill');
  await fillField('Name', 'Broadband');
  await fillField('Amount', amount);
  return app;
}

async function openEditForm(bill, options) {
  const app = await renderApp({ path: '/money/bills', records: { bills: [bill] }, ...options });
  await pressButton(/^Rent/);
  await pressButton('Edit');
  return app;
}

test('keeps a saved bill after a restart', async () => {
  const { restartApp } = await fillNewBill();
  await pressButton('Save bill');

  await restartApp();

  expect(screen.getByTestId('bills-total')).toHaveTextContent('$45.00');
});

test.each([
  ['1.2.3', 'Enter a number, using only digits and one decimal mark.'],
  ['12abc', 'Enter a number, using only digits and one decimal mark.'],
  ['', 'Enter the amount.'],
  ['10.005', 'Use at most 2 decimal places.'],
  ['-5', "This can't be negative."],
  ['1000000000000', 'That is too large. Enter less than a trillion.'],
])('rejects the amount "%s" and keeps what was typed', async (amount, expectedMessage) => {
  await fillNewBill({ amount });

  await pressButton('Save bill');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
});

test('stores a decimal comma typed in German', async () => {
  const { readStoredRecords } = await fillNewBill({ amount: '47,35', locale: 'de-DE' });

  await pressButton('Save bill');

  expect((await readStoredRecords()).bills[0].amount).toBe(47.35);
});

test('saves once on a double tap', async () => {
  const { readStoredRecords } = await fillNewBill();
  const saveButton = screen.getByRole('button', { name: 'Save bill' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime();

  expect((await readStoredRecords()).bills).toHaveLength(1);
});

test('keeps the edits when the user declines to discard them', async () => {
  await fillNewBill();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Broadband');
});

test('closes without saving when the user discards the edits', async () => {
  await fillNewBill();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByText('No bills yet')).toBeOnTheScreen();
});

test('creates a section that is named in the form', async () => {
  const { readStoredRecords } = await fillNewBill();

  await pressRadio('New');
  await fillField("New section's name", 'Office');
  await pressButton('Save bill');

  const { bills, billSections } = await readStoredRecords();
  expect(billSections.at(-1)).toMatchObject({ id: bills[0].sectionId, name: 'Office' });
});

test('saves the rate that is entered with a foreign bill', async () => {
  await fillNewBill({ amount: '100' });

  await pressButton('Currency, USD');
  await pressRadio(/^EUR/);
  await fillField('Exchange rate', '1.085');
  await pressButton('Save bill');

  expect(screen.getByTestId('bills-total')).toHaveTextContent('$108.50');
});

test('explains both readings of an ambiguous rate', async () => {
  await fillNewBill({ locale: 'de-DE' });
  await pressButton('Currency, USD');
  await pressRadio(/^EUR/);

  await fillField('Exchange rate', '1.085');
  await pressButton('Save bill');

  expect(screen.getByRole('alert')).toHaveTextContent(/1085 for the whole number, or 1,085 for/);
});

test("rejects an end date before a new bill's due date", async () => {
  await fillNewBill();

  await pressButton('More options');
  await pickDate('Ends on', '2027-01-10');
  await pressButton('Save bill');

  expect(screen.getByRole('alert')).toHaveTextContent(/on or after the next due date/);
});

test('ends an existing bill that gets an end date before its due date', async () => {
  await openEditForm(buildBill());

  await pressButton('More options');
  await pickDate('Ends on', '2027-01-11');
  await pressButton('Save bill');

  expect(screen.getByText('Monthly · Ended 11 Jan')).toBeOnTheScreen();
});

test('keeps the anchor of a bill that rolls forward while its form is open', async () => {
  const bill = buildBill({ nextDue: '2027-02-28', anchorDate: '2027-01-31' });
  const { readStoredRecords } = await openEditForm(bill, { now: '2027-02-28T22:00' });
  await setAppState('active', { now: '2027-03-01T08:00' });

  await fillField('Amount', '1250');
  await pressButton('Save bill');

  expect((await readStoredRecords()).bills[0].nextDue).toBe('2027-03-31');
});
