import { useFocusEffect } from '@react-navigation/native';
import { QueryObserver } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useRecords } from '../../../hooks/useRecords';
import { REFRESH_INTERVAL_MS } from '../prices';
import { useQuotes } from '../QuotesContext';
import { selectRequestableSymbols } from '../symbols';

/** Returns a stop function. The query only schedules: prices are read from `priceCache`. */
function startPolling({ quoteClient, getQueryClient }, symbols) {
  const observer = new QueryObserver(getQueryClient(), {
    queryKey: ['prices', symbols],
    async queryFn({ signal }) {
      await quoteClient.refreshPrices(symbols, signal);
      return null;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
    retry: false,
    networkMode: 'always',
    gcTime: 0,
  });
  return observer.subscribe(() => {});
}

/** Runs `start`, which returns a stop function, while the app is not in the background. */
function runInForeground(start) {
  let stop = null;
  function handleAppState(appState) {
    if (appState === 'background') {
      stop?.();
      stop = null;
    } else {
      stop ??= start();
    }
  }
  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => {
    subscription.remove();
    stop?.();
  };
}

/**
 * Keeps the prices of `symbols` refreshed while the screen is focused and the app is in the
 * foreground. `symbols` need not be memoised. Manually priced symbols and market labels are skipped.
 */
export function usePriceRefresh(symbols) {
  const quotes = useQuotes();
  const holdings = useRecords((records) => records.holdings);
  const symbolList = selectRequestableSymbols(symbols, holdings).sort().join(',');

  // An effect instead of useQuery: a hidden section is frozen, so it cannot re-render as disabled.
  useFocusEffect(
    useCallback(() => {
      if (symbolList === '') return undefined;
      return runInForeground(() => startPolling(quotes, symbolList.split(',')));
    }, [quotes, symbolList]),
  );
}
