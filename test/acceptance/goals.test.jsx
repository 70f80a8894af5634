import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

test('acceptance check 4: goal progress', async () => {
  await renderApp({ path: '/money/goals' });

  await pressButton('Add your first goal');
  await fillField('Name', 'Holiday');
  await fillField('Target', '500');
  await pressButton('Save goal');
  await pressButton('Add contribution to Holiday');
  await fillField('Amount', '250');
  await pressButton('Add to goal');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  expect(screen.getByText('50%')).toBeOnTheScreen();
});
