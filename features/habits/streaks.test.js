import { calculateStreaks } from './streaks';
import { buildDoneDates } from '../../test/builders/habits';

test.each([
  ['no dates', [], 0, 0],
  ['a streak that ends today', ['2027-01-10', '2027-01-11'], 2, 2],
  ['a streak that ends yesterday', ['2027-01-09', '2027-01-10'], 2, 2],
  ['a streak that ended two days ago', ['2027-01-08', '2027-01-09'], 0, 2],
  ['a longer streak across New Year', ['2026-12-31', '2027-01-01', '2027-01-11'], 1, 2],
  ['unsorted dates', ['2027-01-11', '2027-01-09', '2027-01-10'], 3, 3],
  ['a duplicate date', ['2027-01-11', '2027-01-11'], 1, 1],
  ['a date after today', ['2027-01-11', '2027-01-12'], 1, 1],
])('calculates the streaks of %s', (_, doneDates, currentStreak, bestStreak) => {
  expect(calculateStreaks(doneDates, '2027-01-11')).toEqual({ currentStreak, bestStreak });
});

test('a daylight saving change does not interrupt a streak', () => {
  setTimeZone('America/Santiago');
  const doneDates = buildDoneDates('2027-04-01', '2027-04-06');

  expect(calculateStreaks(doneDates, '2027-04-06')).toEqual({ currentStreak: 6, bestStreak: 6 });
});
