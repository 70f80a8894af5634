import { selectHistoryRange, upsertSnapshot } from './history';

const snapshots = [
  { date: '2026-03-01', value: 1 },
  { date: '2027-01-05', value: 2 },
];

test('replaces the snapshot of the same day and keeps the date order', () => {
  expect(upsertSnapshot(snapshots, { date: '2026-03-01', value: 9 })).toEqual([
    { date: '2026-03-01', value: 9 },
    { date: '2027-01-05', value: 2 },
  ]);
});

test('carries values to the start of the range and to today', () => {
  expect(selectHistoryRange(snapshots, '1M', '2027-01-11')).toEqual([
    { date: '2026-12-11', value: 1 },
    { date: '2027-01-05', value: 2 },
    { date: '2027-01-11', value: 2 },
  ]);
});

test('starts All at the first snapshot', () => {
  expect(selectHistoryRange(snapshots, 'All', '2027-01-05')).toEqual(snapshots);
});

test('selects nothing from an empty history', () => {
  expect(selectHistoryRange([], '1Y', '2027-01-11')).toEqual([]);
});

test('orders snapshots that are stored out of order', () => {
  const unorderedSnapshots = [
    { date: '2027-01-11', value: 4 },
    { date: '2026-06-01', value: 2 },
    { date: '2027-01-05', value: 3 },
    { date: '2026-03-01', value: 1 },
  ];

  const selected = selectHistoryRange(unorderedSnapshots, '1M', '2027-01-11');

  expect(selected.map(({ value }) => value)).toEqual([2, 3, 4]);
});
