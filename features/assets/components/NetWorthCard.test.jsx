import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../../test/builders/assets';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

test('shows the change since the end of the previous month', async () => {
  const netWorthSnapshots = [
    { date: '2026-12-20', value: 8760 },
    { date: '2027-01-01', value: 9500 },
  ];

  await renderApp({ records: { assets: [buildAsset()], netWorthSnapshots } });

  expect(screen.getByText('+$1,240 this month')).toBeOnTheScreen();
});

test('opens Assets', async () => {
  await renderApp({ records: { assets: [buildAsset()] } });

  await pressButton(/^Net worth/);

  expect(screen.getByTestId('assets-net-worth')).toHaveTextContent('$10,000');
});
