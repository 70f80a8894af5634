import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import { buildTask, buildTaskList } from '../../../test/builders/tasks';
import { buildRecords } from '../../../test/records';
import { advanceTime, renderApp, setAppState } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressElement,
  pressRadio,
  pressTab,
  swipeRowLeft,
} from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

const THREE_TASKS = ['A', 'B', 'C'].map((text, order) => buildTask({ id: text, text, order }));
const LISTS_WITH_CUSTOM = [...buildRecords().taskLists, buildTaskList()];

const renderTasks = (tasks, { records, ...options } = {}) =>
  renderApp({ path: '/life/tasks', records: { tasks, ...records }, ...options });
const renderCustomList = (tasks) =>
  renderTasks(tasks, {
    path: '/life/tasks?listId=move',
    records: { taskLists: LISTS_WITH_CUSTOM },
  });

const getCheckbox = (taskId = 'plants') => screen.getByTestId(`task-${taskId}`);
const listTaskTexts = () =>
  screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);

async function submitTask(text) {
  await fillField('New task', text);
  await act(async () => fireEvent(screen.getByLabelText('New task'), 'submitEditing'));
  await advanceTime();
}

describe('composer', () => {
  test('adds tasks one after another, at the end', async () => {
    await renderTasks([]);

    await submitTask(' Pack lunch ');
    await submitTask('Stretch');

    expect(listTaskTexts()).toEqual(['Pack lunch', 'Stretch']);
  });

  test('ignores blank text', async () => {
    const { readStoredRecords } = await renderTasks([]);

    await submitTask('   ');

    expect((await readStoredRecords()).tasks).toEqual([]);
  });

  test('keeps text over 5,000 characters and shows the limit', async () => {
    await renderTasks([]);

    await submitTask('x'.repeat(5001));

    expect(screen.getByText('Use at most 5,000 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('x'.repeat(5001));
  });

  test('keeps its text across lists and sections', async () => {
    await renderTasks([]);
    await fillField('New task', 'Buy stamps');

    await pressTab('Weekly');
    await pressTab('Timetable');
    await pressTab('Tasks');

    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Buy stamps');
  });

  test('confirms a task added to a list of 500', async () => {
    await renderTasks(createRange(500).map((order) => buildTask({ id: `t${order}`, order })));

    await submitTask('Buy stamps');

    expect(screen.getByText('0 of 501 done')).toBeOnTheScreen();
    expect(screen.getByText('Added to the end of the list')).toBeOnTheScreen();
  });
});

describe('checking', () => {
  test('re-renders the row and the counter, but not the list or another row', async () => {
    await renderTasks(THREE_TASKS);
    // A component's props object is replaced whenever its parent renders it again.
    const getRenderedProps = () => ({
      list: screen.UNSAFE_getByType(FlatList).props,
      rows: screen.UNSAFE_getAllByType(Checkbox).map((checkbox) => checkbox.props),
    });
    const before = getRenderedProps();

    await pressElement(getCheckbox('B'));

    const after = getRenderedProps();
    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
    expect(after.list).toBe(before.list);
    expect(after.rows.map((props, index) => props !== before.rows[index])).toEqual([
      false,
      true,
      false,
    ]);
  });

  test.each([
    [true, [['success']]],
    [false, []],
  ])('plays the haptic according to hapticsOn %s', async (hapticsOn, expectedCalls) => {
    const { services } = await renderTasks([buildTask()], { records: { settings: { hapticsOn } } });

    await pressElement(getCheckbox());

    expect(services.haptics.playFeedback.mock.calls).toEqual(expectedCalls);
  });

  test('unchecks a checked task', async () => {
    const { readStoredRecords } = await renderTasks([buildTask({ doneAt: '2027-01-11T08:00' })]);

    await pressElement(getCheckbox());

    expect((await readStoredRecords()).tasks[0]).toMatchObject({ done: false, doneAt: null });
  });
});

describe('resets', () => {
  test('wait for the real midnight when the clocks go back in Santiago', async () => {
    setTimeZone('America/Santiago');
    await renderTasks([buildTask()], { now: '2027-04-04T02:30:00Z' });
    await pressElement(getCheckbox());

    await advanceTime(3_600_000);
    expect(getCheckbox()).toBeChecked();
    await advanceTime(3_600_000);
    expect(getCheckbox()).not.toBeChecked();
  });

  test('apply to daily and weekly tasks on a Monday resume', async () => {
    const doneAt = '2027-06-13T10:00';
    const tasks = [buildTask({ doneAt }), buildTask({ id: 'bed', listId: 'weekly', doneAt })];
    await renderTasks(tasks, { now: '2027-06-13T20:00:00' });

    await setAppState('background');
    await setAppState('active', { now: '2027-06-14T08:00:00' });

    expect(getCheckbox()).not.toBeChecked();
    await pressTab('Weekly');
    expect(getCheckbox('bed')).not.toBeChecked();
  });

  test('apply the day after a task arrives done without doneAt', async () => {
    const { restartApp } = await renderTasks([buildTask({ done: true })]);
    expect(getCheckbox()).toBeChecked();

    await restartApp({ now: '2027-01-12T08:00:00' });

    expect(getCheckbox()).not.toBeChecked();
  });
});

describe('a task', () => {
  test('is edited in its form', async () => {
    await renderTasks([buildTask()]);

    await pressButton('Edit Water the plants');
    await fillField('Task', 'Water the tomatoes');
    await pressButton('Save task');

    expect(listTaskTexts()).toEqual(['Water the tomatoes']);
  });

  test('moves to another list from its form', async () => {
    const { readStoredRecords } = await renderTasks([buildTask()]);

    await pressButton('Edit Water the plants');
    await pressRadio('General');
    await pressButton('Save task');

    expect((await readStoredRecords()).tasks[0].listId).toBe('general');
  });

  test('moves to another list from its menu', async () => {
    await renderTasks([buildTask()]);

    await pressButton('Options for Water the plants');
    await pressButton('Move to another list');
    await pressButton('Weekly');
    await pressTab('Weekly');

    expect(listTaskTexts()).toEqual(['Water the plants']);
  });

  test('keeps a new position after a restart', async () => {
    const { restartApp } = await renderTasks(THREE_TASKS);

    await pressButton('Options for C');
    await pressButton('Move to the top');
    await restartApp();

    expect(listTaskTexts()).toEqual(['C', 'A', 'B']);
  });

  test.each([
    ['up', ['B', 'A', 'C']],
    ['down', ['A', 'C', 'B']],
    ['delete', ['A', 'C']],
  ])('answers the screen reader action %s', async (actionName, expectedTexts) => {
    await renderTasks(THREE_TASKS);

    fireEvent(getCheckbox('B'), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();

    expect(listTaskTexts()).toEqual(expectedTexts);
  });

  test('returns to its position on Undo after a swipe', async () => {
    await renderTasks(THREE_TASKS);
    await swipeRowLeft('B');
    await pressButton('Delete');
    expect(listTaskTexts()).toEqual(['A', 'C']);

    await pressButton('Undo');

    expect(listTaskTexts()).toEqual(['A', 'B', 'C']);
  });
});

describe('a list', () => {
  test('is selected when it is created', async () => {
    await renderTasks([]);

    await pressButton('New list');
    await fillField('Name', 'Holiday');
    await pressButton('Save list');

    expect(screen.getByRole('tab', { name: 'Holiday' })).toBeSelected();
  });

  test('is renamed', async () => {
    await renderCustomList([]);

    await pressButton('List options');
    await pressButton('Rename list');
    await fillField('Name', 'New flat');
    await pressButton('Save list');

    expect(screen.getByRole('tab', { name: 'New flat' })).toBeSelected();
  });

  test('is deleted with its tasks after a confirmation that counts them', async () => {
    const tasks = THREE_TASKS.map((task) => ({ ...task, listId: 'move' }));
    const { readStoredRecords } = await renderCustomList(tasks);

    await pressButton('List options');
    await pressButton('Delete list');
    await pressButton('Delete list and 3 tasks');

    expect(screen.getByRole('tab', { name: 'Daily' })).toBeSelected();
    expect((await readStoredRecords()).tasks).toEqual([]);
  });

  test('returns with its tasks on Undo', async () => {
    await renderCustomList([buildTask({ listId: 'move' })]);
    await pressButton('List options');
    await pressButton('Delete list');
    await pressButton('Delete list and 1 task');

    await pressButton('Undo');

    expect(listTaskTexts()).toEqual(['Water the plants']);
  });

  test('offers no deletion when it is built in', async () => {
    await renderTasks([buildTask()]);

    await pressButton('List options');

    expect(screen.queryByRole('button', { name: 'Delete list' })).not.toBeOnTheScreen();
  });

  test('clears only the tasks that show as completed', async () => {
    await renderTasks([
      buildTask({ id: 'today', text: 'Today', doneAt: '2027-01-11T08:00' }),
      buildTask({ id: 'yesterday', text: 'Yesterday', doneAt: '2027-01-10T08:00' }),
    ]);

    await pressButton('List options');
    await pressButton(/^Clear completed/);

    expect(listTaskTexts()).toEqual(['Yesterday']);
  });
});
