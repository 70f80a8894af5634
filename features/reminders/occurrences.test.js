import {
  calculateAge,
  findBirthdayOnOrAfter,
  findNextFullHour,
  findNextReminderDay,
  listRemindersOnDay,
} from './occurrences';
import { buildBirthday, buildReminder } from '../../test/builders/reminders';

test.each([
  ['none', '2027-02-10T09:01', '2027-02-10'],
  ['none', '2027-02-10T09:00', null],
  ['daily', '2026-01-01T09:01', '2027-02-10'],
  ['daily', '2026-01-01T09:00', '2027-02-11'],
  ['daily', '2027-03-01T09:00', '2027-03-01'],
  ['weekly', '2027-01-04T09:00', '2027-02-15'],
  ['monthly', '2027-01-31T09:00', '2027-02-28'],
  ['yearly', '2024-02-29T09:00', '2027-02-28'],
])('on 2027-02-10 at 09:00, repeat %s from %s is next on %s', (repeat, at, expectedDay) => {
  const localTime = { today: '2027-02-10', time: '09:00' };

  expect(findNextReminderDay(buildReminder({ repeat, at }), localTime)).toBe(expectedDay);
});

test('a monthly reminder returns to the 31st after a short month', () => {
  const reminder = buildReminder({ repeat: 'monthly', at: '2027-01-31T09:00' });

  expect(findNextReminderDay(reminder, { today: '2027-03-01', time: '08:00' })).toBe('2027-03-31');
});

test("lists a day's reminders in time order", () => {
  const evening = buildReminder({ at: '2027-01-11T18:00' });
  const morning = buildReminder({ at: '2027-01-04T07:30', repeat: 'weekly' });

  expect(listRemindersOnDay([evening, morning], '2027-01-11')).toEqual([
    { reminder: morning, time: '07:30' },
    { reminder: evening, time: '18:00' },
  ]);
});

test('a series is absent from the days before it starts', () => {
  const reminder = buildReminder({ at: '2027-01-12T09:00', repeat: 'daily' });

  expect(listRemindersOnDay([reminder], '2027-01-11')).toEqual([]);
});

test.each([
  [10, 6, '2027-06-10', '2027-06-10'],
  [9, 6, '2027-06-10', '2028-06-09'],
  [29, 2, '2027-01-11', '2027-02-28'],
  [29, 2, '2027-03-01', '2028-02-29'],
])('the birthday %i/%i on or after %s is %s', (day, month, startDay, expectedDay) => {
  expect(findBirthdayOnOrAfter(buildBirthday({ day, month }), startDay)).toBe(expectedDay);
});

test.each([
  [1963, 64],
  [null, null],
  [2027, null],
])('the birth year %s gives the age %s in 2027', (year, expectedAge) => {
  expect(calculateAge(buildBirthday({ year }), '2027-01-13')).toBe(expectedAge);
});

test.each([
  ['08:00', { day: '2027-01-11', time: '09:00' }],
  ['23:10', { day: '2027-01-12', time: '00:00' }],
])('the next full hour after %s is %j', (time, expected) => {
  expect(findNextFullHour({ today: '2027-01-11', time })).toEqual(expected);
});
