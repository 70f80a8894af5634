import { useStore } from 'zustand';

import { useServices, useTimeStore } from '../../../context/AppContext';
import { useRecords } from '../../../hooks/useRecords';
import { isPriceStale } from '../prices';
import { useQuotes } from '../QuotesContext';

/**
 * Returns `{ cachedPrice, isStale, failure }` for `symbol`, and requests nothing. `cachedPrice` is
 * undefined until a request has succeeded; `failure` is that of the latest request, if any.
 */
export function useCachedPrice(symbol) {
  const { clock } = useServices();
  const { status } = useQuotes().quoteClient;
  const cachedPrice = useRecords((records) => records.priceCache[symbol]);
  const failure = useStore(status, (state) => state.failuresBySymbol[symbol]);
  // The time store runs the selector each minute, and re-renders only when its result changes.
  const isStale = useStore(
    useTimeStore(),
    () => Boolean(cachedPrice) && isPriceStale(cachedPrice, failure, clock.getNow().getTime()),
  );
  return { cachedPrice, isStale, failure };
}
