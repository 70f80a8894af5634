import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton, pressSwitch, pressTab } from '../userActions';

async function addAsset({ name, value, isLiability = false }) {
  await pressButton('Add an asset');
  await fillField('Name', name);
  await fillField('Value', value);
  if (isLiability) await pressSwitch(/^I owe this/);
  await pressButton(isLiability ? 'Save liability' : 'Save asset');
}

test('acceptance check 3: net worth', async () => {
  await renderApp({ path: '/money/assets' });

  await addAsset({ name: 'Savings', value: '10,000' });
  await addAsset({ name: 'Loan', value: '2,000', isLiability: true });

  expect(screen.getByTestId('assets-net-worth')).toHaveTextContent('$8,000');
  await pressTab('Asset map');
  expect(screen.getAllByTestId(/^map-block-/)).toHaveLength(2);
  await pressTab('Dashboard');
  expect(screen.getByTestId('dashboard-net-worth')).toHaveTextContent('$8,000');
});

test.each([
  ['Europe/Berlin', '2027-03-01T00:30:00'],
  ['America/Los_Angeles', '2027-03-01T20:00:00'],
])('dates a snapshot by the local day in %s', async (timeZone, now) => {
  setTimeZone(timeZone);
  const { readStoredRecords } = await renderApp({ now });

  await addAsset({ name: 'Savings', value: '500' });

  expect((await readStoredRecords()).netWorthSnapshots).toEqual([
    { date: '2027-03-01', value: 500 },
  ]);
});

test('keeps one snapshot a day, equal to the latest total', async () => {
  const { readStoredRecords } = await renderApp({ path: '/money/assets' });

  await addAsset({ name: 'House', value: '400,000' });
  await addAsset({ name: 'Mortgage', value: '300,000', isLiability: true });

  expect((await readStoredRecords()).netWorthSnapshots).toEqual([
    { date: '2027-01-11', value: 100_000 },
  ]);
});
