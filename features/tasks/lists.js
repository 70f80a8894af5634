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
