import { MINUTES_PER_HOUR } from './times';

export const HOUR_HEIGHT = 54;
export const HOUR_LABEL_WIDTH = 32;

/** A shorter block is drawn this long, in minutes, so that it has room for a line of text. */
export const MIN_DRAWN_DURATION = 25;

export function convertMinutesToPoints(minutes) {
  return (minutes / MINUTES_PER_HOUR) * HOUR_HEIGHT;
}
