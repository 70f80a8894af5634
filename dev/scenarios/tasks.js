import { LONG_TEXT } from './longText';
import { createRange } from '../../utils/collections';

const TASK_LISTS = [
  { id: 'daily', name: 'Daily', kind: 'daily', order: 0 },
  { id: 'weekly', name: 'Weekly', kind: 'weekly', order: 1 },
  { id: 'general', name: 'General', kind: 'general', order: 2 },
  { id: 'move', name: 'Moving house', kind: 'custom', order: 3 },
];

const SAMPLE_TASKS = [
  // listId, text, isDone
  ['daily', 'Call the letting agent about the boiler and ask when the inspection is booked', false],
  ['daily', 'Take the recycling out', false],
  ['daily', 'Water the plants', false],
  ['daily', 'Stretch for ten minutes', true],
  ['daily', 'Pack lunch', true],
  ['weekly', 'Plan meals and do the food shop', true],
  ['weekly', 'Change the bed', false],
  ['weekly', 'Ring Mum', false],
  ['general', 'Book the dentist', false],
  ['general', 'Compare broadband deals before the contract ends', false],
  ['general', 'Return the library books', true],
  ['move', 'Get three removal quotes', true],
  ['move', 'Order boxes and tape', false],
  ['move', 'Redirect the post', false],
];

function createTask(index, [listId, text, isDone], today) {
  const doneAt = isDone ? `${today}T07:30` : null;
  return { id: `t${index}`, listId, text, done: isDone, order: index, doneAt };
}

export const taskScenarios = {
  sample: ({ today }) => ({
    taskLists: TASK_LISTS,
    tasks: SAMPLE_TASKS.map((row, index) => createTask(index, row, today)),
  }),

  large: ({ today, random, scale }) => ({
    taskLists: TASK_LISTS,
    tasks: createRange(2000 * scale).map((index) => {
      const [, text] = random.pickItem(SAMPLE_TASKS);
      const listId = TASK_LISTS[index % TASK_LISTS.length].id;
      return createTask(index, [listId, `${text} ${index + 1}`, index % 3 === 2], today);
    }),
  }),

  'long-text': ({ today }) => ({
    taskLists: TASK_LISTS.with(3, { ...TASK_LISTS[3], name: LONG_TEXT.slice(0, 140) }),
    tasks: [['daily', LONG_TEXT, false], SAMPLE_TASKS[3], ['move', LONG_TEXT, true]].map(
      (row, index) => createTask(index, row, today),
    ),
  }),
};
