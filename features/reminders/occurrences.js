import { REFERENCE_LEAP_YEAR } from './constants';
import { sortBy } from '../../utils/collections';
import { addDays, joinDay, splitDay } from '../../utils/days';
import { findOccurrenceOnOrAfter } from '../../utils/recurrence';

// `localTime` is the state of the time store: `{ today, time }`.

/** Splits `YYYY-MM-DDTHH:mm`. */
export function splitLocalDateTime(localDateTime) {
  return { day: localDateTime.slice(0, 10), time: localDateTime.slice(11) };
}

export function joinLocalDateTime(day, time) {
  return `${day}T${time}`;
}

/** Returns the first day on which the wall-clock `time` is still ahead: today or tomorrow. */
export function findFirstDayAhead(time, localTime) {
  return time > localTime.time ? localTime.today : addDays(localTime.today, 1);
}

/** Returns `{ day, time }`, the suggestion for a new reminder. */
export function findNextFullHour(localTime) {
  const hour = (Number(localTime.time.slice(0, 2)) + 1) % 24;
  const time = `${String(hour).padStart(2, '0')}:00`;
  return { day: findFirstDayAhead(time, localTime), time };
}

/** Returns null when a one-time reminder lies before `startDay`. */
export function findReminderDayOnOrAfter(reminder, startDay) {
  const { day: anchorDay } = splitLocalDateTime(reminder.at);
  if (anchorDay >= startDay) return anchorDay;
  if (reminder.repeat === 'none') return null;
  return findOccurrenceOnOrAfter(anchorDay, reminder.repeat, startDay);
}

/** Returns the day of the next occurrence, or null for a one-time reminder that is overdue. */
export function findNextReminderDay(reminder, localTime) {
  const { time } = splitLocalDateTime(reminder.at);
  return findReminderDayOnOrAfter(reminder, findFirstDayAhead(time, localTime));
}

/** Returns `[{ reminder, time }]` in time order. */
export function listRemindersOnDay(reminders, day) {
  const occurrences = reminders
    .filter((reminder) => findReminderDayOnOrAfter(reminder, day) === day)
    .map((reminder) => ({ reminder, time: splitLocalDateTime(reminder.at).time }));
  return sortBy(occurrences, ({ time }) => time);
}

/** 29 February falls on 28 February in other years. */
export function findBirthdayOnOrAfter({ day, month }, startDay) {
  return findOccurrenceOnOrAfter(joinDay(REFERENCE_LEAP_YEAR, month, day), 'yearly', startDay);
}

/** Returns the age reached on the birthday `day`, or null without an earlier birth year. */
export function calculateAge(birthday, day) {
  const { year } = splitDay(day);
  return birthday.year !== null && birthday.year < year ? year - birthday.year : null;
}
