import { getLastResetDay, isResettingList, isTaskDone } from './completion';
import { listTasks, sortByOrder } from './lists';
import {
  findById,
  getNextOrder,
  removeById,
  updateById,
  upsertById,
} from '../../utils/collections';

const NOT_DONE = { done: false, doneAt: null };

export function addTask({ tasks }, { id, listId, text }) {
  const order = getNextOrder(listTasks(tasks, listId));
  return { tasks: [...tasks, { id, listId, text, order, ...NOT_DONE }] };
}

/** A task that changes list goes to its end, and stays unchecked if its previous list had reset it. */
export function updateTask({ tasks, taskLists }, taskId, changes, today) {
  const task = findById(tasks, taskId);
  if (changes.listId === task.listId) return { tasks: updateById(tasks, taskId, changes) };

  const isDone = isTaskDone(task, getLastResetDay(findById(taskLists, task.listId), today));
  const order = getNextOrder(listTasks(tasks, changes.listId));
  return { tasks: updateById(tasks, taskId, { ...changes, order, ...(!isDone && NOT_DONE) }) };
}

/** `doneAt` is a local `YYYY-MM-DDTHH:mm`, or null to uncheck the task. */
export function setTaskDoneAt({ tasks }, taskId, doneAt) {
  return { tasks: updateById(tasks, taskId, { done: doneAt !== null, doneAt }) };
}

/** Gives `doneAt` to the done tasks that lack it in a daily or weekly list, so that they reset. */
export function fillMissingDoneAt({ tasks, taskLists }, doneAt) {
  const isUndated = (task) =>
    task.done && task.doneAt === null && isResettingList(findById(taskLists, task.listId));
  if (!tasks.some(isUndated)) return {};
  return { tasks: tasks.map((task) => (isUndated(task) ? { ...task, doneAt } : task)) };
}

/** Moves a task to `targetIndex` within its list, and renumbers that list. */
export function reorderTask({ tasks }, taskId, targetIndex) {
  const task = findById(tasks, taskId);
  const otherTasks = removeById(listTasks(tasks, task.listId), taskId);
  const ordersById = new Map(
    otherTasks.toSpliced(targetIndex, 0, task).map(({ id }, order) => [id, order]),
  );
  return {
    tasks: tasks.map((existing) => {
      const order = ordersById.get(existing.id) ?? existing.order;
      return order === existing.order ? existing : { ...existing, order };
    }),
  };
}

export function deleteTasks({ tasks }, taskIds) {
  const deletedIds = new Set(taskIds);
  return { tasks: tasks.filter((task) => !deletedIds.has(task.id)) };
}

/** Undoes deleteTasks. A task joins the first list when its own is gone. */
export function restoreTasks({ tasks, taskLists }, deletedTasks) {
  const firstListId = sortByOrder(taskLists)[0].id;
  const restoredTasks = deletedTasks.map((task) =>
    findById(taskLists, task.listId) ? task : { ...task, listId: firstListId },
  );
  return { tasks: [...tasks, ...restoredTasks] };
}

/** Creates a custom list or renames a list. */
export function saveTaskList({ taskLists }, { id, name }) {
  const list = findById(taskLists, id) ?? { id, kind: 'custom', order: getNextOrder(taskLists) };
  return { taskLists: upsertById(taskLists, { ...list, name }) };
}

/** Deletes a custom list and its tasks. A built-in list stays. */
export function deleteTaskList({ tasks, taskLists }, listId) {
  if (findById(taskLists, listId).kind !== 'custom') return {};
  return {
    taskLists: removeById(taskLists, listId),
    tasks: tasks.filter((task) => task.listId !== listId),
  };
}

/** Undoes deleteTaskList. */
export function restoreTaskList({ tasks, taskLists }, list, deletedTasks) {
  return { taskLists: upsertById(taskLists, list), tasks: [...tasks, ...deletedTasks] };
}
