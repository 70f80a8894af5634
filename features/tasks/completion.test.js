import { getLastResetDay, isTaskDone } from './completion';
import { buildTask, buildTaskList } from '../../test/builders/tasks';

// 2027-01-11 is a Monday.
test.each([
  ['daily', '2027-01-11T00:00', '2027-01-11', true],
  ['daily', '2027-01-11T23:59', '2027-01-12', false],
  ['daily', '2027-01-12T00:30', '2027-01-11', true],
  ['weekly', '2027-01-11T00:00', '2027-01-17', true],
  ['weekly', '2027-01-17T23:59', '2027-01-18', false],
  ['weekly', '2027-01-13T09:00', '2027-01-20', false],
  ['weekly', '2027-01-18T00:30', '2027-01-17', true],
  ['weekly', '2026-12-28T09:00', '2027-01-03', true],
  ['general', '2020-01-01T09:00', '2027-01-11', true],
  ['custom', '2020-01-01T09:00', '2027-01-11', true],
])('a %s task checked at %s is done on %s: %s', (kind, doneAt, today, expected) => {
  const lastResetDay = getLastResetDay(buildTaskList({ kind }), today);

  expect(isTaskDone(buildTask({ doneAt }), lastResetDay)).toBe(expected);
});

test('a task with doneAt is not done when done is false', () => {
  expect(isTaskDone(buildTask({ done: false, doneAt: '2027-01-11T09:00' }), null)).toBe(false);
});
