import { screen } from '@testing-library/react-native';

import { buildGoal } from '../../../test/builders/goals';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const HIDDEN = { includeHiddenElements: true };

const renderGoals = (goals, settings) =>
  renderApp({ path: '/money/goals', records: { goals, settings } });

async function contribute(amount) {
  await pressButton('Add contribution to Holiday');
  await fillField('Amount', amount);
  await pressButton('Add to goal');
}

async function withdraw(amount) {
  await pressButton('Options for Holiday');
  await pressButton('Take money out');
  await fillField('Amount', amount);
  await pressButton('Take out');
}

describe('card', () => {
  test.each([
    [{ target: 1800, saved: 900, deadline: '2027-07-11' }, '$150 a month until Jul 2027'],
    [{ saved: 120.5 }, '$379.50 to go'],
    [{ deadline: '2027-01-10' }, 'Overdue · was due 10 Jan'],
    [{ saved: 500, reachedOn: '2027-01-04' }, 'Reached on 4 Jan'],
    [{ saved: 500 }, 'Reached'],
  ])('of %j reads "%s"', async (overrides, expectedStatus) => {
    await renderGoals([buildGoal(overrides)]);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('shows no amount while amounts are hidden, in the toast either', async () => {
    await renderGoals([buildGoal({ deadline: '2027-07-11' })], { areAmountsHidden: true });

    await contribute('250');

    expect(screen.getByText(/^Added .* to Holiday$/)).toBeOnTheScreen();
    expect(screen.queryByText(/\$\d/)).toBeNull();
  });

  test('restores a deleted goal to its position on Undo', async () => {
    const goals = [buildGoal(), buildGoal({ id: 'car', name: 'Car' })];
    const { readStoredRecords } = await renderGoals(goals);

    await pressButton('Options for Holiday');
    await pressButton('Delete goal');
    expect(screen.queryByTestId('goal-holiday')).toBeNull();
    await pressButton('Undo');

    expect((await readStoredRecords()).goals).toEqual(goals);
  });
});

describe('contribution', () => {
  test('reaches 300.30 with 100.10 and 200.20', async () => {
    await renderGoals([buildGoal({ target: 300.3 })]);

    await contribute('100.10');
    await contribute('200.20');

    expect(screen.getByText('100%')).toBeOnTheScreen();
    expect(screen.getByText('Reached today')).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    const { readStoredRecords } = await renderGoals([buildGoal({ saved: 100 })]);

    await contribute('400');
    await pressButton('Undo');

    expect((await readStoredRecords()).goals).toEqual([buildGoal({ saved: 100 })]);
  });

  test('can be filled from the monthly need', async () => {
    await renderGoals([buildGoal({ deadline: '2027-04-11' })]);

    await pressButton('Add contribution to Holiday');
    await pressButton('One month · $166.67');
    await pressButton('Add to goal');

    expect(screen.getByText('Added $166.67 to Holiday')).toBeOnTheScreen();
  });

  test.each([
    ['0', 'Enter a number above zero.'],
    ['-5', "This can't be negative."],
    ['1.005', 'Use at most 2 decimal places.'],
    ['', 'Enter an amount.'],
    ['999999999999', 'That is too large. A goal holds less than a trillion.'],
  ])('of "%s" is rejected with "%s"', async (amount, expectedMessage) => {
    const { readStoredRecords } = await renderGoals([buildGoal({ saved: 100 })]);

    await contribute(amount);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect((await readStoredRecords()).goals[0].saved).toBe(100);
  });
});

describe('withdrawal', () => {
  test('can take the saved amount down to 0', async () => {
    const { readStoredRecords } = await renderGoals([buildGoal({ saved: 100.1 })]);

    await withdraw('100.10');

    expect((await readStoredRecords()).goals[0].saved).toBe(0);
  });

  test('is rejected above the saved amount', async () => {
    await renderGoals([buildGoal({ saved: 100 })]);

    await withdraw('100.01');

    expect(screen.getByRole('alert')).toHaveTextContent(/more than you have saved/);
  });
});

describe('celebration', () => {
  test('plays confetti and a haptic when a contribution reaches the goal', async () => {
    const { services } = await renderGoals([buildGoal()]);

    await contribute('500');

    expect(screen.getByText('Goal reached. Well done!')).toBeOnTheScreen();
    expect(screen.getByTestId('confetti', HIDDEN)).toBeOnTheScreen();
    expect(services.haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  test('ends within two seconds', async () => {
    await renderGoals([buildGoal()]);

    await contribute('500');
    await advanceTime(2000);

    expect(screen.queryByTestId('confetti', HIDDEN)).toBeNull();
  });

  test('does not play for a goal that was already reached', async () => {
    await renderGoals([buildGoal({ saved: 500, reachedOn: '2027-01-11' })]);

    expect(screen.queryByTestId('confetti', HIDDEN)).toBeNull();
  });
});
