import { object, string } from 'yup';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../constants/limits';
import { createTest, idSchema, instantSchema, symbolSchema } from '../../utils/fieldSchemas';
import { typedSymbolSchema } from '../quotes/schema';

const createBlankableTextSchema = (maxLength) =>
  string().test(createTest('maxLength', (text) => text.length <= maxLength, { max: maxLength }));

// Any text: an imported industry need not be one of INDUSTRIES.
const industrySchema = createBlankableTextSchema(MAX_NAME_LENGTH);

/** A watch item has no `id`: its symbol is unique. */
export const watchItemSchema = object({
  symbol: symbolSchema.defined(),
  industry: industrySchema.defined(),
  addedAt: instantSchema.defined(),
});

/** A note is saved while it is typed, so its symbol can be null and its title or body blank. */
export const researchNoteSchema = object({
  id: idSchema.defined(),
  symbol: symbolSchema.nullable().defined(),
  industry: industrySchema.defined(),
  title: createBlankableTextSchema(MAX_NAME_LENGTH).defined(),
  body: createBlankableTextSchema(MAX_NOTE_LENGTH).defined(),
  updatedAt: instantSchema.defined(),
});

export const watchItemFormSchema = object({ symbol: typedSymbolSchema, industry: industrySchema });
