import { birthdaySchema, reminderSchema } from './schema';
import { buildBirthday, buildReminder } from '../../test/builders/reminders';

const STRICT = { strict: true };

test.each([
  [29, 2, null, true],
  [29, 2, 2000, true],
  [29, 2, 1999, false],
  [29, 2, 1900, false],
  [30, 2, null, false],
  [31, 4, null, false],
  [31, 12, 1963, true],
  [0, 1, null, false],
  [1, 0, null, false],
  [1, 13, null, false],
  [1.5, 1, null, false],
])('a birthday with day %s, month %s and year %s has validity %s', (day, month, year, expected) => {
  expect(birthdaySchema.isValidSync(buildBirthday({ day, month, year }), STRICT)).toBe(expected);
});

test('accepts a birthday without the year field', () => {
  const birthday = { id: 'leo', name: 'Leo', day: 29, month: 2 };

  expect(birthdaySchema.isValidSync(birthday, STRICT)).toBe(true);
});

test.each([
  ['an impossible day', { at: '2027-02-31T09:00' }],
  ['an instant', { at: '2027-01-18T09:00:00Z' }],
  ['an unknown repeat', { repeat: 'hourly' }],
  ['a blank title', { title: ' ' }],
  ['a title of 5,001 characters', { title: 'a'.repeat(5001) }],
])('rejects a reminder with %s', (_description, overrides) => {
  expect(reminderSchema.isValidSync(buildReminder(overrides), STRICT)).toBe(false);
});
