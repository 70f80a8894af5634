import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../../test/builders/assets';
import { renderApp } from '../../../test/renderApp';
import { fillField, pickDate, pressButton, swipeRowLeft } from '../../../test/userActions';

const SNAPSHOT = { date: '2026-12-01', value: 9000 };

async function openHistory() {
  const { readStoredRecords } = await renderApp({
    path: '/money/assets',
    records: { assets: [buildAsset()], netWorthSnapshots: [SNAPSHOT] },
  });
  await pressButton('History');
  return { readSnapshots: async () => (await readStoredRecords()).netWorthSnapshots };
}

async function addSnapshot(date, value) {
  await pressButton('Add a past value');
  await fillField('Net worth', value);
  await pickDate('Date', date);
  await pressButton('Save value');
}

test('adds a negative past value in date order', async () => {
  const { readSnapshots } = await openHistory();

  await addSnapshot('2025-01-31', '-1,500.25');

  expect(await readSnapshots()).toEqual([{ date: '2025-01-31', value: -1500.25 }, SNAPSHOT]);
});

test.each([
  ['2027-01-11', /^Choose a day before today/],
  ['2026-12-01', /^That day already has a value/],
])('rejects a new value dated %s', async (date, message) => {
  const { readSnapshots } = await openHistory();

  await addSnapshot(date, '1');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readSnapshots()).toEqual([SNAPSHOT]);
});

test('corrects a value', async () => {
  const { readSnapshots } = await openHistory();

  await pressButton(/^1 December 2026/);
  await fillField('Net worth', '9100');
  await pressButton('Save value');

  expect(await readSnapshots()).toEqual([{ date: '2026-12-01', value: 9100 }]);
});

test('moves a value to another day', async () => {
  const { readSnapshots } = await openHistory();

  await pressButton(/^1 December 2026/);
  await pickDate('Date', '2026-11-30');
  await pressButton('Save value');

  expect(await readSnapshots()).toEqual([{ date: '2026-11-30', value: 9000 }]);
});

test('deletes a swiped value', async () => {
  const { readSnapshots } = await openHistory();

  await swipeRowLeft('2026-12-01');
  await pressButton('Delete');

  expect(await readSnapshots()).toEqual([]);
});

test('restores a deleted value on Undo', async () => {
  const { readSnapshots } = await openHistory();
  await pressButton(/^1 December 2026/);
  await pressButton('Delete value');

  await pressButton('Undo');

  expect(await readSnapshots()).toEqual([SNAPSHOT]);
});
