import { LONG_TEXT } from './longText';
import { convertMinutesToTime } from '../../features/timetable/times';
import { createRange } from '../../utils/collections';
import { getWeekdayIndex } from '../../utils/days';

const SAMPLE_BLOCKS = [
  // day, start, end, title, color
  [0, '09:00', '12:00', 'Office', 'violet'],
  [0, '13:00', '14:00', 'Walk', 'teal'],
  [0, '16:00', '17:30', 'Gym', 'rose'],
  [1, '09:00', '13:00', 'Home work', 'blue'],
  [1, '19:00', '21:00', 'Choir', 'amber'],
  [2, '09:00', '12:00', 'Office', 'violet'],
  [2, '14:00', '16:00', 'Spanish', 'amber'],
  [2, '15:00', '17:00', 'Volunteer', 'teal'],
  [3, '10:00', '12:00', 'Class', 'amber'],
  [3, '16:00', '17:30', 'Gym', 'rose'],
  [4, '09:00', '12:00', 'Office', 'violet'],
  [4, '19:30', '22:00', 'Film night', 'slate'],
  [5, '10:00', '11:30', 'Run', 'teal'],
  [6, '12:00', '15:00', 'Family lunch', 'rose'],
];

function createBlock([day, start, end, title, color], index) {
  return { id: `tb${index}`, day, start, end, title, color };
}

export const timetableScenarios = {
  sample: () => ({ timetableBlocks: SAMPLE_BLOCKS.map(createBlock) }),

  large: ({ random, scale }) => ({
    timetableBlocks: createRange(56 * scale).map((index) => {
      const [, , , title, color] = random.pickItem(SAMPLE_BLOCKS);
      const startMinutes = random.getInteger(12, 42) * 30;
      const endMinutes = startMinutes + random.getInteger(1, 4) * 30;
      const times = [startMinutes, endMinutes].map(convertMinutesToTime);
      return createBlock([index % 7, ...times, title, color], index);
    }),
  }),

  'long-text': ({ today }) => {
    const day = getWeekdayIndex(today);
    const rows = [
      [day, '00:00', '24:00', LONG_TEXT, '#FFFF00'],
      [day, '09:00', '09:05', 'Stand-up', 'navy blue'],
      [day, '09:00', '11:00', 'Workshop', '#0af'],
      [(day + 1) % 7, '08:00', '12:00', LONG_TEXT, 'teal'],
    ];
    return { timetableBlocks: rows.map(createBlock) };
  },
};
