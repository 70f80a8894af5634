import { ValidationError } from 'yup';

import { parseNumber } from '../../utils/numberParser';

function parseFields(formValues, numberFields, locale) {
  const values = { ...formValues };
  const errors = {};
  for (const [name, value] of Object.entries(formValues)) {
    if (numberFields[name]) {
      const result = parseNumber(value, numberFields[name], locale);
      values[name] = result.value ?? null;
      if (result.error) errors[name] = result.error;
    } else if (typeof value === 'string') {
      values[name] = value.trim();
    }
  }
  return { values, errors };
}

function findSchemaErrors(values, schema) {
  const errors = {};
  try {
    schema.validateSync(values, { strict: true, abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    for (const { path, type, params } of error.inner) errors[path] ??= { type, params };
  }
  return errors;
}

/** A react-hook-form resolver: trims text, parses numbers, then validates the stored values. */
export function resolveFormValues(formValues, { schema, numberFields, locale }) {
  const { values, errors: parseErrors } = parseFields(formValues, numberFields, locale);
  const errors = { ...findSchemaErrors(values, schema), ...parseErrors };
  return { values: Object.keys(errors).length > 0 ? {} : values, errors };
}
