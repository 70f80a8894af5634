import {
  calculateMonthlyNeed,
  calculateProgressPercent,
  isGoalOverdue,
  sortGoals,
} from './progress';
import { buildGoal } from '../../test/builders/goals';

const TODAY = '2027-01-11';

test.each([
  [0, 500, 0],
  [145, 500, 29],
  [499.99, 500, 99],
  [999_999_999_999.98, 999_999_999_999.99, 99],
  [500, 500, 100],
  [900, 500, 100],
])('%d saved of %d is %d percent', (saved, target, expectedPercent) => {
  expect(calculateProgressPercent(buildGoal({ saved, target }))).toBe(expectedPercent);
});

describe('calculateMonthlyNeed', () => {
  test.each([
    ['2027-01-11', '2027-07-11', 100],
    ['2027-01-11', '2027-07-10', 120],
    ['2027-01-11', '2027-01-20', 600],
    ['2027-01-11', '2027-01-11', 600],
    ['2026-12-31', '2027-02-28', 300],
  ])('from %s to %s, 600 takes %d a month', (today, deadline, expectedNeed) => {
    const goal = buildGoal({ target: 700, saved: 100, deadline });

    expect(calculateMonthlyNeed(goal, today).toNumber()).toBe(expectedNeed);
  });

  test.each([
    ['has no deadline', { deadline: null }],
    ['is reached', { deadline: '2027-07-11', saved: 500 }],
    ['is overdue', { deadline: '2027-01-10' }],
  ])('is null for a goal that %s', (_, overrides) => {
    expect(calculateMonthlyNeed(buildGoal(overrides), TODAY)).toBeNull();
  });
});

test.each([
  [{ deadline: '2027-01-10' }, true],
  [{ deadline: '2027-01-11' }, false],
  [{ deadline: '2027-01-10', saved: 500 }, false],
  [{ deadline: null }, false],
])('isGoalOverdue of %j is %s', (overrides, isOverdue) => {
  expect(isGoalOverdue(buildGoal(overrides), TODAY)).toBe(isOverdue);
});

test('sortGoals moves only goals reached before today to the end', () => {
  const goals = [
    buildGoal({ id: 'earlier', saved: 500, reachedOn: '2027-01-10' }),
    buildGoal({ id: 'today', saved: 500, reachedOn: TODAY }),
    buildGoal({ id: 'unreached' }),
  ];

  expect(sortGoals(goals, TODAY).map(({ id }) => id)).toEqual(['today', 'unreached', 'earlier']);
});
