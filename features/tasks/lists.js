import { sortBy } from '../../utils/collections';

export function sortByOrder(records) {
  return sortBy(records, (record) => record.order);
}

/** Built-in lists are identified by `kind`, because an imported file can use any IDs. */
export function findDailyList(taskLists) {
  return sortByOrder(taskLists).find((list) => list.kind === 'daily');
}

/** Returns the tasks of one list in display order. */
export function listTasks(tasks, listId) {
  return sortByOrder(tasks.filter((task) => task.listId === listId));
}

/** Returns `[{ name, targetIndex }]` for the task at `index`, without two moves to the same index. */
export function listPossibleMoves(index, taskCount) {
  const lastIndex = taskCount - 1;
  return [
    index > 1 && { name: 'top', targetIndex: 0 },
    index > 0 && { name: 'up', targetIndex: index - 1 },
    index < lastIndex && { name: 'down', targetIndex: index + 1 },
    index < lastIndex - 1 && { name: 'bottom', targetIndex: lastIndex },
  ].filter(Boolean);
}

/** Returns at most `maxCount` of `tasks` in their order. Preferred tasks are the last to go. */
export function limitTasks(tasks, maxCount, isPreferred) {
  const rankedTasks = [...tasks.filter(isPreferred), ...tasks.filter((task) => !isPreferred(task))];
  const keptTasks = new Set(rankedTasks.slice(0, maxCount));
  return tasks.filter((task) => keptTasks.has(task));
}
