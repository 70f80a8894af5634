import { object, string } from 'yup';

import {
  currencySchema,
  daySchema,
  idSchema,
  nonZeroTest,
  preciseSchema,
  snapshotValueSchema,
  symbolSchema,
} from '../../utils/fieldSchemas';

/** `avgCost` and `manualPrice` are per share, in `currency`. There is one holding a symbol. */
export const holdingSchema = object({
  id: idSchema.defined(),
  symbol: symbolSchema.defined(),
  shares: preciseSchema.test(nonZeroTest).defined(),
  avgCost: preciseSchema.defined(),
  currency: currencySchema.defined(),
  manualPrice: preciseSchema.nullable().default(null),
  // `minor` when the provider quotes the symbol in hundredths, such as pence.
  quoteUnit: string().oneOf(['major', 'minor']).default('major'),
});

/** `value` and `cost` are in the base currency. */
export const portfolioSnapshotSchema = object({
  date: daySchema.defined(),
  value: snapshotValueSchema.defined(),
  cost: snapshotValueSchema.nullable().default(null),
});
