import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressButton, pressRadio, pressSwitch, pressTab } from '../../../test/userActions';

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
