import { useStore } from 'zustand';

import { useServices } from '../../../context/AppContext';
import { useRecords } from '../../../hooks/useRecords';
import { useCurrentTime } from '../../../hooks/useToday';
import { summarizePrices } from '../priceStatus';
import { useQuotes } from '../QuotesContext';
import { selectRequestableSymbols } from '../symbols';

/** Returns the result of `summarizePrices` for the live-priced `symbols`, with `isRefreshing`. */
export function usePriceStatus(symbols) {
  const { clock } = useServices();
  const { failuresBySymbol, activeRefreshCount } = useStore(useQuotes().quoteClient.status);
  const holdings = useRecords((records) => records.holdings);
  const priceCache = useRecords((records) => records.priceCache);
  // Prices go stale as time passes.
  useCurrentTime();

  const summary = summarizePrices(selectRequestableSymbols(symbols, holdings), {
    priceCache,
    failuresBySymbol,
    now: clock.getNow().getTime(),
  });
  return { ...summary, isRefreshing: activeRefreshCount > 0 };
}
