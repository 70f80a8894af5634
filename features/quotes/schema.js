import { string } from 'yup';

import { normalizeSymbol } from './symbols';
import { createTest, symbolSchema } from '../../utils/fieldSchemas';

/** The text of a SymbolField. Pass it through `normalizeSymbol` before storing or requesting it. */
export const typedSymbolSchema = string()
  .defined()
  .test(createTest('notBlank', (text) => text !== ''))
  .test(createTest('symbol', (text) => symbolSchema.isValidSync(normalizeSymbol(text))));
