import { formatDay, formatShortDay } from '../../utils/dayFormat';
import { convertDateToDay, convertDateToTime, countDaysBetween } from '../../utils/days';

const MAX_WEEKDAY_AGE_DAYS = 6;

/** Returns "16:00" for today, "Fri 16:00" within a week, and otherwise "8 Jan, 16:00". */
export function formatPriceInstant(instant, today) {
  const date = new Date(instant);
  const day = convertDateToDay(date);
  const time = convertDateToTime(date);
  const ageDays = countDaysBetween(day, today);
  if (ageDays === 0) return time;
  if (ageDays > 0 && ageDays <= MAX_WEEKDAY_AGE_DAYS) {
    return `${formatDay(day, 'weekdayShort')} ${time}`;
  }
  return `${formatShortDay(day, today)}, ${time}`;
}
