import { useShowToast } from '../../../context/ToastContext';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { deleteExercise, restoreExercise } from '../actions';

/** Returns `removeExercise(location, exercise)`, which deletes it and offers Undo. */
export function useRemoveExercise() {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  return function removeExercise(location, exercise) {
    dispatch(deleteExercise, location);
    showToast(t('gym.exercise.deleted'), {
      onUndo: () => dispatch(restoreExercise, location, exercise),
    });
  };
}
