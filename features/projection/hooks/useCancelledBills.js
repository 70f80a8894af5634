import { useCallback, useMemo, useState } from 'react';

import { useHaptics } from '../../../hooks/useHaptics';
import { useCurrencySettings, useRecords } from '../../../hooks/useRecords';
import { calculateMonthlyTotal } from '../../bills/totals';
import { listCancellableBills } from '../affordability';

/** The state of "What if you cancelled". It is never stored and changes no bill. */
export function useCancelledBills() {
  const bills = useRecords((records) => records.bills);
  const currencySettings = useCurrencySettings();
  const playHaptic = useHaptics();
  const [cancelledIds, setCancelledIds] = useState([]);

  const cancellableBills = useMemo(
    () => listCancellableBills(bills, currencySettings),
    [bills, currencySettings],
  );

  const toggleBill = useCallback(
    (billId) => {
      playHaptic('selection');
      setCancelledIds((ids) =>
        ids.includes(billId) ? ids.filter((id) => id !== billId) : [...ids, billId],
      );
    },
    [playHaptic],
  );

  const cancelledBills = bills.filter(({ id }) => cancelledIds.includes(id));
  const extraSaving = calculateMonthlyTotal(cancelledBills, currencySettings);
  return { cancellableBills, cancelledIds, extraSaving, toggleBill };
}
