import { LONG_TEXT } from './longText';
import { DAYS_PER_WEEK, PLAN_WEEK_COUNT } from '../../features/gym/constants';
import { createRange } from '../../utils/collections';
import { addDays } from '../../utils/days';

const WEEKLY_WEIGHT_INCREASE = 2.5;

// Keyed by day index. A row is name, sets, reps and the first week's weight in kg.
const SAMPLE_WORKOUTS = {
  0: [
    ['Back squat', 4, 6, 77.5],
    ['Bench press', 4, 8, 55],
    ['Pull-ups', 3, 8, null],
  ],
  2: [
    ['Deadlift', 3, 5, 100],
    ['Overhead press', 4, 8, 32.5],
    ['Hanging leg raise', 3, 12, null],
  ],
  4: [
    ['Front squat', 3, 8, 55],
    ['Barbell row', 4, 10, 50],
    ['Dips', 3, 10, null],
  ],
};

function createExercise([exercise, sets, reps, weight], done) {
  return { exercise, sets, reps, weight, weightUnit: 'kg', done };
}

function createPlan(createDayExercises) {
  const weeks = createRange(PLAN_WEEK_COUNT).map((weekIndex) => ({
    days: createRange(DAYS_PER_WEEK).map((dayIndex) => createDayExercises(weekIndex, dayIndex)),
  }));
  return { weeks };
}

/** The first week is done, and so is the first exercise of the second. */
function createSampleDay(weekIndex, dayIndex) {
  return (SAMPLE_WORKOUTS[dayIndex] ?? []).map(([name, sets, reps, firstWeight], index) => {
    const weight = firstWeight && firstWeight + weekIndex * WEEKLY_WEIGHT_INCREASE;
    const isDone = weekIndex === 0 || (weekIndex === 1 && dayIndex === 0 && index === 0);
    return createExercise([name, sets, reps, weight], isDone);
  });
}

function createStepDays(today, dayCount, getSteps) {
  return createRange(dayCount).map((index) => ({
    date: addDays(today, index + 1 - dayCount),
    steps: getSteps(index),
  }));
}

export const gymScenarios = {
  sample: ({ today, random }) => ({
    stepDays: createStepDays(today, 365, () => random.getInteger(4000, 13_500)),
    workoutPlan: createPlan(createSampleDay),
  }),

  large: ({ today, random }) => ({
    stepDays: createStepDays(today, 1826, () => random.getInteger(2000, 22_000)),
    workoutPlan: createPlan((weekIndex) =>
      Object.values(SAMPLE_WORKOUTS)
        .flat()
        .map((row) => createExercise(row, weekIndex === 0)),
    ),
  }),

  'long-text': ({ today }) => ({
    settings: { stepGoal: 700_000 },
    stepDays: createStepDays(today, 14, (index) => [99_900, 100_000, 88_888, 0][index % 4]),
    workoutPlan: createPlan(() => [
      createExercise([LONG_TEXT, 100, 1000, 9999.99], false),
      createExercise(['Single-leg Romanian deadlift', 10, 12, 102.25], true),
    ]),
  }),
};
