import { screen } from '@testing-library/react-native';

import { buildExercise, buildWorkoutPlan } from '../../../test/builders/gym';
import { buildReminder } from '../../../test/builders/reminders';
import { buildTimetableBlock } from '../../../test/builders/timetable';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressElement } from '../../../test/userActions';

// The default clock is Monday 2027-01-11 at 09:41.
const listEntryIds = () =>
  screen.getAllByTestId(/^today-(block|reminder):/).map((row) => row.props.testID.split(':')[1]);

const HOURLY_BLOCKS = ['07', '08', '09', '10', '11', '12', '13'].map((hour) =>
  buildTimetableBlock({ id: hour, start: `${hour}:00`, end: `${hour}:50` }),
);

test('is absent when nothing falls on today', async () => {
  const records = {
    timetableBlocks: [buildTimetableBlock({ day: 1 })],
    reminders: [buildReminder()],
  };
  await renderApp({ records });

  expect(screen.queryByRole('heading', { name: 'Today' })).not.toBeOnTheScreen();
});

test('lists blocks and reminders in time order', async () => {
  const timetableBlocks = [
    buildTimetableBlock({ id: 'gym', start: '16:00', end: '17:00' }),
    buildTimetableBlock(),
  ];
  const reminders = [buildReminder({ id: 'pills', at: '2027-01-01T13:00', repeat: 'daily' })];
  await renderApp({ records: { timetableBlocks, reminders } });

  expect(listEntryIds()).toEqual(['office', 'pills', 'gym']);
});

test.each([
  ['09:41', ['09', '10', '11', '12']],
  ['20:00', ['10', '11', '12', '13']],
])('shows the four entries nearest to %s', async (time, expectedIds) => {
  await renderApp({ records: { timetableBlocks: HOURLY_BLOCKS }, now: `2027-01-11T${time}:00` });

  expect(listEntryIds()).toEqual(expectedIds);
});

test('links the omitted blocks to the Day view', async () => {
  await renderApp({ records: { timetableBlocks: HOURLY_BLOCKS } });

  await pressButton('3 more in your timetable');

  expect(screen.getAllByTestId(/^block-/)).toHaveLength(7);
});

test.each([
  ['today-block:office', 'Office'],
  ['today-reminder:passport', 'Renew passport'],
])('opens the form of %s', async (testId, expectedTitle) => {
  const reminders = [buildReminder({ at: '2027-01-11T17:30' })];
  await renderApp({ records: { timetableBlocks: [buildTimetableBlock()], reminders } });

  await pressElement(screen.getByTestId(testId));

  expect(screen.getByDisplayValue(expectedTitle)).toBeOnTheScreen();
});

test('opens the next workout', async () => {
  const workoutPlan = buildWorkoutPlan([
    { exercises: [buildExercise({ done: true })] },
    { weekIndex: 1, dayIndex: 2, exercises: [buildExercise({ exercise: 'Deadlift' })] },
  ]);
  await renderApp({ records: { workoutPlan } });

  await pressButton(/Week 2, Wed · 1 exercise to go/);

  expect(screen.getByText('Deadlift')).toBeOnTheScreen();
});
