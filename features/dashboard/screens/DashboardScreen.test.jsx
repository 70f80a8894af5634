import { screen } from '@testing-library/react-native';

import { buildBill } from '../../../test/builders/bills';
import { renderApp } from '../../../test/renderApp';
import { pressLink } from '../../../test/userActions';

test('shows the welcome card and an Add prompt on a first launch', async () => {
  await renderApp();

  expect(screen.getByText('See what is left each month')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a bill' })).toBeOnTheScreen();
});

test('shows the three bills that are due soonest', async () => {
  const bills = ['2027-01-25', '2027-01-12', '2027-02-20', '2027-01-14'].map((nextDue) =>
    buildBill({ id: nextDue, name: `Due ${nextDue}`, nextDue }),
  );

  await renderApp({ records: { bills } });

  const names = screen.getAllByText(/^Due /).map((element) => element.props.children);
  expect(names).toEqual(['Due 2027-01-12', 'Due 2027-01-14', 'Due 2027-01-25']);
});

test('shows a dash for the savings rate without an income', async () => {
  await renderApp({ records: { bills: [buildBill()] } });

  expect(screen.getByTestId('dashboard-savings-rate')).toHaveTextContent('—');
});

test.each([
  ['Privacy policy', /no account and no server/],
  ['Terms', /Not financial advice/],
])('opens %s from the footer', async (linkName, expectedText) => {
  await renderApp();

  await pressLink(linkName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
