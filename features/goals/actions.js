import Big from 'big.js';

import { isGoalReached } from './progress';
import { MAX_AMOUNT } from '../../constants/limits';
import { findById, removeById, upsertById } from '../../utils/collections';
import { roundForStorage } from '../../utils/money';

function getReachedOn(goal, previousGoal, today) {
  if (!isGoalReached(goal)) return null;
  return previousGoal && isGoalReached(previousGoal) ? previousGoal.reachedOn : today;
}

/** Creates or updates the goal with `values.id`. */
export function saveGoal({ goals }, values, today) {
  const previousGoal = findById(goals, values.id);
  const goal = { deadline: null, icon: null, ...previousGoal, ...values };
  const reachedOn = getReachedOn(goal, previousGoal, today);
  return { goals: upsertById(goals, { ...goal, reachedOn }) };
}

/** A negative `amount` is a withdrawal. The saved amount is clamped to 0 to MAX_AMOUNT. */
export function addToGoal(records, goalId, amount, today) {
  const goal = findById(records.goals, goalId);
  if (!goal) return {};
  const total = roundForStorage(Big(goal.saved).plus(amount));
  return saveGoal(records, { id: goalId, saved: Math.min(Math.max(total, 0), MAX_AMOUNT) }, today);
}

/** Undoes addToGoal. `previousGoal` is the goal before that action. */
export function revertAddToGoal(records, previousGoal, amount) {
  return addToGoal(records, previousGoal.id, -amount, previousGoal.reachedOn);
}

export function deleteGoal({ goals }, goalId) {
  return { goals: removeById(goals, goalId) };
}

/** Undoes deleteGoal. */
export function restoreGoal({ goals }, goal, index) {
  return { goals: removeById(goals, goal.id).toSpliced(index, 0, goal) };
}
