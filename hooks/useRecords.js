import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../context/AppContext';

/** `selectValue` must return a stored, memoised or primitive value. Derive others with useMemo. */
export function useRecords(selectValue) {
  return useStore(useAppStore().records, selectValue);
}

export function useSetting(name) {
  return useRecords((records) => records.settings[name]);
}

/** Returns the settings that currency conversion needs, stable while they are unchanged. */
export function useCurrencySettings() {
  return useRecords(
    useShallow(({ settings }) => ({
      baseCurrency: settings.baseCurrency,
      exchangeRates: settings.exchangeRates,
    })),
  );
}

/** Returns `dispatch(action, ...args)`. */
export function useDispatch() {
  return useAppStore().dispatch;
}

export function useStoreStatus(selectValue) {
  return useStore(useAppStore().status, selectValue);
}
