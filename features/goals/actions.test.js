import { addToGoal, revertAddToGoal, saveGoal } from './actions';
import { goalSchema } from './schema';
import { buildGoal } from '../../test/builders/goals';

const TODAY = '2027-01-11';
const REACHED_GOAL = buildGoal({ saved: 500, reachedOn: '2027-01-04' });

test('saveGoal stores a complete record that the schema accepts', () => {
  const values = { id: 'car', name: 'Car', size: 'big', target: 9000, saved: 0 };

  const [goal] = saveGoal({ goals: [] }, values, TODAY).goals;

  expect(goalSchema.validateSync(goal, { strict: true })).toEqual({
    ...values,
    deadline: null,
    icon: null,
    reachedOn: null,
  });
});

test('raising the target of a reached goal clears reachedOn', () => {
  const { goals } = saveGoal({ goals: [REACHED_GOAL] }, { id: 'holiday', target: 600 }, TODAY);

  expect(goals[0].reachedOn).toBeNull();
});

test('a contribution to a reached goal keeps reachedOn', () => {
  const { goals } = addToGoal({ goals: [REACHED_GOAL] }, 'holiday', 20, TODAY);

  expect(goals[0]).toMatchObject({ saved: 520, reachedOn: '2027-01-04' });
});

test.each([
  [0.1, 0.2, 0.3],
  [50, -80, 0],
  [999_999_999_999, 5, 999_999_999_999.99],
])('%d saved plus %d is stored as %d', (saved, amount, expectedSaved) => {
  const { goals } = addToGoal({ goals: [buildGoal({ saved })] }, 'holiday', amount, TODAY);

  expect(goals[0].saved).toBe(expectedSaved);
});

test('reverting a withdrawal restores the original reachedOn', () => {
  const records = addToGoal({ goals: [REACHED_GOAL] }, 'holiday', -100, TODAY);

  expect(revertAddToGoal(records, REACHED_GOAL, -100).goals).toEqual([REACHED_GOAL]);
});
