import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../../context/FormatterContext';
import { parseNumber } from '../../../utils/numberParser';

/** Returns the share count or price typed into the field `name`; null if blank, invalid or negative. */
export function useTypedNumber(name) {
  const { locale } = useFormatter();
  const { value = null } = parseNumber(useWatch({ name }), 'precise', locale);
  return value >= 0 ? value : null;
}
