import { DAYS_PER_WEEK, PLAN_WEEK_COUNT } from './constants';
import { createRange } from '../../utils/collections';
import { getWeekdayIndex } from '../../utils/days';

// Exercises have no IDs. A plan day is addressed by `{ weekIndex, dayIndex }`, where day 0 is Monday,
// and an exercise by a location, `{ weekIndex, dayIndex, exerciseIndex }`.

export function getDayExercises(workoutPlan, { weekIndex, dayIndex }) {
  return workoutPlan.weeks[weekIndex].days[dayIndex];
}

export function getExercise(workoutPlan, location) {
  return getDayExercises(workoutPlan, location)[location.exerciseIndex];
}

export function listExercises(weeks) {
  return weeks.flatMap(({ days }) => days.flat());
}

export function countDoneExercises(exercises) {
  return exercises.filter(({ done }) => done).length;
}

/**
 * Returns the first plan day with an undone exercise as `{ weekIndex, dayIndex, exercises }`, or
 * null. `exercises` includes that day's done ones.
 */
export function findNextWorkout(workoutPlan) {
  for (const [weekIndex, { days }] of workoutPlan.weeks.entries()) {
    const dayIndex = days.findIndex((exercises) => exercises.some(({ done }) => !done));
    if (dayIndex >= 0) return { weekIndex, dayIndex, exercises: days[dayIndex] };
  }
  return null;
}

/**
 * Returns the plan day that route `params` name, or null when they name none. A deep link gives the
 * indexes as strings, which can hold anything.
 */
export function parsePlanDay(params) {
  const weekIndex = parseIndex(params?.weekIndex, PLAN_WEEK_COUNT);
  const dayIndex = parseIndex(params?.dayIndex, DAYS_PER_WEEK);
  return weekIndex === undefined ? null : { weekIndex, dayIndex: dayIndex ?? 0 };
}

function parseIndex(value, length) {
  return createRange(length).find((index) => String(index) === String(value));
}

/** Returns the day of the next workout, or else today's weekday in the first week. */
export function getDefaultPlanDay(workoutPlan, today) {
  const nextWorkout = findNextWorkout(workoutPlan);
  return {
    weekIndex: nextWorkout?.weekIndex ?? 0,
    dayIndex: nextWorkout?.dayIndex ?? getWeekdayIndex(today),
  };
}
