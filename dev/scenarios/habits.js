import { LONG_TEXT } from './longText';
import { ACCENT_TONES } from '../../constants/theme';
import { createRange } from '../../utils/collections';
import { addDays } from '../../utils/days';

const YEAR_DAY_COUNT = 365;
const FIVE_YEAR_DAY_COUNT = 1826;

const SAMPLE_HABITS = [
  // name, color, days since the latest missed day, whether today is done
  ['Read 20 pages', 'violet', 12, true],
  ['Walk after lunch', 'teal', 4, true],
  ['No takeaway', 'blue', 7, false],
];

const listRecentDays = (today, dayCount) =>
  createRange(dayCount).map((index) => addDays(today, index + 1 - dayCount));

function createHabit(index, name, color, doneDates) {
  return { id: `h${index}`, name, createdAt: doneDates[0], doneDates, color };
}

export const habitScenarios = {
  sample: ({ today, random }) => ({
    habits: SAMPLE_HABITS.map(([name, color, missedDaysAgo, isDoneToday], index) => {
      const missedDay = addDays(today, -missedDaysAgo);
      const doneDates = listRecentDays(today, YEAR_DAY_COUNT).filter((day) => {
        if (day === today) return isDoneToday;
        return day < missedDay ? random.getFraction() < 0.8 : day > missedDay;
      });
      return createHabit(index, name, color, doneDates);
    }),
  }),

  large: ({ today, random, scale }) => {
    const doneDates = listRecentDays(today, FIVE_YEAR_DAY_COUNT);
    return {
      habits: createRange(30 * scale).map((index) => {
        const [name] = random.pickItem(SAMPLE_HABITS);
        const color = ACCENT_TONES[index % ACCENT_TONES.length];
        return createHabit(index, `${name} ${index + 1}`, color, doneDates);
      }),
    };
  },

  'long-text': ({ today }) => ({
    habits: [
      createHabit(0, LONG_TEXT, 'violet', listRecentDays(today, FIVE_YEAR_DAY_COUNT)),
      createHabit(1, 'Walk for half an hour after lunch, whatever the weather', 'teal', [today]),
      { ...createHabit(2, 'Stretch', 'rose', []), createdAt: today },
    ],
  }),
};
