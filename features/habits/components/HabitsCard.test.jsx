import { screen } from '@testing-library/react-native';

import { buildHabit } from '../../../test/builders/habits';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressElement } from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

test('is absent without habits', async () => {
  await renderApp({ records: {} });

  expect(screen.queryByRole('heading', { name: 'Habits' })).toBeNull();
});

test('checks a habit in place', async () => {
  await renderApp({ records: { habits: [buildHabit({ doneDates: ['2027-01-10'] })] } });

  await pressElement(screen.getByRole('checkbox', { name: 'Read, 1-day streak' }));

  expect(screen.getByRole('checkbox', { name: 'Read, 2-day streak' })).toBeChecked();
  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});

test('shows six of 30 habits and counts them all', async () => {
  const habits = createRange(30).map((index) => buildHabit({ id: String(index) }));
  await renderApp({ records: { habits } });

  expect(screen.getAllByRole('checkbox')).toHaveLength(6);
  expect(screen.getByText('0 of 30 done')).toBeOnTheScreen();
});

test('opens the list', async () => {
  await renderApp({ records: { habits: [buildHabit()] } });

  await pressButton('See all habits');

  expect(screen.getByTestId('habit-read')).toBeOnTheScreen();
});
