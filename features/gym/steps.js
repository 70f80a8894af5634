import { DAYS_PER_WEEK } from './constants';
import { createRange } from '../../utils/collections';
import { addDays } from '../../utils/days';

/**
 * Summarises the seven days from `startDay`. A day without an entry has `steps: null`. `percent`
 * rounds down, so that 100 means reached.
 */
export function summarizeStepWeek(stepDays, startDay, stepGoal) {
  const days = createRange(DAYS_PER_WEEK).map((dayIndex) => {
    const date = addDays(startDay, dayIndex);
    return stepDays.findLast((stepDay) => stepDay.date === date) ?? { date, steps: null };
  });
  const totalSteps = days.reduce((total, { steps }) => total + (steps ?? 0), 0);
  return {
    days,
    totalSteps,
    remainingSteps: Math.max(stepGoal - totalSteps, 0),
    percent: Math.min(Math.floor((totalSteps * 100) / stepGoal), 100),
  };
}
