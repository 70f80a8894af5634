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
