// A day is a local calendar date, `YYYY-MM-DD`; a month is `YYYY-MM`. Both sort as strings.
// Arithmetic uses day numbers (days since 1970-01-01), which no time zone affects.

const MILLISECONDS_PER_DAY = 86_400_000;
const DAY_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** `month` is 1 to 12. */
export function joinDay(year, month, dayOfMonth) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(dayOfMonth)}`;
}

export function splitDay(day) {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

export function countDaysInMonth(year, month) {
  return (Date.UTC(year, month, 1) - Date.UTC(year, month - 1, 1)) / MILLISECONDS_PER_DAY;
}

export function isValidDay(value) {
  if (typeof value !== 'string' || !DAY_PATTERN.test(value)) return false;
  const { year, month, dayOfMonth } = splitDay(value);
  return dayOfMonth <= 28 || dayOfMonth <= countDaysInMonth(year, month);
}

export function convertDateToDay(date) {
  return joinDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the local wall-clock time, `HH:mm`. */
export function convertDateToTime(date) {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** The default `time` is noon, because a daylight saving change can skip midnight. */
export function convertDayToDate(day, time = '12:00') {
  const { year, month, dayOfMonth } = splitDay(day);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, dayOfMonth, hour, minute);
}

export function convertDayToNumber(day) {
  const { year, month, dayOfMonth } = splitDay(day);
  return Date.UTC(year, month - 1, dayOfMonth) / MILLISECONDS_PER_DAY;
}

export function convertNumberToDay(dayNumber) {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return joinDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function addDays(day, dayCount) {
  return convertNumberToDay(convertDayToNumber(day) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(day, monthCount) {
  const { year, month, dayOfMonth } = splitDay(day);
  const monthIndex = year * 12 + (month - 1) + monthCount;
  const newYear = Math.floor(monthIndex / 12);
  const newMonth = (monthIndex % 12) + 1;
  return joinDay(newYear, newMonth, Math.min(dayOfMonth, countDaysInMonth(newYear, newMonth)));
}

export function countDaysBetween(startDay, endDay) {
  return convertDayToNumber(endDay) - convertDayToNumber(startDay);
}

/** Counts month boundaries and ignores the day of the month. */
export function countCalendarMonthsBetween(startDay, endDay) {
  const start = splitDay(startDay);
  const end = splitDay(endDay);
  return (end.year - start.year) * 12 + (end.month - start.month);
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(day) {
  const thursdayIndex = 3; // Day number 0 is a Thursday.
  return (((convertDayToNumber(day) + thursdayIndex) % 7) + 7) % 7;
}

export function getMonth(day) {
  return day.slice(0, 7);
}

export function getMonthStart(month) {
  return `${month}-01`;
}

export function getMonthEnd(month) {
  return addDays(addMonths(getMonthStart(month), 1), -1);
}

export function shiftMonth(month, monthCount) {
  return getMonth(addMonths(getMonthStart(month), monthCount));
}
