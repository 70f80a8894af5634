import { LONG_TEXT } from './longText';
import { REMINDER_REPEATS } from '../../features/reminders/constants';
import { joinLocalDateTime } from '../../features/reminders/occurrences';
import { createRange } from '../../utils/collections';
import { addDays, splitDay } from '../../utils/days';

const SAMPLE_REMINDERS = [
  // title, days from today, time, repeat
  ['Pick up the prescription', 0, '17:30', 'none'],
  ['Renew passport: take two photos and the old one to the post office', 7, '09:00', 'none'],
  ['Read the meters', 20, '10:00', 'monthly'],
  ['Book the boiler service', 96, '09:00', 'yearly'],
];

const SAMPLE_BIRTHDAYS = [
  // name, days from today, age
  ['Mum', 2, 64],
  ['Grandad', 48, null],
  ['Priya', 131, 35],
];

function createReminder(index, [title, dayCount, time, repeat], today) {
  const at = joinLocalDateTime(addDays(today, dayCount), time);
  return { id: `r${index}`, title, at, repeat, notificationId: null };
}

function createBirthday(index, [name, dayCount, age], today) {
  const { year, month, dayOfMonth } = splitDay(addDays(today, dayCount));
  // 29 February with a year would need a leap year.
  const hasYear = age !== null && !(month === 2 && dayOfMonth === 29);
  return { id: `d${index}`, name, day: dayOfMonth, month, year: hasYear ? year - age : null };
}

export const reminderScenarios = {
  sample: ({ today }) => ({
    reminders: SAMPLE_REMINDERS.map((row, index) => createReminder(index, row, today)),
    birthdays: SAMPLE_BIRTHDAYS.map((row, index) => createBirthday(index, row, today)),
  }),

  large: ({ today, random, scale }) => ({
    reminders: createRange(300 * scale).map((index) => {
      const [title, , time] = random.pickItem(SAMPLE_REMINDERS);
      const repeat = index % 3 === 0 ? random.pickItem(REMINDER_REPEATS) : 'none';
      const dayCount = random.getInteger(repeat === 'none' ? -5 : -1000, 365);
      return createReminder(index, [`${title} ${index + 1}`, dayCount, time, repeat], today);
    }),
    birthdays: createRange(300 * scale).map((index) => {
      const [name, , age] = random.pickItem(SAMPLE_BIRTHDAYS);
      return createBirthday(index, [`${name} ${index + 1}`, random.getInteger(0, 364), age], today);
    }),
  }),

  'long-text': ({ today }) => ({
    reminders: [
      createReminder(0, ['Return the library books', -1, '18:00', 'none'], today),
      createReminder(1, [LONG_TEXT, 1, '09:00', 'weekly'], today),
      createReminder(2, ['Renew the driving licence', 3650, '09:00', 'none'], today),
    ],
    birthdays: [createBirthday(0, [LONG_TEXT.slice(0, 140), 3, 104], today)],
  }),
};
