import Big from 'big.js';

import { sortBy } from '../../utils/collections';
import { addMonths, countCalendarMonthsBetween } from '../../utils/days';
import { calculatePercentage } from '../../utils/money';

export function isGoalReached({ saved, target }) {
  return saved >= target;
}

/** A goal is not overdue on its deadline day. */
export function isGoalOverdue(goal, today) {
  return goal.deadline !== null && goal.deadline < today && !isGoalReached(goal);
}

/** Returns a Big, which is 0 once the goal is reached. */
export function calculateRemainingAmount(goal) {
  return isGoalReached(goal) ? Big(0) : Big(goal.target).minus(goal.saved);
}

/** Returns a whole number from 0 to 100. It rounds down, so that 100 means reached. */
export function calculateProgressPercent(goal) {
  if (isGoalReached(goal)) return 100;
  return calculatePercentage(goal.saved, goal.target).round(0, Big.roundDown).toNumber();
}

function countWholeMonthsBetween(startDay, endDay) {
  const monthCount = countCalendarMonthsBetween(startDay, endDay);
  return addMonths(startDay, monthCount) > endDay ? monthCount - 1 : monthCount;
}

/** Returns a Big, or null when the goal has no deadline, is reached or is overdue. */
export function calculateMonthlyNeed(goal, today) {
  if (goal.deadline === null || isGoalReached(goal) || isGoalOverdue(goal, today)) return null;
  const monthCount = Math.max(1, countWholeMonthsBetween(today, goal.deadline));
  return calculateRemainingAmount(goal).div(monthCount);
}

/** Moves reached goals to the end. One reached today keeps its position, so it stays in view. */
export function sortGoals(goals, today) {
  return sortBy(goals, (goal) => Number(isGoalReached(goal) && goal.reachedOn !== today));
}
