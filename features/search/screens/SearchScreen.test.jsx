import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../../test/builders/assets';
import { buildBill } from '../../../test/builders/bills';
import { buildGoal } from '../../../test/builders/goals';
import { buildHabit } from '../../../test/builders/habits';
import { buildHolding } from '../../../test/builders/portfolio';
import { buildBirthday, buildReminder } from '../../../test/builders/reminders';
import { buildNote, buildWatchItem } from '../../../test/builders/research';
import { buildTask } from '../../../test/builders/tasks';
import { buildTimetableBlock } from '../../../test/builders/timetable';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressElement } from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

const NAME = 'Zoë Quixote';
const FIVE_BILLS = createRange(5).map((index) => buildBill({ id: String(index), name: NAME }));

async function searchFor(query, records = {}) {
  await renderApp({ path: '/search', records });
  await fillField('Search everything', query);
}

test.each([
  ['a blank query', ' ', 'Find anything'],
  ['a query without a match', 'zzzz', 'Nothing matches'],
])('explains %s', async (_, query, expected) => {
  await searchFor(query);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['bills', { bills: [buildBill({ name: NAME })] }],
  ['assets', { assets: [buildAsset({ name: NAME })] }],
  ['goals', { goals: [buildGoal({ name: NAME })] }],
  ['notes', { researchNotes: [buildNote({ body: NAME })] }],
  ['tasks', { tasks: [buildTask({ text: NAME })] }],
  ['reminders', { reminders: [buildReminder({ title: NAME })] }],
  ['birthdays', { birthdays: [buildBirthday({ name: NAME })] }],
  ['timetableBlocks', { timetableBlocks: [buildTimetableBlock({ title: NAME })] }],
])('opens a match among %s for editing, ignoring case and accents', async (kind, records) => {
  await searchFor('ZOE quixote', records);

  await pressElement(screen.getByTestId(`result-${kind}`));

  expect(screen.getByDisplayValue(NAME)).toBeOnTheScreen();
});

test.each([
  ['habits', 'quixote', { habits: [buildHabit({ name: NAME })] }, NAME],
  ['holdings', 'apple', { holdings: [buildHolding()] }, 'Apple Inc.'],
  ['companies', 'exxon', {}, 'ExxonMobil'],
  ['companies', 'nesn', { watchItems: [buildWatchItem({ symbol: 'NESN.SW' })] }, 'NESN.SW'],
  ['articles', 'margin of safety', {}, /margin of safety/i],
])('opens the page of a match among %s for "%s"', async (kind, query, records, expected) => {
  await searchFor(query, records);

  await pressElement(screen.getAllByTestId(`result-${kind}`)[0]);

  expect(screen.getAllByRole('heading', { name: expected })[0]).toBeOnTheScreen();
});

test('opens the book list for a book found by its author', async () => {
  await searchFor('philip fisher');

  await pressElement(screen.getAllByTestId('result-articles')[0]);

  expect(screen.getByRole('tab', { name: 'Books', selected: true })).toBeOnTheScreen();
});

test('shows three results of a kind', async () => {
  await searchFor('quixote', { bills: FIVE_BILLS });

  expect(screen.getAllByTestId('result-bills')).toHaveLength(3);
});

test('shows the rest of a kind on See all', async () => {
  await searchFor('quixote', { bills: FIVE_BILLS });

  await pressButton('See all 5, Bills');

  expect(screen.getAllByTestId('result-bills')).toHaveLength(5);
});

test('follows an edit made from a result', async () => {
  await searchFor('quixote', { bills: [buildBill({ name: NAME })] });
  await pressElement(screen.getByTestId('result-bills'));

  await fillField('Name', 'Rent');
  await pressButton('Save bill');

  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
});

test.each([
  ['bills', 'rent', { bills: [buildBill()] }],
  ['assets', 'quixote', { assets: [buildAsset({ name: NAME })] }],
  ['goals', 'quixote', { goals: [buildGoal({ name: NAME })] }],
  ['holdings', 'aapl', { holdings: [buildHolding()] }],
])('hides the amounts of %s', async (kind, query, records) => {
  await searchFor(query, { ...records, settings: { areAmountsHidden: true } });

  expect(screen.getByTestId(`result-${kind}`)).not.toHaveTextContent(/\d/);
});
