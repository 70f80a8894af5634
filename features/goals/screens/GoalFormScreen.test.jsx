import { screen } from '@testing-library/react-native';

import { buildGoal } from '../../../test/builders/goals';
import { renderApp } from '../../../test/renderApp';
import { fillField, pickDate, pressButton, pressRadio } from '../../../test/userActions';

async function startNewGoal() {
  const app = await renderApp({ path: '/money/goals', records: {} });
  await pressButton('Add a goal');
  await fillField('Name', 'Holiday');
  await fillField('Target', '500');
  return app;
}

test('saves every field of a new goal', async () => {
  const { readStoredRecords } = await startNewGoal();

  await fillField('Saved so far', '20.50');
  await pressRadio('Big');
  await pickDate('Deadline', '2027-07-11');
  await pressButton('More options');
  await pressRadio('Plane');
  await pressButton('Save goal');

  expect((await readStoredRecords()).goals).toEqual([
    buildGoal({
      id: expect.any(String),
      saved: 20.5,
      size: 'big',
      deadline: '2027-07-11',
      icon: 'travel',
    }),
  ]);
});

test.each([
  ['Target', '0', 'The target must be more than zero.'],
  ['Target', '-5', "This can't be negative."],
  ['Target', '10.005', 'Use at most 2 decimal places.'],
  ['Saved so far', '-5', "This can't be negative."],
  ['Name', ' ', 'Give this goal a name.'],
])('rejects %s "%s" with "%s" and saves nothing', async (label, text, expectedMessage) => {
  const { readStoredRecords } = await startNewGoal();

  await fillField(label, text);
  await pressButton('Save goal');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect((await readStoredRecords()).goals).toEqual([]);
});

test('rejects a newly entered deadline in the past', async () => {
  await startNewGoal();

  await pickDate('Deadline', '2027-01-10');
  await pressButton('Save goal');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose today or a later date.');
});

test('edits an overdue goal without changing its deadline', async () => {
  const goal = buildGoal({ deadline: '2026-12-01' });
  const { readStoredRecords } = await renderApp({
    path: '/money/goals',
    records: { goals: [goal] },
  });

  await pressButton('Options for Holiday');
  await pressButton('Edit');
  await fillField('Name', 'Lisbon');
  await pressButton('Save goal');

  expect((await readStoredRecords()).goals).toEqual([{ ...goal, name: 'Lisbon' }]);
});
