import { useCallback } from 'react';

import { useServices } from '../../../context/AppContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useDispatch } from '../../../hooks/useRecords';
import { setTaskDoneAt } from '../actions';
import { convertDateToDoneAt } from '../completion';

/** Returns `setTaskDone(taskId, isDone)`, which keeps its identity. */
export function useSetTaskDone() {
  const { clock } = useServices();
  const dispatch = useDispatch();
  const playHaptic = useHaptics();
  return useCallback(
    (taskId, isDone) => {
      dispatch(setTaskDoneAt, taskId, isDone ? convertDateToDoneAt(clock.getNow()) : null);
      if (isDone) playHaptic('success');
    },
    [clock, dispatch, playHaptic],
  );
}
