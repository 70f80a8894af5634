import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import { ListRow } from '../../../components/ListRow';
import { SwipeRow } from '../../../components/SwipeRow';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { setExerciseDone } from '../actions';
import { useRemoveExercise } from '../hooks/useRemoveExercise';
import { convertWeightToPlanUnit } from '../weights';

function describeLoad(exercise, unit, formatNumber) {
  const { sets, reps } = exercise;
  const weight = convertWeightToPlanUnit(exercise, unit);
  if (!weight) return t('gym.exercise.load', { sets, reps });
  return t('gym.exercise.weightedLoad', { sets, reps, weight: formatNumber(weight), unit });
}

export const ExerciseRow = memo(function ExerciseRow({ exercise, ...location }) {
  const load = describeLoad(exercise, useSetting('weightUnit'), useFormatter().formatNumber);
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const playHaptic = useHaptics();
  const removeExercise = useRemoveExercise();

  function toggleDone() {
    dispatch(setExerciseDone, location, !exercise.done);
    if (!exercise.done) playHaptic('success');
  }

  return (
    <SwipeRow
      recordId={`exercise-${location.exerciseIndex}`}
      onDelete={() => removeExercise(location, exercise)}
    >
      {(pressableProps) => (
        <View className="flex-row">
          <Pressable
            role="checkbox"
            aria-checked={exercise.done}
            aria-label={exercise.exercise}
            disabled={pressableProps.disabled}
            className="z-10 -mr-4 justify-center pl-4 pr-3 active:opacity-60"
            onPress={toggleDone}
          >
            <Checkbox isChecked={exercise.done} />
          </Pressable>
          <ListRow
            className="flex-1"
            aria-label={t('gym.exercise.edit', { name: exercise.exercise, load })}
            title={exercise.exercise}
            titleTone={exercise.done ? 'secondary' : 'text'}
            trailing={
              <Text variant="caption" tone="secondary" isTabular>
                {load}
              </Text>
            }
            onPress={() => openScreen('ExerciseForm', location)}
            {...pressableProps}
          />
        </View>
      )}
    </SwipeRow>
  );
});
