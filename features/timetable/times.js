// A time is `HH:mm`, from 00:00 to 24:00, and sorts as a string.

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';
export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;
const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

export function convertTimeToMinutes(time) {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function convertMinutesToTime(minutes) {
  const parts = [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns one hour after `start`, or the end of the day if that comes first. */
export function getDefaultEnd(start) {
  const minutes = convertTimeToMinutes(start) + MINUTES_PER_HOUR;
  return convertMinutesToTime(Math.min(minutes, MINUTES_PER_DAY));
}

/** A time picker has no 24:00, so the form holds an end at midnight as 00:00. */
export function convertEndToPickerTime(end) {
  return end === END_OF_DAY ? START_OF_DAY : end;
}

export function convertPickerTimeToEnd(pickerTime) {
  return pickerTime === START_OF_DAY ? END_OF_DAY : pickerTime;
}

/** Returns the next full hour after `time`, or the last hour of the day. */
export function getDefaultStart(time) {
  const nextHour = Math.floor(convertTimeToMinutes(time) / MINUTES_PER_HOUR) + 1;
  return convertMinutesToTime(Math.min(nextHour, HOURS_PER_DAY - 1) * MINUTES_PER_HOUR);
}

export function isTimeWithin(time, { start, end }) {
  return start <= time && time < end;
}
