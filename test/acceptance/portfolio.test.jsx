import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

const path = '/investments/portfolio';

async function addHolding(symbol) {
  await pressButton('Add a holding');
  await fillField('Symbol', symbol);
  await fillField('Shares', '10');
  await fillField('Average cost', '150');
  await pressButton('Add holding');
}

test('acceptance check 5: holding value', async () => {
  await renderApp({ path });

  await addHolding('AAPL');

  const row = screen.getByTestId(/^holding-/);
  expect(row).toHaveTextContent(/AAPL \$189\.50\$1,895\.00/);
  expect(row).toHaveTextContent(/10 at \$150\.00\+\$395\.00 · 26\.33%/);
  expect(screen.getByTestId('portfolio-total')).toHaveTextContent('$1,895.00');
});

test('acceptance check 6: offline prices', async () => {
  const { services, restartApp } = await renderApp({ path, now: '2027-01-08T16:00:00' });
  await addHolding('AAPL');

  services.quoteService.setFailure('offline');
  await restartApp({ now: '2027-01-11T09:41:00' });

  expect(screen.getByTestId(/^holding-/)).toHaveTextContent(/AAPL \$189\.50/);
  expect(screen.getByText('As of Fri 16:00')).toBeOnTheScreen();
  expect(screen.getByText('Showing prices as of Fri 16:00.')).toBeOnTheScreen();
});

test('acceptance check 7: unknown symbol', async () => {
  const { readStoredRecords } = await renderApp({ path, records: {} });

  await addHolding('ZZZZ9');

  expect(screen.getByText('Symbol not found')).toBeOnTheScreen();
  const { holdings, priceCache } = await readStoredRecords();
  expect({ holdings, priceCache }).toEqual({ holdings: [], priceCache: {} });
});
