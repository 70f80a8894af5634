import { useCallback, useMemo } from 'react';

import { useHaptics } from '../../../hooks/useHaptics';
import { useDispatch } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { addDays } from '../../../utils/days';
import { setHabitDayDone } from '../actions';
import { calculateStreaks, selectDoneDates } from '../streaks';

/**
 * Returns the habit's streaks, `recentDoneDates` (a Set of its done dates in the `dayCount` days from
 * `startDay` to `today`) and a stable `setDayDone(day, isDone)`.
 */
export function useHabitProgress({ id: habitId, doneDates }, dayCount) {
  const today = useToday();
  const dispatch = useDispatch();
  const playHaptic = useHaptics();

  const progress = useMemo(() => {
    const startDay = addDays(today, 1 - dayCount);
    const recentDoneDates = selectDoneDates(doneDates, startDay, today);
    return { ...calculateStreaks(doneDates, today), recentDoneDates, startDay };
  }, [dayCount, doneDates, today]);

  const setDayDone = useCallback(
    (day, isDone) => {
      dispatch(setHabitDayDone, { habitId, day, isDone }, today);
      if (isDone) playHaptic('success');
    },
    [dispatch, habitId, playHaptic, today],
  );

  return { ...progress, today, setDayDone };
}
