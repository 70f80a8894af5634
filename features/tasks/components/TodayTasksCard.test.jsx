import { screen } from '@testing-library/react-native';

import { buildTask } from '../../../test/builders/tasks';
import { buildRecords } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressElement } from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

const listShownIds = () =>
  screen.getAllByTestId(/^today-task-/).map((row) => row.props.testID.replace('today-task-', ''));

// Tasks 0 and 1 are done.
const EIGHT_TASKS = createRange(8).map((order) =>
  buildTask({ id: String(order), order, doneAt: order < 2 ? '2027-01-11T08:00' : null }),
);

test('adds a first task to the Daily list, whatever its ID', async () => {
  const taskLists = buildRecords().taskLists.map((list) => ({ ...list, id: `list-${list.order}` }));
  await renderApp({ records: { taskLists } });

  await pressButton('Add a task');
  await fillField('Task', 'Pack lunch');
  await pressButton('Save task');

  expect(screen.getByRole('checkbox', { name: 'Pack lunch' })).not.toBeChecked();
});

test('checks a task in place', async () => {
  await renderApp({
    records: { tasks: [buildTask(), buildTask({ id: 'bed', listId: 'weekly' })] },
  });

  await pressElement(screen.getByTestId('today-task-plants'));

  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});

test('gives its five rows to unfinished tasks', async () => {
  await renderApp({ records: { tasks: EIGHT_TASKS } });

  expect(listShownIds()).toEqual(['2', '3', '4', '5', '6']);
});

test('keeps the row of a task that was just checked', async () => {
  await renderApp({ records: { tasks: EIGHT_TASKS } });

  await pressElement(screen.getByTestId('today-task-3'));

  expect(listShownIds()).toEqual(['2', '3', '4', '5', '6']);
});

test('opens the Daily list from See all', async () => {
  await renderApp({ records: { tasks: [buildTask()] } });

  await pressButton('See all tasks');

  expect(screen.getByRole('tab', { name: 'Daily' })).toBeSelected();
});
