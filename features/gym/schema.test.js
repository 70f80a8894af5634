import { workoutPlanSchema } from './schema';
import { buildExercise, buildWorkoutPlan } from '../../test/builders/gym';

const isPlanValid = (plan) => workoutPlanSchema.isValidSync(plan, { strict: true });

test('accepts an exercise without an ID, a weight or a unit', () => {
  const exercises = [{ exercise: 'Dips', sets: 3, reps: 10, done: false }];

  expect(isPlanValid(buildWorkoutPlan([{ exercises }]))).toBe(true);
});

test.each([{ sets: 0 }, { reps: 1.5 }, { weight: -1 }, { weight: 10_001 }, { weightUnit: 'st' }])(
  'rejects an exercise with %j',
  (overrides) => {
    expect(isPlanValid(buildWorkoutPlan([{ exercises: [buildExercise(overrides)] }]))).toBe(false);
  },
);

test('rejects a plan of three weeks', () => {
  expect(isPlanValid({ weeks: buildWorkoutPlan().weeks.slice(1) })).toBe(false);
});

test('rejects a week of six days', () => {
  const { weeks } = buildWorkoutPlan();

  expect(isPlanValid({ weeks: weeks.with(0, { days: weeks[0].days.slice(1) }) })).toBe(false);
});
