import { screen } from '@testing-library/react-native';

import { buildExercise, buildWorkoutPlan } from '../../../test/builders/gym';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressElement,
  pressRadio,
  pressTab,
  swipeRowLeft,
} from '../../../test/userActions';

const SQUAT = buildExercise();
const DONE_SQUAT = buildExercise({ done: true });
const DIPS = buildExercise({ exercise: 'Dips', weight: null });

async function renderPlan(workouts, path = '/life/gym') {
  const app = await renderApp({ path, records: { workoutPlan: buildWorkoutPlan(workouts) } });
  return { ...app, readPlan: async () => (await app.readStoredRecords()).workoutPlan };
}

async function chooseMenuOption(name) {
  await pressButton('Plan options');
  await pressButton(name);
}

describe('selected day', () => {
  const WORKOUTS = [{ exercises: [DONE_SQUAT] }, { weekIndex: 1, dayIndex: 2, exercises: [DIPS] }];

  test('starts at the next workout', async () => {
    await renderPlan(WORKOUTS);

    expect(screen.getByRole('tab', { name: 'Week 2' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Wed, 0 of 1 done' })).toBeSelected();
  });

  test('follows the route params', async () => {
    await renderPlan(WORKOUTS, '/life/gym?weekIndex=3&dayIndex=6');

    expect(screen.getByText('Nothing planned for Sunday, week 4.')).toBeOnTheScreen();
  });
});

describe('exercise', () => {
  test('is added to the selected day', async () => {
    const { readPlan } = await renderPlan([]);

    await pressTab('Week 3');
    await pressTab('Fri, rest day');
    await pressButton('Add an exercise');
    await fillField('Exercise', 'Back squat');
    await fillField('Sets', '4');
    await fillField('Reps', '6');
    await fillField('Weight', '80');
    await pressButton('Save exercise');

    expect(screen.getByText('4 × 6 × 80 kg')).toBeOnTheScreen();
    expect(await readPlan()).toEqual(
      buildWorkoutPlan([{ weekIndex: 2, dayIndex: 4, exercises: [SQUAT] }]),
    );
  });

  test('is edited in position', async () => {
    const { readPlan } = await renderPlan([{ exercises: [DONE_SQUAT, DIPS] }]);

    await pressButton(/^Edit Back squat/);
    await fillField('Weight', '82.5');
    await pressButton('Save exercise');

    expect((await readPlan()).weeks[0].days[0]).toEqual([{ ...DONE_SQUAT, weight: 82.5 }, DIPS]);
  });

  test('keeps its weight when the form switches to pounds', async () => {
    await renderPlan([{ exercises: [buildExercise({ weightUnit: null })] }]);

    await pressButton(/^Edit Back squat/);
    await pressRadio('lb');
    await pressButton('Save exercise');

    expect(screen.getByText('4 × 6 × 176.4 lb')).toBeOnTheScreen();
  });

  test('keeps a typed weight when the form switches to pounds', async () => {
    await renderPlan([{ exercises: [SQUAT] }]);

    await pressButton(/^Edit Back squat/);
    await fillField('Weight', '185');
    await pressRadio('lb');
    await pressButton('Save exercise');

    expect(screen.getByText('4 × 6 × 185 lb')).toBeOnTheScreen();
  });

  test('is rejected with zero sets', async () => {
    await renderPlan([{ exercises: [SQUAT] }]);

    await pressButton(/^Edit Back squat/);
    await fillField('Sets', '0');
    await pressButton('Save exercise');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 100.');
  });

  test('counts towards its week when checked', async () => {
    await renderPlan([{ exercises: [SQUAT, DIPS] }]);

    await pressElement(screen.getByRole('checkbox', { name: 'Dips' }));

    expect(screen.getByRole('checkbox', { name: 'Dips' })).toBeChecked();
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
  });

  test('is deleted by a swipe', async () => {
    const { readPlan } = await renderPlan([{ exercises: [SQUAT, DIPS] }]);

    await swipeRowLeft('exercise-0');
    await pressButton('Delete');

    expect((await readPlan()).weeks[0].days[0]).toEqual([DIPS]);
  });

  test('returns to its position on Undo', async () => {
    const { readPlan } = await renderPlan([{ exercises: [SQUAT, DIPS] }]);

    await pressButton(/^Edit Back squat/);
    await pressButton('Delete exercise');
    await pressButton('Undo');

    expect((await readPlan()).weeks[0].days[0]).toEqual([SQUAT, DIPS]);
  });
});

describe('Copy week', () => {
  const WORKOUTS = [{ exercises: [DONE_SQUAT, DIPS] }, { weekIndex: 1, exercises: [SQUAT] }];

  test('counts the exercises that it would replace', async () => {
    await renderPlan(WORKOUTS);

    await chooseMenuOption(/^Copy week/);

    expect(screen.getByRole('button', { name: /^Week 2/ })).toHaveTextContent(
      /Replaces 1 exercise$/,
    );
  });

  test('fills the other weeks with undone exercises', async () => {
    const { readPlan } = await renderPlan(WORKOUTS);

    await chooseMenuOption(/^Copy week/);
    await pressButton(/^All other weeks/);

    expect((await readPlan()).weeks.map(({ days }) => days[0])).toEqual([
      [DONE_SQUAT, DIPS],
      [SQUAT, DIPS],
      [SQUAT, DIPS],
      [SQUAT, DIPS],
    ]);
  });

  test('is reverted by Undo', async () => {
    const { readPlan } = await renderPlan(WORKOUTS);

    await chooseMenuOption(/^Copy week/);
    await pressButton(/^Week 2/);
    await pressButton('Undo');

    expect(await readPlan()).toEqual(buildWorkoutPlan(WORKOUTS));
  });
});

test('Restart plan shows the first workout, undone', async () => {
  await renderPlan([
    { dayIndex: 1, exercises: [DONE_SQUAT] },
    { weekIndex: 3, exercises: [DIPS] },
  ]);

  await chooseMenuOption(/^Restart plan/);

  expect(screen.getByRole('checkbox', { name: 'Back squat' })).not.toBeChecked();
});

test('switching to pounds converts the weights', async () => {
  await renderPlan([{ exercises: [SQUAT] }]);

  await chooseMenuOption(/^Weight unit/);
  await pressRadio('Pounds (lb)');

  expect(screen.getByText('4 × 6 × 176.4 lb')).toBeOnTheScreen();
});
