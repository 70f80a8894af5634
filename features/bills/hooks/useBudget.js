import { useMemo } from 'react';

import { useCurrencySettings, useRecords, useSetting } from '../../../hooks/useRecords';
import { calculateBudget } from '../totals';

/** The figures that the dashboard and the Bills screen share; see `calculateBudget`. */
export function useBudget() {
  const bills = useRecords((records) => records.bills);
  const monthlyIncome = useSetting('monthlyIncome');
  const currencySettings = useCurrencySettings();
  return useMemo(
    () => calculateBudget(bills, { ...currencySettings, monthlyIncome }),
    [bills, currencySettings, monthlyIncome],
  );
}
