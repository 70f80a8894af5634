import { boolean, object, string } from 'yup';

import { ASSET_CATEGORIES } from './constants';
import {
  amountSchema,
  createTest,
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  snapshotValueSchema,
} from '../../utils/fieldSchemas';

export const assetSchema = object({
  id: idSchema.defined(),
  name: nameSchema.defined(),
  category: string().oneOf(ASSET_CATEGORIES).defined(),
  value: amountSchema.defined(),
  isLiability: boolean().defined(),
  updatedAt: instantSchema.defined(),
});

export const netWorthSnapshotSchema = object({
  date: daySchema.defined(),
  value: snapshotValueSchema.defined(),
});

export const assetFormSchema = assetSchema.pick(['name', 'category', 'value', 'isLiability']);

/** Today's snapshot follows the assets, so the form takes only a past day not in `occupiedDates`. */
export function createSnapshotFormSchema(today, occupiedDates) {
  return netWorthSnapshotSchema.shape({
    date: netWorthSnapshotSchema.fields.date
      .test(createTest('pastDay', (date) => date < today))
      .test(createTest('uniqueDay', (date) => !occupiedDates.includes(date))),
  });
}
