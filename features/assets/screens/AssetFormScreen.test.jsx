import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../../test/builders/assets';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressRadio } from '../../../test/userActions';

async function openNewAssetForm() {
  const app = await renderApp({ path: '/money/assets', records: {}, now: '2027-01-11T09:41:00Z' });
  await pressButton('Add an asset');
  await fillField('Name', 'Flat');
  return app;
}

test('stores a complete record', async () => {
  const { readStoredRecords } = await openNewAssetForm();

  await fillField('Value', '250,000.50');
  await pressRadio('Property');
  await pressButton('Save asset');

  expect((await readStoredRecords()).assets).toEqual([
    {
      id: expect.any(String),
      name: 'Flat',
      category: 'property',
      value: 250_000.5,
      isLiability: false,
      updatedAt: expect.stringMatching(/^2027-01-11T09:41:/),
    },
  ]);
});

test.each([
  ['', 'Enter its value.'],
  ['-5', 'Leave out the minus sign. For a debt, turn on “I owe this”.'],
  ['10.005', 'Use at most 2 decimal places.'],
])('rejects the value "%s" with its own message', async (text, message) => {
  const { readStoredRecords } = await openNewAssetForm();

  await fillField('Value', text);
  await pressButton('Save asset');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect((await readStoredRecords()).assets).toEqual([]);
});

test('updates a value in two taps from the list', async () => {
  await renderApp({ path: '/money/assets', records: { assets: [buildAsset()] } });

  await pressButton(/^Savings/);
  await fillField('Value', '10500');
  await pressButton('Save asset');

  expect(screen.getByTestId('asset-savings')).toHaveTextContent('SavingsUpdated today$10,500');
});
