import { ACCENT_TONES, PALETTES } from '../../constants/theme';
import { t } from '../../i18n';
import { sortBy } from '../../utils/collections';
import { getAccentTone } from '../../utils/colors';

const HEX_COLOR_PATTERN = /^#([\da-f]{3}|[\da-f]{6})$/i;

/** Returns `[red, green, blue]` for `#RGB` or `#RRGGBB`. */
function parseHexColor(hexColor) {
  const digits = hexColor.length === 4 ? hexColor.replace(/\w/g, '$&$&') : hexColor;
  return [1, 3, 5].map((index) => parseInt(digits.slice(index, index + 2), 16));
}

function findNearestTone(hexColor) {
  const channels = parseHexColor(hexColor);
  const measureDistance = (color) =>
    Math.hypot(...parseHexColor(color).map((channel, index) => channel - channels[index]));
  return sortBy(ACCENT_TONES, (tone) =>
    Math.min(measureDistance(PALETTES.light[tone]), measureDistance(PALETTES.dark[tone])),
  )[0];
}

/** Maps a block's `color`, which can be any string, to a palette key that is legible in both themes. */
export function getBlockTone({ color }) {
  if (ACCENT_TONES.includes(color)) return color;
  return HEX_COLOR_PATTERN.test(color) ? findNearestTone(color) : getAccentTone(color);
}

/** Returns the blocks of one weekday by start time. `weekdayIndex` 0 is Monday. */
export function listBlocksOnWeekday(blocks, weekdayIndex) {
  return sortBy(
    blocks.filter((block) => block.day === weekdayIndex),
    (block) => block.start,
  );
}

export function formatTimeRange({ start, end }) {
  return t('timetable.timeRange', { start, end });
}
