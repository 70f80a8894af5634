import { LONG_TEXT } from './longText';
import { MAX_AMOUNT } from '../../constants/limits';
import { createRange } from '../../utils/collections';
import { addDays, addMonths } from '../../utils/days';

const REACHED_DAYS_AGO = 7;

const SAMPLE_GOALS = [
  // name, size, target, saved, months until the deadline
  ['House deposit', 'big', 40_000, 12_400, 24],
  ['Summer in Portugal', 'small', 1800, 900, 6],
  ['New bike', 'small', 650, 650, null],
];

function createGoal(index, [name, size, target, saved, monthCount], today) {
  return {
    id: `g${index}`,
    name,
    size,
    target,
    saved,
    deadline: monthCount === null ? null : addMonths(today, monthCount),
    icon: null,
    reachedOn: saved >= target ? addDays(today, -REACHED_DAYS_AGO) : null,
  };
}

const createGoals = (rows, today) => rows.map((row, index) => createGoal(index, row, today));

export const goalScenarios = {
  sample: ({ today }) => ({ goals: createGoals(SAMPLE_GOALS, today) }),

  large: ({ today, random, scale }) => {
    const rows = createRange(50 * scale).map((index) => {
      const [name, size, target] = random.pickItem(SAMPLE_GOALS);
      const saved = index % 10 === 9 ? target : random.getAmount(0, target / 2);
      const monthCount = index % 4 === 3 ? null : random.getInteger(1, 60);
      return [`${name} ${index + 1}`, size, target, saved, monthCount];
    });
    return { goals: createGoals(rows, today) };
  },

  'long-text': ({ today }) => {
    const rows = [
      [LONG_TEXT, 'big', MAX_AMOUNT, 123_456_789_012.34, 24],
      ['Emergency fund', 'big', 9000, 8999.99, -2],
      ['Laptop', 'small', 1200, 0, null],
    ];
    return { goals: createGoals(rows, today) };
  },
};
