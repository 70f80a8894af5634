import { getBlockTone } from './blocks';
import { ACCENT_TONES } from '../../constants/theme';

test.each([
  ['teal', 'teal'],
  ['#3B82F6', 'blue'],
  ['#f00', 'rose'],
  ['#22c55e', 'teal'],
  ['#FFFF00', 'amber'],
])('draws the color %s in the tone %s', (color, expected) => {
  expect(getBlockTone({ color })).toBe(expected);
});

test.each(['', 'constructor', '#12', 'rgb(0, 0, 0)'])(
  'gives the color "%s" a palette tone',
  (color) => {
    expect(ACCENT_TONES).toContain(getBlockTone({ color }));
  },
);
