import { useRecords } from '../../../hooks/useRecords';
import { memoizeLastCall } from '../../../utils/memoize';
import { calculateBudget } from '../totals';

const getBudget = memoizeLastCall((bills, monthlyIncome, baseCurrency, exchangeRates) =>
  calculateBudget(bills, { monthlyIncome, baseCurrency, exchangeRates }),
);

/** The figures that the dashboard and the Bills screen share; see `calculateBudget`. */
export function useBudget() {
  return useRecords(({ bills, settings }) =>
    getBudget(bills, settings.monthlyIncome, settings.baseCurrency, settings.exchangeRates),
  );
}
