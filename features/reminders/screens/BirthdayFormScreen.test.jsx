import { screen } from '@testing-library/react-native';

import { buildBirthday } from '../../../test/builders/reminders';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';

async function submitNewBirthday(day, month, year = '') {
  const app = await renderApp({ path: '/life/reminders' });
  await pressButton('Add a birthday');
  await fillField('Name', 'Leo');
  await fillField('Day', day);
  if (month) await pressRadio(month);
  await fillField('Year of birth (optional)', year);
  await pressButton('Save birthday');
  return app;
}

test('stores 29 February without a year', async () => {
  const { readStoredRecords } = await submitNewBirthday('29', 'February');

  expect((await readStoredRecords()).birthdays).toMatchObject([{ day: 29, month: 2, year: null }]);
});

test.each([
  ['31', 'April', '', 'That month has only 30 days.'],
  ['29', 'February', '1999', 'February has 28 days, or 29 in a leap year.'],
  ['32', 'May', '', 'Enter a number from 1 to 31.'],
  ['5', null, '', 'Choose the month.'],
  ['5', 'May', '2028', 'Enter a year from 1900 to 2027.'],
])('rejects day "%s", month %s and year "%s"', async (day, month, year, expectedMessage) => {
  await submitNewBirthday(day, month, year);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("clears the day's error when another month has that day", async () => {
  await submitNewBirthday('31', 'April');

  await pressRadio('May');

  expect(screen.queryByText('That month has only 30 days.')).toBeNull();
});

test('edits a birthday in position', async () => {
  const { readStoredRecords } = await renderApp({
    path: '/life/reminders',
    records: { birthdays: [buildBirthday()] },
  });
  await pressButton(/^Mum/);
  await fillField('Year of birth (optional)', '1963');

  await pressButton('Save birthday');

  expect((await readStoredRecords()).birthdays).toEqual([buildBirthday({ year: 1963 })]);
});
