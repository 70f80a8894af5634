import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useAppStore } from '../../../context/AppContext';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { useShowToast } from '../../../context/ToastContext';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createRange } from '../../../utils/collections';
import { formatWeekday } from '../../../utils/dayFormat';
import { formatNumberInput } from '../../../utils/numberParser';
import { saveExerciseForm } from '../actions';
import { DAYS_PER_WEEK, WEIGHT_UNITS } from '../constants';
import { useRemoveExercise } from '../hooks/useRemoveExercise';
import { formatPlanDay, WEEK_OPTIONS } from '../labels';
import { getDefaultPlanDay, getExercise, parsePlanDay } from '../plan';
import { exerciseFormSchema } from '../schema';
import { convertWeightToPlanUnit } from '../weights';

const DEFAULT_SET_COUNT = 3;
const DEFAULT_REP_COUNT = 10;

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

const DAY_OPTIONS = createRange(DAYS_PER_WEEK).map((dayIndex) => ({
  value: dayIndex,
  label: formatWeekday(dayIndex, 'weekdayShort'),
}));

function getInitialValues(exercise, planDay, weightUnit) {
  return {
    exercise: exercise?.exercise ?? '',
    sets: exercise?.sets ?? DEFAULT_SET_COUNT,
    reps: exercise?.reps ?? DEFAULT_REP_COUNT,
    weight: exercise ? convertWeightToPlanUnit(exercise, weightUnit) : null,
    weightUnit,
    ...planDay,
  };
}

/** Puts two fields side by side, or stacks them at large font scales. */
function FieldPair({ children: [firstField, secondField] }) {
  const { isLargeText } = useTheme();
  const columnClasses = isLargeText ? '' : 'flex-1';
  return (
    <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
      <View className={columnClasses}>{firstField}</View>
      <View className={columnClasses}>{secondField}</View>
    </View>
  );
}

/** Converts the saved weight to the selected `weightUnit`, unless the user has typed another. */
function useWeightConversion(form, exercise, planUnit, weightUnit) {
  const { locale } = useFormatter();
  useEffect(() => {
    if (!exercise || form.getFieldState('weight').isDirty) return;
    const savedWeight = { weight: exercise.weight, weightUnit: exercise.weightUnit ?? planUnit };
    const weight = convertWeightToPlanUnit(savedWeight, weightUnit);
    form.resetField('weight', { defaultValue: formatNumberInput(weight, 'precise', locale) });
  }, [exercise, form, locale, planUnit, weightUnit]);
}

/** Params: optional `weekIndex` and `dayIndex`, with `exerciseIndex` to edit an exercise. */
export function ExerciseFormScreen({ route: { params } }) {
  const { records, dispatch } = useAppStore();
  // The records as they were when the form opened, so that it does not change while it closes.
  const [{ workoutPlan, settings }] = useState(records.getState);
  const today = useToday();
  const showToast = useShowToast();
  const removeExercise = useRemoveExercise();

  const planDay = parsePlanDay(params) ?? getDefaultPlanDay(workoutPlan, today);
  const location = { ...planDay, exerciseIndex: params?.exerciseIndex };
  const exercise = getExercise(workoutPlan, location);
  const form = useRecordForm({
    schema: exerciseFormSchema,
    numberFields: { sets: 'integer', reps: 'integer', weight: 'precise' },
    initialValues: getInitialValues(exercise, planDay, settings.weightUnit),
  });
  const weightUnit = useWatch({ control: form.control, name: 'weightUnit' });
  useWeightConversion(form, exercise, settings.weightUnit, weightUnit);

  function handleSave(values) {
    dispatch(saveExerciseForm, values, exercise ? location : null);
    showToast(t('gym.exercise.saved', { day: formatPlanDay(values) }));
  }

  return (
    <FormScreen
      form={form}
      title={t(exercise ? 'gym.exercise.editTitle' : 'gym.exercise.newTitle')}
      saveLabel={t('gym.exercise.save')}
      onSave={handleSave}
      deleteLabel={t('gym.exercise.delete')}
      onDelete={exercise && (() => removeExercise(location, exercise))}
    >
      <TextField
        name="exercise"
        label={t('gym.exercise.name')}
        placeholder={t('gym.exercise.namePlaceholder')}
        errorMessages={{ required: t('gym.exercise.nameRequired') }}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('sets')}
      />
      <FieldPair>
        <NumberField
          name="sets"
          label={t('gym.exercise.sets')}
          keypad="integer"
          selectTextOnFocus
        />
        <NumberField
          name="reps"
          label={t('gym.exercise.reps')}
          keypad="integer"
          selectTextOnFocus
        />
      </FieldPair>
      <FieldPair>
        <NumberField
          name="weight"
          label={t('gym.exercise.weight')}
          placeholder={t('gym.exercise.weightPlaceholder')}
          unit={weightUnit}
          selectTextOnFocus
        />
        <ChoiceField
          name="weightUnit"
          label={t('gym.exercise.unit')}
          hint={weightUnit !== settings.weightUnit && t('gym.exercise.unitHint', { weightUnit })}
          options={UNIT_OPTIONS}
          isSegmented
        />
      </FieldPair>
      <ChoiceField
        name="weekIndex"
        label={t('gym.plan.weekLabel')}
        options={WEEK_OPTIONS}
        isSegmented
      />
      <ChoiceField
        name="dayIndex"
        label={t('gym.plan.dayLabel')}
        options={DAY_OPTIONS}
        isSegmented
      />
    </FormScreen>
  );
}
