import { ValidationError } from 'yup';

import { createRecordError } from './ImportError';

// Without `strict`, yup casts "1 2" to 12 and throws on a key named `constructor`.
const VALIDATION_OPTIONS = { strict: true, abortEarly: true, disableStackTrace: true };

/** Reads only the keys that `schema` names, so `__proto__` and other unknown keys are dropped. */
function copyKnownFields(value, schema) {
  if (value === undefined) return schema.getDefault();
  if (value === null) return null;
  if (schema.innerType) return value.map((item) => copyKnownFields(item, schema.innerType));
  if (!schema.fields) return value;

  const copy = {};
  for (const name of Object.keys(schema.fields)) {
    copy[name] = copyKnownFields(value[name], schema.fields[name]);
  }
  return copy;
}

/** Validates `location.record`, and returns a copy of its known fields with their defaults. */
export function readRecord(location, schema) {
  try {
    schema.validateSync(location.record, VALIDATION_OPTIONS);
  } catch (error) {
    // yup prints the value in its own message, which overflows the stack on very deep nesting.
    throw createRecordError(location, ValidationError.isError(error) ? error : { type: 'invalid' });
  }
  return copyKnownFields(location.record, schema);
}
