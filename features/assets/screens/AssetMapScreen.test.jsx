import { screen } from '@testing-library/react-native';

import { buildAsset, buildLiability } from '../../../test/builders/assets';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const CAR = buildAsset({ id: 'car', name: 'Car', category: 'vehicle', value: 30_000 });

const renderMap = (assets) => renderApp({ path: '/money/asset-map', records: { assets } });

test('gives percentages of what is owned', async () => {
  await renderMap([buildAsset(), CAR, buildLiability({ value: 20_000 })]);

  expect(screen.getByTestId('map-block-cash')).toHaveTextContent('Cash$10,00025%');
});

test('opens the assets of a block', async () => {
  await renderMap([buildAsset(), CAR]);

  await pressButton(/^Vehicle/);

  expect(screen.getAllByTestId(/^asset-/).map(({ props }) => props.testID)).toEqual(['asset-car']);
});

test('opens a block that is too small to tap from the list under the map', async () => {
  await renderMap([buildAsset({ value: 30 }), CAR]);

  await pressButton(/<1% of what you own/);

  expect(screen.getByTestId('asset-savings')).toBeOnTheScreen();
});

test('starts a new record as a liability in the list of liabilities', async () => {
  const { readStoredRecords } = await renderMap([buildLiability()]);
  await pressButton(/^Owed/);

  await pressButton('Add an asset');
  await fillField('Name', 'Card');
  await fillField('Value', '300');
  await pressButton('Save liability');

  expect((await readStoredRecords()).assets[1]).toMatchObject({ name: 'Card', isLiability: true });
});

test('explains a map whose values are all 0', async () => {
  await renderMap([buildAsset({ value: 0 })]);

  expect(screen.getByText(/^Give an asset a value above zero/)).toBeOnTheScreen();
});
