import { useRecords } from '../../../hooks/useRecords';
import { usePriceRefresh } from '../../quotes/hooks/usePriceRefresh';
import { selectNetWorthInputs } from '../netWorth';

/** Keeps the prices of an included portfolio refreshed while the screen is focused. */
export function useIncludedPriceRefresh() {
  const includedHoldings = useRecords((records) => selectNetWorthInputs(records).holdings) ?? [];
  usePriceRefresh(includedHoldings.map(({ symbol }) => symbol));
}
