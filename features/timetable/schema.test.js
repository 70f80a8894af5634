import { timetableBlockSchema } from './schema';
import { buildTimetableBlock } from '../../test/builders/timetable';

test.each([
  [{ start: '23:59', end: '24:00' }, true],
  [{ color: '#FF0000' }, true],
  [{ start: '09:00', end: '09:00' }, false],
  [{ start: '09:00', end: '00:00' }, false],
  [{ start: '24:00', end: '24:00' }, false],
  [{ end: '24:01' }, false],
  [{ end: '9:30' }, false],
  [{ day: 7 }, false],
])('a block with %j is valid: %s', (overrides, expected) => {
  const block = buildTimetableBlock(overrides);

  expect(timetableBlockSchema.isValidSync(block, { strict: true })).toBe(expected);
});
