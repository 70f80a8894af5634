import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pickDate, pressButton, pressRadio, pressTab } from '../userActions';

async function addBill({ name, amount, frequency, nextDue }) {
  await pressButton('Quick add');
  await pressButton('Bill');
  await fillField('Name', name);
  await fillField('Amount', amount);
  await pressRadio(frequency);
  if (nextDue) await pickDate('Next due', nextDue);
  await pressButton('Save bill');
}

test('acceptance check 1: bill totals match', async () => {
  await renderApp();

  await pressButton('Add income');
  await fillField('Income', '3000');
  await pressButton('Save income');
  await addBill({ name: 'Rent', amount: '1200', frequency: 'Monthly' });
  await addBill({ name: 'Insurance', amount: '600', frequency: 'Yearly' });

  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$1,250.00');
  expect(screen.getByTestId('dashboard-left-over')).toHaveTextContent('$1,750.00');
  expect(screen.getByTestId('dashboard-savings-rate')).toHaveTextContent('58.3%');
  await pressTab('Money');
  expect(screen.getByTestId('bills-total')).toHaveTextContent('$1,250.00');
});

test('acceptance check 2: forecast', async () => {
  await renderApp();

  await addBill({ name: 'Insurance', amount: '600', frequency: 'Yearly', nextDue: '2027-03-15' });
  await pressTab('Money');
  await pressTab('Forecast');

  expect(screen.getByTestId('forecast-2027-03')).toHaveAccessibleName('March 2027, $600.00');
  expect(screen.getAllByRole('radio', { name: /, \$0\.00$/ })).toHaveLength(11);
});
