import { readFileSync } from 'node:fs';

import { describeImportError } from './describeImportError';
import { parseImport } from './parseImport';
import { buildExportText } from '../../../test/builders/backup';
import { MAX_IMPORT_BYTE_COUNT } from '../constants';
import { serializeRawExport } from '../exportFormat';

const FIXTURE_TEXT = readFileSync('test/fixtures/export-v1.json', 'utf8');

const getRejection = (text) => parseImport(text).then(() => 'accepted', describeImportError);

/** Returns the fixture's text with `value` at `path`, such as `bills.0.amount`. */
function editFixture(path, value) {
  const fixture = JSON.parse(FIXTURE_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], fixture.data)[lastKey] = value;
  return JSON.stringify(fixture);
}

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a CSV file', 'name,amount\nRent,1200', 'This is not an Evenkeel export.'],
  ['an empty object', '{}', 'This is not an Evenkeel export.'],
  ['null', 'null', 'This is not an Evenkeel export.'],
  ['a raw export', serializeRawExport({}, new Date(0)), 'This is not an Evenkeel export.'],
  ['very deep nesting', `${'['.repeat(1e5)}${']'.repeat(1e5)}`, 'This is not an Evenkeel export.'],
  ['a truncated export', FIXTURE_TEXT.slice(0, 900), 'This export is cut short'],
  ['text around an export', `My backup: ${FIXTURE_TEXT}`, 'an edit has broken its format'],
  ['a newer version', buildExportText({}, { schemaVersion: 2 }), 'from a newer version'],
  ['a version in text', buildExportText({}, { schemaVersion: '1' }), 'no valid version number'],
  ['an export without data', buildExportText(null), 'This export has no data in it.'],
  ['text above the limit', ' '.repeat(MAX_IMPORT_BYTE_COUNT + 1), 'larger than the 64 MB'],
])('rejects %s', async (_description, text, expected) => {
  expect(await getRejection(text)).toContain(expected);
});

test.each([
  ['bills', {}, '“bills” in this export is not a list. Try another copy.'],
  ['bills.0', null, "Bill 1: this entry can't be read"],
  ['bills.0.amount', 'abc', 'Bill 1, Rent: the amount is not a number'],
  ['bills.0.amount', '1 2', 'Bill 1, Rent: the amount is not a number'],
  ['bills.0.amount', undefined, 'Bill 1, Rent: the amount is missing'],
  ['bills.0.amount', null, 'Bill 1, Rent: the amount is missing'],
  ['bills.0.amount', -1, 'Bill 1, Rent: the amount is negative'],
  ['bills.0.amount', 1e12, 'Bill 1, Rent: the amount is too large'],
  ['bills.0.amount', 10.005, 'Bill 1, Rent: the amount has more than 2 decimal places'],
  ['bills.0.active', 'yes', 'Bill 1, Rent: “active” is not true or false'],
  ['bills.0.name', 7, 'Bill 1: the name is not text'],
  ['bills.0.name', ' ', 'Bill 1: the name is blank'],
  [
    'bills.0.nextDue',
    '2027-02-31',
    'Bill 1, Rent: the due date is not a real date like 2027-01-31',
  ],
  ['bills.0.currency', 'usd', 'Bill 1, Rent: the currency is not a code like USD'],
  ['bills.0.sectionId', 'gone', 'Bill 1, Rent: the section is not in this export'],
  ['assets.1.id', 'savings', "Asset 2, Car loan: the ID is the same as an earlier one's"],
  [
    'assets.0.updatedAt',
    '2026-12-29',
    'Asset 1, Savings: the time it was updated is not a date and time like 2027-01-31T09:30:00Z',
  ],
  [
    'netWorthSnapshots.1.date',
    '2026-11-01',
    "Net worth point 2, 2026-11-01: the date is the same as an earlier one's",
  ],
  ['goals.0.target', 0, 'Goal 1, Café tour of São Paulo: the target must be above zero'],
  ['goals.0.size', 'huge', 'Goal 1, Café tour of São Paulo: the size must be one of small, big'],
  ['holdings.1.symbol', 'AAPL', "Holding 2, AAPL: the symbol is the same as an earlier one's"],
  [
    'holdings.0.shares',
    12345678.12345678,
    'Holding 1, AAPL: the number of shares has more than 15 digits',
  ],
  [
    'watchItems.0.symbol',
    'a b',
    'Watchlist item 1, a b: the symbol is not a ticker in capitals, like BRK.B',
  ],
  ['taskLists.3.kind', 'daily', "Task list 4, Garden: the kind is the same as an earlier one's"],
  ['tasks.1.listId', 'gone', 'Task 2, Prune the roses: the list is not in this export'],
  [
    'tasks.0.text',
    '🙂'.repeat(2501),
    `Task 1, ${'🙂'.repeat(60)}…: the text is longer than 5,000 characters`,
  ],
  [
    'habits.0.doneDates.1',
    '2027-02-31',
    'Habit 1, Read: a day marked as done is not a real date like 2027-01-31',
  ],
  ['habits.0.doneDates', '2027-01-01', 'Habit 1, Read: a day marked as done is not in a list'],
  [
    'reminders.0.at',
    '2027-02-03 14:30',
    'Reminder 1, Dentist: the time is not a date and time like 2027-01-31T09:30',
  ],
  ['birthdays.0.year', 1997, 'Birthday 1, Zoë: that month has no such day'],
  ['stepDays.0.steps', 1.5, 'Step entry 1, 2026-12-29: the number of steps is not a whole number'],
  ['timetableBlocks.0.day', 7, 'Timetable block 1, Late shift: the day must be from 0 to 6'],
  [
    'timetableBlocks.0.end',
    '17:00',
    'Timetable block 1, Late shift: the end is not after the start',
  ],
  [
    'timetableBlocks.0.end',
    '25:00',
    'Timetable block 1, Late shift: the end is not a time like 09:30',
  ],
  ['workoutPlan.weeks', [], 'Workout plan: the list of weeks must have 4 entries'],
  [
    'workoutPlan.weeks.1.days.2.0.sets',
    0,
    'Workout plan, week 2, Wednesday, exercise 1: the number of sets must be from 1 to 100',
  ],
  ['settings', [], "Settings: this entry can't be read"],
  ['settings.monthlyIncome', '3000', 'Settings: the income is not a number'],
  ['settings.readArticleIds', [1], 'Settings: “readArticleIds” is not a list of text'],
  [
    'settings.exchangeRates.JPY',
    0,
    'Settings: the table of exchange rates needs a rate above zero for each currency code',
  ],
])('names the record and the problem for case %#, at %s', async (path, value, expected) => {
  expect(await getRejection(editFixture(path, value))).toBe(expected);
});

test.each([
  ['a number that overflows', '1e999', 'Bill 1, Rent: the amount is too large'],
  [
    'very deep nesting',
    `${'['.repeat(1e5)}${']'.repeat(1e5)}`,
    "Bill 1, Rent: this entry can't be read",
  ],
])('rejects %s in a known field', async (_description, json, expected) => {
  const text = FIXTURE_TEXT.replace('"amount": 1200', `"amount": ${json}`);

  expect(await getRejection(text)).toBe(expected);
});

test('rejects a __proto__ key among the exchange rates', async () => {
  const text = FIXTURE_TEXT.replace('"JPY": 0.0065', '"__proto__": 1');

  expect(await getRejection(text)).toContain('Settings: the table of exchange rates');
});
