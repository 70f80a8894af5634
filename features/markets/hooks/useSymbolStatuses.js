import { useMemo } from 'react';

import { useRecords } from '../../../hooks/useRecords';

/** Returns a Map from symbol to `owned` or `watched`. A symbol that is both is `owned`. */
export function useSymbolStatuses() {
  const holdings = useRecords((records) => records.holdings);
  const watchItems = useRecords((records) => records.watchItems);
  return useMemo(
    () =>
      new Map([
        ...watchItems.map(({ symbol }) => [symbol, 'watched']),
        ...holdings.map(({ symbol }) => [symbol, 'owned']),
      ]),
    [holdings, watchItems],
  );
}
