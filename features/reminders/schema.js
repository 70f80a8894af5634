import { object, string } from 'yup';

import { REFERENCE_LEAP_YEAR, REMINDER_REPEATS } from './constants';
import { MAX_TEXT_LENGTH } from '../../constants/limits';
import { countDaysInMonth } from '../../utils/days';
import {
  createIntegerSchema,
  createTest,
  createTextSchema,
  daySchema,
  idSchema,
  localDateTimeSchema,
  nameSchema,
  timeSchema,
} from '../../utils/fieldSchemas';

const MIN_BIRTH_YEAR = 1000;
const MAX_BIRTH_YEAR = 9999;
const MIN_ENTERED_BIRTH_YEAR = 1900;

const dayOfMonthSchema = createIntegerSchema(1, 31);
const monthSchema = createIntegerSchema(1, 12);

/** An invalid `month` or `year` passes here, because its own field reports it. */
function isDayInMonth(day, { parent: { month, year } }) {
  if (!Number.isInteger(month) || day <= 28) return true;
  return day <= countDaysInMonth(Number.isInteger(year) ? year : REFERENCE_LEAP_YEAR, month);
}

export const reminderSchema = object({
  id: idSchema.defined(),
  title: createTextSchema(MAX_TEXT_LENGTH).defined(),
  at: localDateTimeSchema.defined(),
  repeat: string().oneOf(REMINDER_REPEATS).defined(),
  // Belongs to the device and is not exported.
  notificationId: string().nullable().default(null),
});

export const birthdaySchema = object({
  id: idSchema.defined(),
  name: nameSchema.defined(),
  day: dayOfMonthSchema.test(createTest('calendarDay', isDayInMonth)).defined(),
  month: monthSchema.defined(),
  year: createIntegerSchema(MIN_BIRTH_YEAR, MAX_BIRTH_YEAR).nullable().default(null),
});

export const reminderFormSchema = reminderSchema
  .pick(['title', 'repeat'])
  .shape({ day: daySchema.defined(), time: timeSchema.defined() });

export function createBirthdayFormSchema(currentYear) {
  return birthdaySchema
    .pick(['name', 'day', 'month'])
    .shape({ year: createIntegerSchema(MIN_ENTERED_BIRTH_YEAR, currentYear).nullable() });
}
