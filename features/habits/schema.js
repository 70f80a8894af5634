import { array, object, string } from 'yup';

import { ACCENT_TONES } from '../../constants/theme';
import { isValidDay } from '../../utils/days';
import { createTest, daySchema, idSchema, nameSchema } from '../../utils/fieldSchemas';

export const habitSchema = object({
  id: idSchema.defined(),
  name: nameSchema.defined(),
  createdAt: daySchema.defined(),
  // In any order. One test covers the array, because a schema for each date takes seconds on import.
  doneDates: array()
    .test(createTest('calendarDay', (days) => days.every(isValidDay)))
    .defined(),
  color: string().oneOf(ACCENT_TONES).default(ACCENT_TONES[0]),
});

export const habitFormSchema = habitSchema.pick(['name', 'color']);
