import { useForm } from 'react-hook-form';

import { resolveFormValues } from './resolveFormValues';
import { useFormatter } from '../../context/FormatterContext';
import { formatNumberInput } from '../../utils/numberParser';

/**
 * Creates the `form` for FormScreen.
 *
 * @param schema a flat yup object schema of the stored values
 * @param initialValues stored values; null leaves a number field blank
 * @param numberFields `{ [name]: kind }` for the fields typed as numbers; see `parseNumber`
 */
export function useRecordForm({ schema, initialValues, numberFields = {} }) {
  const { locale } = useFormatter();
  const defaultValues = { ...initialValues };
  for (const [name, kind] of Object.entries(numberFields)) {
    defaultValues[name] = formatNumberInput(initialValues[name], kind, locale);
  }
  return useForm({
    mode: 'onTouched',
    defaultValues,
    context: { schema, numberFields, locale },
    resolver: resolveFormValues,
  });
}
