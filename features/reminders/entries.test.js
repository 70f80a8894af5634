import { groupEntries, listEntries } from './entries';
import { buildBirthday, buildReminder } from '../../test/builders/reminders';

const LOCAL_TIME = { today: '2027-01-11', time: '09:41' };

test("orders overdue reminders, today's birthdays, then the rest by next occurrence", () => {
  const reminders = [
    buildReminder({ id: 'tomorrow', at: '2026-05-01T08:00', repeat: 'daily' }),
    buildReminder({ id: 'tonight', at: '2027-01-11T20:00' }),
    buildReminder({ id: 'missed', at: '2027-01-11T09:00' }),
  ];
  const birthdays = [
    buildBirthday({ id: 'later', day: 13 }),
    buildBirthday({ id: 'today', day: 11 }),
  ];

  const entries = listEntries({ reminders, birthdays }, LOCAL_TIME);

  expect(entries.map(({ record }) => record.id)).toEqual([
    'missed',
    'today',
    'tonight',
    'tomorrow',
    'later',
  ]);
});

test.each([
  ['2027-01-10T09:00', 'overdue'],
  ['2027-01-18T23:59', 'soon'],
  ['2027-01-19T00:00', 'later'],
])('a reminder at %s is in the section %s', (at, expectedKey) => {
  const entries = listEntries({ reminders: [buildReminder({ at })], birthdays: [] }, LOCAL_TIME);

  expect(groupEntries(entries, LOCAL_TIME.today).map(({ key }) => key)).toEqual([expectedKey]);
});
