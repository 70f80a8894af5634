import { formatRelativeDay } from './dayFormat';
import { convertDateToDay, getWeekdayIndex, isValidDay } from './days';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['2027-1-1', false],
  [20270101, false],
])('isValidDay(%p) is %p', (value, expected) => {
  expect(isValidDay(value)).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2027-02-28T23:30:00Z'],
  ['America/Los_Angeles', '2027-03-02T04:00:00Z'],
])('in %s, %s is the local day 1 March', (timeZone, instant) => {
  setTimeZone(timeZone);

  expect(convertDateToDay(new Date(instant))).toBe('2027-03-01');
});

test.each([
  ['2027-01-11', 0],
  ['2027-01-17', 6],
  ['1969-12-22', 0],
])('%s has weekday index %i', (day, expected) => {
  expect(getWeekdayIndex(day)).toBe(expected);
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-12', 'tomorrow'],
  ['2027-01-25', 'in 14 days'],
  ['2027-01-26', '26 Jan'],
  ['2027-01-08', '3 days ago'],
  ['2028-03-01', '1 Mar 2028'],
])('on 11 January 2027, %s reads "%s"', (day, expected) => {
  expect(formatRelativeDay(day, '2027-01-11')).toBe(expected);
});
