import { array, boolean, number, object, string } from 'yup';

import { DAYS_PER_WEEK, PLAN_WEEK_COUNT, WEIGHT_UNITS } from './constants';
import { DEFAULT_SETTINGS } from '../../store/settings';
import {
  amountSchema,
  createIntegerSchema,
  createTest,
  daySchema,
  nameSchema,
} from '../../utils/fieldSchemas';

const MAX_DAILY_STEPS = 100_000;
const MAX_SET_COUNT = 100;
const MAX_REP_COUNT = 1000;
const MAX_WEIGHT = 10_000;

const weightUnitSchema = string().oneOf(WEIGHT_UNITS);

const weightSchema = number()
  .test(createTest('range', (weight) => weight <= MAX_WEIGHT, { min: 0, max: MAX_WEIGHT }))
  .concat(amountSchema);

export const stepDaySchema = object({
  date: daySchema.defined(),
  steps: createIntegerSchema(0, MAX_DAILY_STEPS).defined(),
});

const exerciseSchema = object({
  exercise: nameSchema.defined(),
  sets: createIntegerSchema(1, MAX_SET_COUNT).defined(),
  reps: createIntegerSchema(1, MAX_REP_COUNT).defined(),
  weight: weightSchema.nullable().default(null),
  // The unit that `weight` was entered in. Null stands for `settings.weightUnit`.
  weightUnit: weightUnitSchema.nullable().default(null),
  done: boolean().defined(),
});

const planWeekSchema = object({
  days: array(array(exerciseSchema.defined()).defined()).length(DAYS_PER_WEEK).defined(),
});

export const workoutPlanSchema = object({
  weeks: array(planWeekSchema.defined()).length(PLAN_WEEK_COUNT).defined(),
});

export const gymSettingsSchema = object({
  stepGoal: createIntegerSchema(1, DAYS_PER_WEEK * MAX_DAILY_STEPS).default(
    DEFAULT_SETTINGS.stepGoal,
  ),
  weightUnit: weightUnitSchema.default(DEFAULT_SETTINGS.weightUnit),
});

export const stepDayFormSchema = stepDaySchema.pick(['steps']);
export const stepGoalFormSchema = gymSettingsSchema.pick(['stepGoal']);
export const exerciseFormSchema = exerciseSchema.omit(['done']);
