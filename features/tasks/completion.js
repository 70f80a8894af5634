import { t } from '../../i18n';
import { addDays, convertDateToDay, convertDateToTime, getWeekdayIndex } from '../../utils/days';

export function isResettingList(list) {
  return list.kind === 'daily' || list.kind === 'weekly';
}

/** Returns the day on which `list` last reset, or null when it never resets. */
export function getLastResetDay(list, today) {
  if (!isResettingList(list)) return null;
  return list.kind === 'daily' ? today : addDays(today, -getWeekdayIndex(today));
}

/** A reset writes nothing: a task that was checked before `lastResetDay` counts as not done. */
export function isTaskDone(task, lastResetDay) {
  if (!task.done) return false;
  return lastResetDay === null || task.doneAt === null || task.doneAt >= lastResetDay;
}

export function countDoneTasks(tasks, lastResetDay) {
  return tasks.filter((task) => isTaskDone(task, lastResetDay)).length;
}

/** Returns the local wall-clock time, `YYYY-MM-DDTHH:mm`. */
export function convertDateToDoneAt(date) {
  return `${convertDateToDay(date)}T${convertDateToTime(date)}`;
}

export function formatProgress(doneCount, taskCount) {
  return t('tasks.progress', { doneCount, taskCount });
}
