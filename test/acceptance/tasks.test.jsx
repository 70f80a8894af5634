import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../renderApp';
import { fillField, pressButton, pressElement, pressTab } from '../userActions';

async function addCheckedTask(listName, text) {
  await pressTab(listName);
  await fillField('New task', text);
  await pressButton('Add task');
  await pressElement(screen.getByRole('checkbox', { name: text }));
}

test('acceptance check 10: daily reset', async () => {
  await renderApp({ now: '2027-01-12T23:58:00' });
  await pressTab('Life');
  await addCheckedTask('Weekly', 'Change the bed');
  await addCheckedTask('Daily', 'Water the plants');
  expect(screen.getByRole('checkbox', { name: 'Water the plants' })).toBeChecked();

  await advanceTime(120_000);

  expect(screen.getByRole('checkbox', { name: 'Water the plants' })).not.toBeChecked();
  await pressTab('Weekly');
  expect(screen.getByRole('checkbox', { name: 'Change the bed' })).toBeChecked();
});
