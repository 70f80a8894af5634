import { setHabitDayDone } from './actions';
import { buildHabit } from '../../test/builders/habits';

const TODAY = '2027-01-11';

function setDay(doneDates, day, isDone) {
  const records = { habits: [buildHabit({ doneDates })] };
  return setHabitDayDone(records, { habitId: 'read', day, isDone }, TODAY);
}

test('a day before createdAt can be done', () => {
  expect(setDay([], '2026-12-20', true).habits[0].doneDates).toEqual(['2026-12-20']);
});

test('a day after today cannot be changed', () => {
  expect(setDay([], '2027-01-12', true)).toEqual({});
});

test('a toggle keeps a done date that lies after today', () => {
  expect(setDay([TODAY, '2027-01-12'], TODAY, false).habits[0].doneDates).toEqual(['2027-01-12']);
});

test('marking a done day again stores it once', () => {
  expect(setDay([TODAY], TODAY, true).habits[0].doneDates).toEqual([TODAY]);
});
