import { object, string } from 'yup';

import { normalizeSymbol } from './symbols';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { createTest, createTextSchema, symbolSchema } from '../../utils/fieldSchemas';

/** The text of a SymbolField. Pass it through `normalizeSymbol` before storing or requesting it. */
export const typedSymbolSchema = string()
  .defined()
  .test(createTest('notBlank', (text) => text !== ''))
  .test(createTest('symbol', (text) => symbolSchema.isValidSync(normalizeSymbol(text))));

// An HTTP header value: visible ASCII only.
const API_KEY_PATTERN = /^[!-~]*$/;

export const apiKeyFormSchema = object({
  apiKey: createTextSchema(MAX_NAME_LENGTH).test(
    createTest('headerValue', (apiKey) => API_KEY_PATTERN.test(apiKey)),
  ),
});
