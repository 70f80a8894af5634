import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { useToday } from '../../../hooks/useToday';
import { getDefaultPlanDay, parsePlanDay } from '../plan';

/** Returns `[planDay, setPlanDay]`. Route params select a day each time they arrive. */
export function useSelectedPlanDay(workoutPlan) {
  const { params } = useRoute();
  const today = useToday();
  const requestedDay = parsePlanDay(params);
  const [planDay, setPlanDay] = useState(
    () => requestedDay ?? getDefaultPlanDay(workoutPlan, today),
  );
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (requestedDay) setPlanDay(requestedDay);
  }
  return [planDay, setPlanDay];
}
