import { object, string } from 'yup';

import { convertPickerTimeToEnd, END_OF_DAY } from './times';
import {
  createIntegerSchema,
  createTest,
  idSchema,
  nameSchema,
  timeSchema,
} from '../../utils/fieldSchemas';

const isEndTime = (end) => end === END_OF_DAY || timeSchema.isValidSync(end, { strict: true });

export const timetableBlockSchema = object({
  id: idSchema.defined(),
  // 0 is Monday.
  day: createIntegerSchema(0, 6).defined(),
  start: timeSchema.defined(),
  end: string()
    .defined()
    .test(createTest('clockTime', isEndTime))
    .test(createTest('endAfterStart', (end, { parent }) => end > parent.start)),
  title: nameSchema.defined(),
  // The app stores a palette key. An imported file can hold any string; see getBlockTone.
  color: string().defined(),
});

export const timetableBlockFormSchema = timetableBlockSchema.pick(['title', 'day', 'start']).shape({
  end: timeSchema
    .defined()
    .test(
      createTest('endAfterStart', (end, { parent }) => convertPickerTimeToEnd(end) > parent.start),
    ),
});
