import {
  addTask,
  deleteTaskList,
  fillMissingDoneAt,
  reorderTask,
  restoreTasks,
  saveTaskList,
  updateTask,
} from './actions';
import { listTasks } from './lists';
import { taskListSchema, taskSchema } from './schema';
import { buildTask } from '../../test/builders/tasks';
import { buildRecords } from '../../test/records';

const TODAY = '2027-01-11';

const listTaskIds = ({ tasks }, listId = 'daily') => listTasks(tasks, listId).map(({ id }) => id);
const buildRecordsWithOrders = (orders) =>
  buildRecords({ tasks: orders.map((order, index) => buildTask({ id: 'abc'[index], order })) });

test('addTask appends after the highest order', () => {
  const records = buildRecordsWithOrders([7, 2]);

  const changes = addTask(records, { id: 'new', listId: 'daily', text: 'Pack lunch' });

  expect(listTaskIds(changes)).toEqual(['b', 'a', 'new']);
});

test('addTask stores a complete record', () => {
  const { tasks } = addTask(buildRecords(), { id: 'new', listId: 'daily', text: 'Pack lunch' });

  expect(Object.keys(tasks[0]).sort()).toEqual(Object.keys(taskSchema.fields).sort());
  expect(taskSchema.isValidSync(tasks[0], { strict: true })).toBe(true);
});

describe('reorderTask', () => {
  test.each([
    ['a', 2, [0, 1, 2], ['b', 'c', 'a']],
    ['c', 0, [0, 1, 2], ['c', 'a', 'b']],
    ['a', 1, [-5, 10, 40], ['b', 'a', 'c']],
    ['c', 1, [0, 0, 0], ['a', 'c', 'b']],
  ])('moves %s to index %i given the orders %j', (taskId, targetIndex, orders, expectedIds) => {
    const changes = reorderTask(buildRecordsWithOrders(orders), taskId, targetIndex);

    expect(listTaskIds(changes)).toEqual(expectedIds);
  });

  test('leaves other lists unchanged', () => {
    const weeklyTask = buildTask({ id: 'weekly', listId: 'weekly', order: 9 });

    const { tasks } = reorderTask({ tasks: [weeklyTask, buildTask()] }, 'plants', 0);

    expect(tasks[0]).toBe(weeklyTask);
  });
});

describe('updateTask', () => {
  test('puts a moved task at the end of its new list', () => {
    const tasks = [buildTask(), buildTask({ id: 'dentist', listId: 'general', order: 4 })];

    const changes = updateTask(buildRecords({ tasks }), 'plants', { listId: 'general' }, TODAY);

    expect(listTaskIds(changes, 'general')).toEqual(['dentist', 'plants']);
  });

  test.each([
    ['2027-01-11T08:00', true],
    ['2027-01-10T08:00', false],
  ])('moves a daily task checked at %s to General with done %s', (doneAt, expected) => {
    const records = buildRecords({ tasks: [buildTask({ doneAt })] });

    const { tasks } = updateTask(records, 'plants', { listId: 'general' }, TODAY);

    expect(tasks[0].done).toBe(expected);
  });
});

test('restoreTasks uses the first list when the original is deleted', () => {
  const { tasks } = restoreTasks(buildRecords(), [buildTask({ listId: 'deleted' })]);

  expect(tasks[0].listId).toBe('daily');
});

test.each([
  ['daily', '2027-01-11T09:41'],
  ['weekly', '2027-01-11T09:41'],
  ['general', null],
])('fillMissingDoneAt gives a done task in %s the value %s', (listId, expected) => {
  const records = buildRecords({ tasks: [buildTask({ listId, done: true })] });

  const { tasks } = { ...records, ...fillMissingDoneAt(records, '2027-01-11T09:41') };

  expect(tasks[0].doneAt).toBe(expected);
});

test('saveTaskList appends a valid custom list', () => {
  const list = saveTaskList(buildRecords(), { id: 'trip', name: 'Trip' }).taskLists.at(-1);

  expect(list).toEqual({ id: 'trip', name: 'Trip', kind: 'custom', order: 3 });
  expect(taskListSchema.isValidSync(list, { strict: true })).toBe(true);
});

test('deleteTaskList keeps a built-in list', () => {
  expect(deleteTaskList(buildRecords(), 'weekly')).toEqual({});
});
