import { format } from 'date-fns/format';

import { t } from '../i18n';
import { addDays, convertDayToDate, countDaysBetween } from './days';
import { memoizeByArguments } from './memoize';

const DAY_PATTERNS = {
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  shortWithWeekday: 'EEE d MMM',
  long: 'd MMMM yyyy',
  longWithWeekday: 'EEEE d MMMM',
  field: 'EEE d MMMM yyyy',
  month: 'MMMM',
  monthShort: 'MMM',
  monthInitial: 'MMMMM',
  monthAndYear: 'MMMM yyyy',
  monthShortAndYear: 'MMM yyyy',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayInitial: 'EEEEE',
};

const REFERENCE_MONDAY = '2024-01-01';
const MAX_RELATIVE_DAY_COUNT = 14;

/** `style` is a key of DAY_PATTERNS. */
export const formatDay = memoizeByArguments((day, style) =>
  format(convertDayToDate(day), DAY_PATTERNS[style]),
);

/** `weekdayIndex` 0 is Monday. `style` is `weekday`, `weekdayShort` or `weekdayInitial`. */
export function formatWeekday(weekdayIndex, style) {
  return formatDay(addDays(REFERENCE_MONDAY, weekdayIndex), style);
}

/** Returns "5 Jun", with the year when it differs from today's. */
export function formatShortDay(day, today) {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
}

/** Returns "today", "in 3 days" or "3 days ago", and the date beyond two weeks. */
export function formatRelativeDay(day, today) {
  const dayCount = countDaysBetween(today, day);
  if (Math.abs(dayCount) > MAX_RELATIVE_DAY_COUNT) return formatShortDay(day, today);
  if (dayCount === 0) return t('common.days.today');
  return t(dayCount > 0 ? 'common.days.ahead' : 'common.days.ago', { count: Math.abs(dayCount) });
}
