import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton, pressElement } from '../userActions';

const toggleDay = (dayName) =>
  pressElement(screen.getByRole('checkbox', { name: `Read, ${dayName}` }));

test('acceptance check 8: habit streak', async () => {
  await renderApp({ path: '/life/habits', now: '2027-01-11T09:41:00' });
  await pressButton('Add your first habit');
  await fillField('Name', 'Read');
  await pressButton('Save habit');

  for (const dayName of ['Friday 8 January', 'Saturday 9 January', 'Sunday 10 January', 'today']) {
    await toggleDay(dayName);
  }
  expect(screen.getByTestId(/-current-streak$/)).toHaveTextContent('4 days');

  await toggleDay('today');
  expect(screen.getByTestId(/-current-streak$/)).toHaveTextContent('3 days');
});
