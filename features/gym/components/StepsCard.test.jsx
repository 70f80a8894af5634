import { screen } from '@testing-library/react-native';

import { buildStepDay } from '../../../test/builders/gym';
import { renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const WEDNESDAY_NOON = '2027-01-13T12:00:00';

const renderSteps = (stepDays = []) =>
  renderApp({ path: '/life/gym', records: { stepDays }, now: WEDNESDAY_NOON });

async function enterSteps(dayName, text) {
  await pressButton(new RegExp(`^${dayName}, `));
  await fillField('Steps', text);
  await pressButton('Save steps');
}

test('totals the week from Monday against the goal', async () => {
  await renderSteps([buildStepDay({ date: '2027-01-10' }), buildStepDay({ steps: 9000 })]);

  await enterSteps('Tuesday 12 January', '12,500');

  expect(screen.getByTestId('gym-step-total')).toHaveTextContent('21,500');
  expect(screen.getByText('of 70,000 · 48,500 to go')).toBeOnTheScreen();
});

test('shows 99% one step short of the goal', async () => {
  await renderSteps([buildStepDay({ steps: 69_999 })]);

  expect(screen.getByText('99%')).toBeOnTheScreen();
});

test.each([0, 100_000])('accepts %d steps', async (steps) => {
  const { readStoredRecords } = await renderSteps();

  await enterSteps('Monday 11 January', String(steps));

  expect((await readStoredRecords()).stepDays).toEqual([{ date: '2027-01-11', steps }]);
});

test.each([
  ['100001', 'Enter a number from 0 to 100,000.'],
  ['-1', 'Enter a number from 0 to 100,000.'],
  ['10.5', 'Enter a whole number.'],
  ['', "Enter the day's steps."],
])('rejects "%s" steps with "%s"', async (text, expectedMessage) => {
  const { readStoredRecords } = await renderSteps();

  await enterSteps('Monday 11 January', text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect((await readStoredRecords()).stepDays).toEqual([]);
});

test('disables future days and the next week', async () => {
  await renderSteps();

  expect(screen.getByRole('button', { name: /^Thursday 14 January/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('edits a day of an earlier week', async () => {
  const { readStoredRecords } = await renderSteps([buildStepDay({ date: '2027-01-10' })]);

  await pressButton('Previous week');
  await enterSteps('Sunday 10 January', '4000');

  expect((await readStoredRecords()).stepDays).toEqual([{ date: '2027-01-10', steps: 4000 }]);
});

test('returns to the current week from an earlier one', async () => {
  await renderSteps();

  await pressButton('Previous week');
  await pressButton('Previous week');
  expect(screen.getByText('Steps, 28 Dec to 3 Jan')).toBeOnTheScreen();
  await pressButton('This week');

  expect(screen.getByText('Steps, 11 to 17 Jan')).toBeOnTheScreen();
});

test('starts a new week after resuming on Monday', async () => {
  await renderSteps([buildStepDay()]);

  await setAppState('active', { now: '2027-01-18T07:00:00' });

  expect(screen.getByTestId('gym-step-total')).toHaveTextContent('0');
});

test('restores deleted steps on Undo', async () => {
  await renderSteps([buildStepDay()]);

  await pressButton('Monday 11 January, 8,000 steps');
  await pressButton('Delete steps');
  expect(screen.getByTestId('gym-step-total')).toHaveTextContent('0');
  await pressButton('Undo');

  expect(screen.getByTestId('gym-step-total')).toHaveTextContent('8,000');
});

test('edits the weekly goal', async () => {
  await renderSteps([buildStepDay()]);

  await pressButton(/^Edit step goal/);
  await fillField('Steps a week', '8000');
  await pressButton('Save step goal');

  expect(screen.getByText('of 8,000 · goal reached')).toBeOnTheScreen();
});
