import {
  restartPlan,
  restorePlanProgress,
  saveExerciseForm,
  saveStepDay,
  setExerciseDone,
  setWeightUnit,
} from './actions';
import { listExercises } from './plan';
import { convertWeightToPlanUnit } from './weights';
import { buildExercise, buildStepDay, buildWorkoutPlan } from '../../test/builders/gym';
import { applyAction, buildRecords } from '../../test/records';

const FIRST_LOCATION = { weekIndex: 0, dayIndex: 0, exerciseIndex: 0 };

const buildPlanRecords = (exercises, weightUnit = 'kg') =>
  buildRecords({ workoutPlan: buildWorkoutPlan([{ exercises }]), settings: { weightUnit } });

const listShownWeights = ({ workoutPlan, settings }) =>
  listExercises(workoutPlan.weeks).map((exercise) =>
    convertWeightToPlanUnit(exercise, settings.weightUnit),
  );

test('saveStepDay keeps one entry a day, in date order', () => {
  const records = { stepDays: [buildStepDay({ date: '2027-01-10' }), buildStepDay()] };

  expect(saveStepDay(records, { date: '2027-01-10', steps: 5 }).stepDays).toEqual([
    { date: '2027-01-10', steps: 5 },
    { date: '2027-01-11', steps: 8000 },
  ]);
});

describe('setWeightUnit', () => {
  test('converts a weight that was imported without a unit', () => {
    const records = buildPlanRecords([buildExercise({ weight: 135, weightUnit: null })], 'lb');

    expect(listShownWeights(applyAction(records, setWeightUnit, 'kg'))).toEqual([61.2]);
  });

  test('shows the entered weight again after a round trip', () => {
    const records = buildPlanRecords([buildExercise({ weight: 61.25 })]);

    const recordsInPounds = applyAction(records, setWeightUnit, 'lb');

    expect(listShownWeights(applyAction(recordsInPounds, setWeightUnit, 'kg'))).toEqual([61.25]);
  });
});

describe('saveExerciseForm', () => {
  const FORM_VALUES = { exercise: 'Back squat', sets: 4, reps: 6, weekIndex: 0, dayIndex: 0 };

  test('keeps the entered weight when its conversion was not edited', () => {
    const records = buildPlanRecords([buildExercise({ weight: 80 })], 'lb');
    const values = { ...FORM_VALUES, reps: 8, weight: 176.4, weightUnit: 'lb' };

    const { workoutPlan } = saveExerciseForm(records, values, FIRST_LOCATION);

    expect(listExercises(workoutPlan.weeks)).toEqual([buildExercise({ reps: 8, weight: 80 })]);
  });

  test('converts the other weights when the form changes the unit', () => {
    const records = buildPlanRecords([buildExercise({ weight: 20, weightUnit: null })]);
    const values = { ...FORM_VALUES, weight: 135, weightUnit: 'lb' };

    expect(listShownWeights(applyAction(records, saveExerciseForm, values, null))).toEqual([
      44.1, 135,
    ]);
  });

  test('moves an exercise to another day', () => {
    const records = buildPlanRecords([buildExercise()]);
    const values = { ...FORM_VALUES, weight: 80, weightUnit: 'kg', weekIndex: 2, dayIndex: 5 };

    expect(saveExerciseForm(records, values, FIRST_LOCATION).workoutPlan).toEqual(
      buildWorkoutPlan([{ weekIndex: 2, dayIndex: 5, exercises: [buildExercise()] }]),
    );
  });
});

test('restorePlanProgress keeps an exercise that was done since the restart', () => {
  const records = buildPlanRecords([buildExercise(), buildExercise({ done: true })]);
  const restartedRecords = applyAction(records, restartPlan);
  const laterRecords = applyAction(restartedRecords, setExerciseDone, FIRST_LOCATION, true);

  const { workoutPlan } = restorePlanProgress(laterRecords, records.workoutPlan);

  expect(listExercises(workoutPlan.weeks).map(({ done }) => done)).toEqual([true, true]);
});
