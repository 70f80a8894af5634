import * as fc from 'fast-check';

import { addDays, convertNumberToDay, isValidDay, splitDay } from './days';
import { findOccurrenceOnOrAfter, getOccurrence, listOccurrences } from './recurrence';

const anyDay = fc.integer({ min: 10_000, max: 30_000 }).map(convertNumberToDay);
const anyFrequency = fc.constantFrom(
  'daily',
  'weekly',
  'biweekly',
  'monthly',
  'quarterly',
  'yearly',
);
const anyIndex = fc.integer({ min: -200, max: 200 });

test.each([
  ['2027-01-31', 'monthly', 1, '2027-02-28'],
  ['2027-01-31', 'monthly', 2, '2027-03-31'],
  ['2027-11-30', 'quarterly', 1, '2028-02-29'],
  ['2028-02-29', 'yearly', 1, '2029-02-28'],
  ['2028-02-29', 'yearly', 4, '2032-02-29'],
  ['2027-01-04', 'biweekly', -1, '2026-12-21'],
])('from %s, %s occurrence %i is %s', (anchorDay, frequency, index, expected) => {
  expect(getOccurrence(anchorDay, frequency, index)).toBe(expected);
});

test('every occurrence is a real date', () => {
  fc.assert(
    fc.property(anyDay, anyFrequency, anyIndex, (anchorDay, frequency, index) => {
      expect(isValidDay(getOccurrence(anchorDay, frequency, index))).toBe(true);
    }),
  );
});

test("a monthly occurrence is on the anchor's day or the last of a shorter month", () => {
  fc.assert(
    fc.property(anyDay, anyIndex, (anchorDay, index) => {
      const day = getOccurrence(anchorDay, 'monthly', index);
      const shortfall = splitDay(anchorDay).dayOfMonth - splitDay(day).dayOfMonth;
      const isMonthEnd = addDays(day, 1).endsWith('-01');
      expect(shortfall === 0 || (shortfall > 0 && isMonthEnd)).toBe(true);
    }),
  );
});

test('the day after an occurrence leads to the following occurrence', () => {
  fc.assert(
    fc.property(anyDay, anyFrequency, anyIndex, (anchorDay, frequency, index) => {
      const dayAfter = addDays(getOccurrence(anchorDay, frequency, index), 1);
      expect(findOccurrenceOnOrAfter(anchorDay, frequency, dayAfter)).toBe(
        getOccurrence(anchorDay, frequency, index + 1),
      );
    }),
  );
});

test('a range includes the occurrences on both of its ends', () => {
  fc.assert(
    fc.property(anyDay, anyFrequency, anyIndex, (anchorDay, frequency, index) => {
      const expected = [0, 1, 2].map((offset) =>
        getOccurrence(anchorDay, frequency, index + offset),
      );
      expect(listOccurrences(anchorDay, frequency, expected[0], expected[2])).toEqual(expected);
    }),
  );
});
