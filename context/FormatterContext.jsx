import { createContext, use, useMemo, useState } from 'react';

import { useServices } from './AppContext';
import { useSetting } from '../hooks/useRecords';
import { createNumberFormatter } from '../utils/numberFormatter';

const FormatterContext = createContext(null);

export function FormatterProvider({ children }) {
  const [locale] = useState(useServices().region.getLocale);
  const baseCurrency = useSetting('baseCurrency');
  const areAmountsHidden = useSetting('areAmountsHidden');
  const formatter = useMemo(
    () => ({ locale, ...createNumberFormatter({ locale, baseCurrency, areAmountsHidden }) }),
    [locale, baseCurrency, areAmountsHidden],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Returns `locale` and the functions of `createNumberFormatter`, for the user's settings. */
export function useFormatter() {
  return use(FormatterContext);
}
