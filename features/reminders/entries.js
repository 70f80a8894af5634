import { findBirthdayOnOrAfter, findNextReminderDay, splitLocalDateTime } from './occurrences';
import { groupBy, sortBy } from '../../utils/collections';
import { addDays } from '../../utils/days';

// An entry is one row of the list: `{ key, kind, record, day, isOverdue, sortKey }`.

const SOON_DAY_COUNT = 7;

function createEntry(kind, record, { day, time = '', isOverdue = false }) {
  const sortKey = `${isOverdue ? 0 : 1}${day}${time}`;
  return { key: `${kind}-${record.id}`, kind, record, day, isOverdue, sortKey };
}

function createReminderEntry(reminder, localTime) {
  const { day, time } = splitLocalDateTime(reminder.at);
  const nextDay = findNextReminderDay(reminder, localTime);
  return createEntry('reminder', reminder, {
    day: nextDay ?? day,
    time,
    isOverdue: nextDay === null,
  });
}

/** Overdue reminders come first, then each day's birthdays, then its reminders by time. */
export function listEntries({ reminders, birthdays }, localTime) {
  const entries = [
    ...reminders.map((reminder) => createReminderEntry(reminder, localTime)),
    ...birthdays.map((birthday) =>
      createEntry('birthday', birthday, { day: findBirthdayOnOrAfter(birthday, localTime.today) }),
    ),
  ];
  return sortBy(entries, (entry) => entry.sortKey);
}

export function getLastSoonDay(today) {
  return addDays(today, SOON_DAY_COUNT);
}

/** Returns the non-empty sections `overdue`, `soon` and `later`, as `[{ key, items }]`. */
export function groupEntries(entries, today) {
  const lastSoonDay = getLastSoonDay(today);
  const groups = groupBy(entries, ({ day, isOverdue }) => {
    if (isOverdue) return 'overdue';
    return day <= lastSoonDay ? 'soon' : 'later';
  });
  return [...groups].map(([key, items]) => ({ key, items }));
}
