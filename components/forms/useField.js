import { useController } from 'react-hook-form';

import { t } from '../../i18n';

// yup's names for a missing value, and ours for blank text.
const MISSING_VALUE_TYPES = ['optionality', 'nullable', 'required', 'notBlank'];

function describeError({ type, params, message }, errorMessages) {
  if (message) return message;
  const key = MISSING_VALUE_TYPES.includes(type) ? 'required' : type;
  return (
    errorMessages?.[key] ?? t([`validation.${key}`, 'validation.invalid'], { replace: params })
  );
}

/**
 * Connects a field to the surrounding form. `errorMessages` maps a failed test's name, or
 * `required`, to wording for this field. A `message` given to `form.setError` is shown as it is.
 */
export function useField(name, errorMessages) {
  const { field, fieldState } = useController({ name });
  return {
    ...field,
    errorMessage: fieldState.error && describeError(fieldState.error, errorMessages),
  };
}
