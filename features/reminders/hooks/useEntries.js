import { useMemo } from 'react';

import { useRecords } from '../../../hooks/useRecords';
import { useCurrentTime, useToday } from '../../../hooks/useToday';
import { listEntries } from '../entries';

/** Returns every reminder and birthday in list order. Follows the clock each minute. */
export function useEntries() {
  const reminders = useRecords((records) => records.reminders);
  const birthdays = useRecords((records) => records.birthdays);
  const today = useToday();
  const time = useCurrentTime();
  return useMemo(
    () => listEntries({ reminders, birthdays }, { today, time }),
    [reminders, birthdays, today, time],
  );
}
