import { createRange } from '../../utils/collections';

export function buildStepDay(overrides = {}) {
  return { date: '2027-01-11', steps: 8000, ...overrides };
}

export function buildExercise(overrides = {}) {
  return {
    exercise: 'Back squat',
    sets: 4,
    reps: 6,
    weight: 80,
    weightUnit: 'kg',
    done: false,
    ...overrides,
  };
}

/** `workouts` is `[{ weekIndex, dayIndex, exercises }]`, and each index defaults to 0. */
export function buildWorkoutPlan(workouts = []) {
  const weeks = createRange(4).map(() => ({ days: createRange(7).map(() => []) }));
  for (const { weekIndex = 0, dayIndex = 0, exercises } of workouts) {
    weeks[weekIndex].days[dayIndex] = exercises;
  }
  return { weeks };
}
