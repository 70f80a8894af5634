import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildDoneDates, buildHabit } from '../../../test/builders/habits';
import { renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pressButton, pressElement } from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

const WALK = buildHabit({ id: 'walk', name: 'Walk', color: 'teal' });

const renderHabits = (habits, { settings, ...options } = {}) =>
  renderApp({ path: '/life/habits', records: { habits, settings }, ...options });

const pressCheckbox = (name) => pressElement(screen.getByRole('checkbox', { name }));

describe('list', () => {
  test('counts streaks over five years of history for 30 habits', async () => {
    const doneDates = buildDoneDates('2022-01-01', '2026-12-31');
    const habits = createRange(30).map((index) =>
      buildHabit({ id: `h${index}`, name: `Habit ${index}`, doneDates }),
    );
    await renderHabits(habits, { now: '2026-12-31T12:00:00' });
    expect(screen.getByTestId('habit-h0-current-streak')).toHaveTextContent('1,826 days');
    expect(screen.getByTestId('habit-h0-best-streak')).toHaveTextContent(/1,826 days/);

    await pressCheckbox('Habit 0, today');

    expect(screen.getByTestId('habit-h0-current-streak')).toHaveTextContent('1,825 days');
    expect(screen.getByTestId('habit-h0-best-streak')).toHaveTextContent(/1,825 days/);
  });

  test('shows no empty state while the records load', async () => {
    const { services, restartApp } = await renderHabits([buildHabit()]);
    const readChunks = jest
      .spyOn(services.storage, 'multiGet')
      .mockReturnValue(new Promise(() => {}));

    await restartApp();

    expect(readChunks).toHaveBeenCalled();
    expect(screen.queryByText('Add your first habit')).toBeNull();
  });

  test('a toggle after resuming on the next day writes that day', async () => {
    const { readStoredRecords } = await renderHabits([buildHabit()], {
      now: '2027-06-13T22:00:00',
    });

    await setAppState('background');
    await setAppState('active', { now: '2027-06-14T07:00:00' });
    await pressCheckbox('Read, today');

    expect((await readStoredRecords()).habits[0].doneDates).toEqual(['2027-06-14']);
  });

  test('a toggle re-renders only its own row', async () => {
    await renderHabits([buildHabit(), WALK]);
    // An element receives a new props object each time its parent renders.
    const readProps = () => ({
      toggledRow: screen.getByTestId('habit-read').props,
      otherRow: screen.getByTestId('habit-walk').props,
      list: screen.UNSAFE_getByType(FlatList).props,
    });
    const previousProps = readProps();

    await pressCheckbox('Read, today');

    const currentProps = readProps();
    const changedNames = Object.keys(currentProps).filter(
      (name) => currentProps[name] !== previousProps[name],
    );
    expect(changedNames).toEqual(['toggledRow']);
  });

  test('a new habit gets a colour that no other has', async () => {
    const { readStoredRecords } = await renderHabits([buildHabit()]);

    await pressButton('Add a habit');
    await fillField('Name', 'Stretch');
    await pressButton('Save habit');

    expect((await readStoredRecords()).habits[1]).toEqual({
      id: expect.any(String),
      name: 'Stretch',
      createdAt: '2027-01-11',
      doneDates: [],
      color: 'blue',
    });
  });
});

test.each([
  ['completing a day', [], true, 1],
  ['completing a day with haptics off', [], false, 0],
  ['unchecking a day', ['2027-01-11'], true, 0],
])('haptic count after %s', async (_, doneDates, hapticsOn, expectedCount) => {
  const { services } = await renderHabits([buildHabit({ doneDates })], { settings: { hapticsOn } });

  await pressCheckbox('Read, today');

  expect(services.haptics.playFeedback).toHaveBeenCalledTimes(expectedCount);
});

describe('detail', () => {
  const READ = buildHabit({ doneDates: ['2026-12-11', '2027-01-10', '2027-01-11'] });

  async function openDetail() {
    const app = await renderHabits([READ, WALK]);
    await pressButton(/^Read/);
    return app;
  }

  test('shows the 31 days that end today', async () => {
    await openDetail();

    const days = screen.getAllByRole('checkbox');
    expect(days).toHaveLength(31);
    expect(days[0]).toHaveAccessibleName('Saturday 12 December');
    expect(days[30]).toHaveAccessibleName('Monday 11 January');
  });

  test('updates the figures when a day is toggled', async () => {
    await openDetail();

    await pressCheckbox('Saturday 9 January');

    expect(screen.getByLabelText('Day streak, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last 31 days, 10%')).toBeOnTheScreen();
  });

  test('renaming keeps the history', async () => {
    const { readStoredRecords } = await openDetail();

    await pressButton('Edit habit');
    await fillField('Name', 'Read a chapter');
    await pressButton('Save habit');

    expect((await readStoredRecords()).habits[0]).toEqual({ ...READ, name: 'Read a chapter' });
  });

  test('deleting returns to the list', async () => {
    await openDetail();

    await pressButton('Edit habit');
    await pressButton('Delete habit');

    expect(screen.getByTestId('habit-walk')).toBeOnTheScreen();
    expect(screen.queryByTestId('habit-read')).toBeNull();
  });

  test('Undo restores a deleted habit with its history and position', async () => {
    const { readStoredRecords } = await openDetail();

    await pressButton('Edit habit');
    await pressButton('Delete habit');
    await pressButton('Undo');

    expect((await readStoredRecords()).habits).toEqual([READ, WALK]);
  });
});
