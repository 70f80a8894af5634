import { habitSchema } from './schema';
import { buildHabit } from '../../test/builders/habits';

test.each([
  [['2027-01-11', '2027-01-02'], true],
  [['2027-02-30'], false],
  [[20270111], false],
  [[null], false],
  ['2027-01-11', false],
])('the validity of doneDates %j is %s', (doneDates, isValid) => {
  expect(habitSchema.isValidSync(buildHabit({ doneDates }), { strict: true })).toBe(isValid);
});
