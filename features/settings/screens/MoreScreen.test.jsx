import { screen } from '@testing-library/react-native';

import { buildBill } from '../../../test/builders/bills';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressRadio,
  pressSwitch,
  pressTab,
} from '../../../test/userActions';

test('keeps the chosen appearance after a restart', async () => {
  const { restartApp } = await renderApp({ path: '/more' });
  await pressButton(/^Appearance/);
  await pressRadio('Dark');

  await restartApp();

  expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/);
});

test('plays no haptic once haptics are off', async () => {
  const { services } = await renderApp({ path: '/more' });

  await pressSwitch('Haptics');
  await pressTab('Money');

  expect(services.haptics.playFeedback).not.toHaveBeenCalled();
});

test('restores a deleted exchange rate on Undo', async () => {
  const settings = { exchangeRates: { EUR: 1.085 } };
  await renderApp({ path: '/more/exchange-rates', records: { settings } });
  await pressButton(/^Euro/);
  await pressButton('Delete rate');

  await pressButton('Undo');

  expect(screen.getByText('1 EUR = 1.085 USD')).toBeOnTheScreen();
});

describe('changing the base currency', () => {
  async function chooseEuro(records) {
    await renderApp({ path: '/more', records });
    await pressButton('Currency');
    await fillField('Search currencies', 'euro');
    await pressRadio('EUR');
  }

  test('asks nothing when there are no amounts', async () => {
    await chooseEuro();

    expect(screen.getByRole('button', { name: 'Currency' })).toHaveTextContent(/EUR/);
  });

  test('converts the totals at the entered rate', async () => {
    await chooseEuro({ settings: { monthlyIncome: 3000 }, bills: [buildBill()] });

    await pressButton('Convert at a rate');
    await fillField('Exchange rate', '0.9');
    await pressButton('Convert');

    await pressTab('Dashboard');
    expect(screen.getByTestId('dashboard-left-over')).toHaveTextContent('€1,620.00');
  });

  test('keeps the numbers when asked to', async () => {
    await chooseEuro({ settings: { monthlyIncome: 3000 }, bills: [buildBill()] });

    await pressButton('Keep the numbers');

    await pressTab('Dashboard');
    expect(screen.getByTestId('dashboard-left-over')).toHaveTextContent('€1,800.00');
  });
});

test("shows the app's version in About", async () => {
  await renderApp({ path: '/more' });

  await pressButton('About Evenkeel');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});
