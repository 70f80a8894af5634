import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { calculateNetWorth, createNetWorthHistory, selectNetWorthInputs } from '../netWorth';

/** The figures that every screen shares; see `calculateNetWorth`. */
export function useNetWorth() {
  const inputs = useRecords(useShallow(selectNetWorthInputs));
  return useMemo(() => calculateNetWorth(inputs), [inputs]);
}

/** `netWorth` is the result of useNetWorth; see `createNetWorthHistory`. */
export function useNetWorthHistory(netWorth) {
  const snapshots = useRecords((records) => records.netWorthSnapshots);
  const today = useToday();
  return useMemo(
    () => createNetWorthHistory(snapshots, netWorth, today),
    [snapshots, netWorth, today],
  );
}
