import { getDayExercises, getExercise } from './plan';
import { convertWeightToPlanUnit } from './weights';
import { updateSettings } from '../../store/settings';
import { upsertSnapshot } from '../../utils/history';

/** Adds the day's entry, or replaces it. */
export function saveStepDay({ stepDays }, { date, steps }) {
  return { stepDays: upsertSnapshot(stepDays, { date, steps }) };
}

export function deleteStepDay({ stepDays }, date) {
  return { stepDays: stepDays.filter((stepDay) => stepDay.date !== date) };
}

function updateDay({ workoutPlan }, planDay, updateExercises) {
  const exercises = updateExercises(getDayExercises(workoutPlan, planDay));
  const days = workoutPlan.weeks[planDay.weekIndex].days.with(planDay.dayIndex, exercises);
  return { workoutPlan: { weeks: workoutPlan.weeks.with(planDay.weekIndex, { days }) } };
}

function mapExercises({ workoutPlan }, mapExercise) {
  const weeks = workoutPlan.weeks.map(({ days }, weekIndex) => ({
    days: days.map((exercises, dayIndex) =>
      exercises.map((exercise, exerciseIndex) =>
        mapExercise(exercise, { weekIndex, dayIndex, exerciseIndex }),
      ),
    ),
  }));
  return { workoutPlan: { weeks } };
}

function appendExercise(records, planDay, exercise) {
  return updateDay(records, planDay, (exercises) => [...exercises, exercise]);
}

function replaceExercise(records, location, exercise) {
  return updateDay(records, location, (exercises) =>
    exercises.with(location.exerciseIndex, exercise),
  );
}

export function deleteExercise(records, location) {
  return updateDay(records, location, (exercises) =>
    exercises.toSpliced(location.exerciseIndex, 1),
  );
}

/** Undoes deleteExercise. */
export function restoreExercise(records, location, exercise) {
  return updateDay(records, location, (exercises) =>
    exercises.toSpliced(location.exerciseIndex, 0, exercise),
  );
}

export function setExerciseDone(records, location, done) {
  const exercise = getExercise(records.workoutPlan, location);
  return replaceExercise(records, location, { ...exercise, done });
}

/** Changes the unit that weights are shown in. Each stored weight keeps its own unit. */
export function setWeightUnit(records, weightUnit) {
  const previousUnit = records.settings.weightUnit;
  if (weightUnit === previousUnit) return {};
  return {
    ...mapExercises(records, (exercise) => ({
      ...exercise,
      weightUnit: exercise.weightUnit ?? previousUnit,
    })),
    ...updateSettings(records, { weightUnit }),
  };
}

function updateExercise(records, location, values, planDay) {
  const existingExercise = getExercise(records.workoutPlan, location);
  const { weight, weightUnit } = existingExercise;
  // The form shows a rounded conversion, which must not replace the entered weight unless edited.
  const isWeightUnchanged =
    values.weight === convertWeightToPlanUnit(existingExercise, values.weightUnit);
  const exercise = {
    ...existingExercise,
    ...values,
    ...(isWeightUnchanged && { weight, weightUnit }),
  };
  const isMoved =
    planDay.weekIndex !== location.weekIndex || planDay.dayIndex !== location.dayIndex;
  return isMoved
    ? appendExercise(deleteExercise(records, location), planDay, exercise)
    : replaceExercise(records, location, exercise);
}

/**
 * Updates the exercise at `location`, or adds one when `location` is null. The form's `weightUnit`
 * becomes the plan's unit.
 */
export function saveExerciseForm(records, { weekIndex, dayIndex, ...values }, location) {
  const planDay = { weekIndex, dayIndex };
  const unitChanges = setWeightUnit(records, values.weightUnit);
  const updatedRecords = { ...records, ...unitChanges };
  const planChanges = location
    ? updateExercise(updatedRecords, location, values, planDay)
    : appendExercise(updatedRecords, planDay, { ...values, done: false });
  return { ...unitChanges, ...planChanges };
}

function replaceWeeks({ workoutPlan }, weekIndexes, getWeek) {
  const weeks = workoutPlan.weeks.map((week, weekIndex) =>
    weekIndexes.includes(weekIndex) ? getWeek(weekIndex) : week,
  );
  return { workoutPlan: { weeks } };
}

/** Replaces each target week with the source week's exercises, all undone. */
export function copyWeek(records, sourceWeekIndex, targetWeekIndexes) {
  const sourceWeek = restartPlan(records).workoutPlan.weeks[sourceWeekIndex];
  return replaceWeeks(records, targetWeekIndexes, () => sourceWeek);
}

/** Undoes copyWeek. */
export function restoreWeeks(records, previousPlan, weekIndexes) {
  return replaceWeeks(records, weekIndexes, (weekIndex) => previousPlan.weeks[weekIndex]);
}

export function restartPlan(records) {
  return mapExercises(records, (exercise) => ({ ...exercise, done: false }));
}

/** Undoes restartPlan. An exercise that was done since the restart stays done. */
export function restorePlanProgress(records, previousPlan) {
  return mapExercises(records, (exercise, location) => ({
    ...exercise,
    done: exercise.done || Boolean(getExercise(previousPlan, location)?.done),
  }));
}
