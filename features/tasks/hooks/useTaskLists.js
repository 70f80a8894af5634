import { useMemo } from 'react';

import { useRecords } from '../../../hooks/useRecords';
import { sortByOrder } from '../lists';

/** Returns the task lists in display order. */
export function useTaskLists() {
  const taskLists = useRecords((records) => records.taskLists);
  return useMemo(() => sortByOrder(taskLists), [taskLists]);
}
