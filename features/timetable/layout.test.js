import { array, assert, nat, property, uniqueArray } from 'fast-check';

import { listBlocksOnWeekday } from './blocks';
import { layOutBlocks, listPeriods, suggestBlockTimes } from './layout';
import { convertMinutesToTime } from './times';
import { buildTimetableBlock } from '../../test/builders/timetable';

function buildBlocks(...ranges) {
  return ranges.map((range, index) => {
    const [start, end] = range.split('-');
    return buildTimetableBlock({ id: String(index), start, end });
  });
}

describe('layOutBlocks', () => {
  test.each([
    ['adjacent blocks', ['09:00-10:00', '10:00-11:00'], ['1 of 1', '1 of 1']],
    ['an overlap', ['09:00-11:00', '10:00-12:00'], ['1 of 2', '2 of 2']],
    ['a chain', ['09:00-11:00', '10:00-13:00', '11:00-12:00'], ['1 of 2', '2 of 2', '1 of 2']],
    [
      'a later block',
      ['09:00-11:00', '09:00-10:00', '11:00-12:00'],
      ['1 of 2', '2 of 2', '1 of 1'],
    ],
    ['a block drawn longer than it is', ['09:00-09:05', '09:10-10:00'], ['1 of 2', '2 of 2']],
  ])('assigns columns to %s', (_name, ranges, expected) => {
    const placements = layOutBlocks(buildBlocks(...ranges), 25);

    expect(
      placements.map(({ columnIndex, columnCount }) => `${columnIndex + 1} of ${columnCount}`),
    ).toEqual(expected);
  });

  test('never places one block over another', () => {
    const rangeArbitrary = uniqueArray(nat(1440), { minLength: 2, maxLength: 2 }).map((minutes) =>
      minutes.map(convertMinutesToTime).sort().join('-'),
    );
    const isCovering = (left, right) =>
      left.start < right.end &&
      right.start < left.end &&
      (left.columnIndex === right.columnIndex || left.columnCount !== right.columnCount);

    assert(
      property(array(rangeArbitrary), (ranges) => {
        const placements = layOutBlocks(listBlocksOnWeekday(buildBlocks(...ranges), 0), 25);
        return placements.every((left, index) =>
          placements.slice(index + 1).every((right) => !isCovering(left, right)),
        );
      }),
    );
  });
});

test('listPeriods covers the day with free and busy periods', () => {
  const periods = listPeriods(buildBlocks('09:00-12:00', '10:00-11:00', '22:00-24:00'));

  expect(periods.map(({ start, end, blocks }) => [start, end, blocks.length])).toEqual([
    ['00:00', '09:00', 0],
    ['09:00', '12:00', 2],
    ['12:00', '22:00', 0],
    ['22:00', '24:00', 1],
  ]);
});

test.each([
  ['00:00', '09:00', { start: '08:00', end: '09:00' }],
  ['00:00', '00:30', { start: '00:00', end: '00:30' }],
  ['12:00', '12:20', { start: '12:00', end: '12:20' }],
  ['17:30', '24:00', { start: '17:30', end: '18:30' }],
])('suggestBlockTimes fits the free period %s to %s', (start, end, expected) => {
  expect(suggestBlockTimes({ start, end })).toEqual(expected);
});
