import { calculateAge, splitLocalDateTime } from './occurrences';
import { t } from '../../i18n';
import { formatDay, formatRelativeDay } from '../../utils/dayFormat';
import { countDaysBetween } from '../../utils/days';
import { capitalizeFirstLetter } from '../../utils/text';

const YEAR_DAY_COUNT = 365;

/** Returns "Today", "Tomorrow", "Yesterday" or "Wed 13 Jan", with the year from a year away. */
export function formatEntryDay(day, today) {
  const distance = Math.abs(countDaysBetween(today, day));
  if (distance <= 1) return capitalizeFirstLetter(formatRelativeDay(day, today));
  return formatDay(day, distance < YEAR_DAY_COUNT ? 'shortWithWeekday' : 'shortWithYear');
}

/** Returns "Sun 31 Jan, 10:00 · monthly" for the occurrence on `day`. */
export function formatReminderSchedule(reminder, day, today) {
  const dayAndTime = `${formatEntryDay(day, today)}, ${splitLocalDateTime(reminder.at).time}`;
  if (reminder.repeat === 'none') return dayAndTime;
  return `${dayAndTime} · ${t(`reminders.repeats.${reminder.repeat}`).toLowerCase()}`;
}

export function formatBirthdayTitle(birthday, day) {
  const age = calculateAge(birthday, day);
  const { name } = birthday;
  return age === null
    ? t('reminders.row.birthday', { name })
    : t('reminders.row.turns', { name, age });
}
