import { findNextWorkout, parsePlanDay } from './plan';
import { buildExercise, buildWorkoutPlan } from '../../test/builders/gym';

const DONE_EXERCISE = buildExercise({ done: true });

describe('findNextWorkout', () => {
  test('returns the first day with an undone exercise', () => {
    const exercises = [DONE_EXERCISE, buildExercise()];
    const plan = buildWorkoutPlan([
      { exercises: [DONE_EXERCISE] },
      { weekIndex: 1, dayIndex: 4, exercises },
      { weekIndex: 2, exercises },
    ]);

    expect(findNextWorkout(plan)).toEqual({ weekIndex: 1, dayIndex: 4, exercises });
  });

  test('returns null when every exercise is done', () => {
    expect(findNextWorkout(buildWorkoutPlan([{ exercises: [DONE_EXERCISE] }]))).toBeNull();
  });
});

test.each([
  [
    { weekIndex: 3, dayIndex: 6 },
    { weekIndex: 3, dayIndex: 6 },
  ],
  [
    { weekIndex: '1', dayIndex: '2' },
    { weekIndex: 1, dayIndex: 2 },
  ],
  [
    { weekIndex: '1', dayIndex: '7' },
    { weekIndex: 1, dayIndex: 0 },
  ],
  [{ weekIndex: '4' }, null],
  [{ weekIndex: 'length' }, null],
  [undefined, null],
])('parsePlanDay of %j is %j', (params, expectedDay) => {
  expect(parsePlanDay(params)).toEqual(expectedDay);
});
