import { t } from '../../i18n';
import { formatRelativeDay } from '../../utils/dayFormat';
import { addDays, getWeekdayIndex, splitDay } from '../../utils/days';
import { findOccurrenceOnOrAfter } from '../../utils/recurrence';
import { isBillRunning } from '../bills/schedule';
import {
  findBirthdayOnOrAfter,
  findFirstDayAhead,
  findReminderDayOnOrAfter,
  splitLocalDateTime,
} from '../reminders/occurrences';

// A series describes all notifications of one record:
//   kind, recordId
//   time                        wall-clock `HH:mm`
//   findDayOnOrAfter(startDay)  the next day that has a notification, or null
//   repeatRule                  the day fields of a repeating trigger that is exact, or null
//   createContent()             `{ title, body }`; deferred, because most series exceed the budget

const MORNING_ALERT_TIME = '09:00';
const SHORTEST_MONTH_LENGTH = 28;

/** Returns null for a day that some months lack, which phones do not clamp as the app does. */
function createYearlyRule(month, dayOfMonth) {
  const isLeapDay = month === 2 && dayOfMonth > SHORTEST_MONTH_LENGTH;
  return isLeapDay ? null : { type: 'yearly', month, dayOfMonth };
}

function createReminderRule(reminder, localTime) {
  const { repeat } = reminder;
  if (repeat === 'none') return null;

  // A repeating trigger has no start date, so it would fire before a series that starts later.
  const { day: anchorDay, time } = splitLocalDateTime(reminder.at);
  const nextMatch = findOccurrenceOnOrAfter(anchorDay, repeat, findFirstDayAhead(time, localTime));
  if (nextMatch < anchorDay) return null;

  const { month, dayOfMonth } = splitDay(anchorDay);
  if (repeat === 'daily') return { type: 'daily' };
  if (repeat === 'weekly') return { type: 'weekly', weekdayIndex: getWeekdayIndex(anchorDay) };
  if (repeat === 'yearly') return createYearlyRule(month, dayOfMonth);
  return dayOfMonth <= SHORTEST_MONTH_LENGTH ? { type: 'monthly', dayOfMonth } : null;
}

function createReminderSeries(reminder, localTime) {
  const { time } = splitLocalDateTime(reminder.at);
  return {
    kind: 'reminder',
    recordId: reminder.id,
    time,
    findDayOnOrAfter: (startDay) => findReminderDayOnOrAfter(reminder, startDay),
    repeatRule: createReminderRule(reminder, localTime),
    createContent: () => ({
      title: reminder.title,
      body: t('notifications.content.reminder', { time }),
    }),
  };
}

// The text has no age, because a yearly trigger repeats it unchanged.
function createBirthdaySeries(birthday) {
  return {
    kind: 'birthday',
    recordId: birthday.id,
    time: MORNING_ALERT_TIME,
    findDayOnOrAfter: (startDay) => findBirthdayOnOrAfter(birthday, startDay),
    repeatRule: createYearlyRule(birthday.month, birthday.day),
    createContent: () => ({
      title: t('reminders.row.birthday', { name: birthday.name }),
      body: t('notifications.content.birthday'),
    }),
  };
}

/** Due dates before `nextDue` are paid, and have no alert. */
function findAlertDayOnOrAfter(bill, startDay) {
  const earliestDueDay = addDays(startDay, bill.alertDaysBefore);
  const dueDay =
    bill.nextDue >= earliestDueDay
      ? bill.nextDue
      : findOccurrenceOnOrAfter(bill.anchorDate, bill.frequency, earliestDueDay);
  if (bill.endDate !== null && dueDay > bill.endDate) return null;
  return addDays(dueDay, -bill.alertDaysBefore);
}

// The text has no amount, because it shows on the lock screen.
function createBillSeries(bill, { today }) {
  return {
    kind: 'bill',
    recordId: bill.id,
    time: MORNING_ALERT_TIME,
    findDayOnOrAfter: (startDay) => findAlertDayOnOrAfter(bill, startDay),
    repeatRule: null,
    createContent: () => ({
      title: bill.name,
      body: t('notifications.content.bill', {
        day: formatRelativeDay(addDays(today, bill.alertDaysBefore), today),
      }),
    }),
  };
}

/** `localTime` is `{ today, time }`. */
export function listNotificationSeries({ reminders, birthdays, bills }, localTime) {
  const billsWithAlert = bills.filter(
    (bill) => bill.alertDaysBefore !== null && isBillRunning(bill),
  );
  return [
    ...reminders.map((reminder) => createReminderSeries(reminder, localTime)),
    ...birthdays.map(createBirthdaySeries),
    ...billsWithAlert.map((bill) => createBillSeries(bill, localTime)),
  ];
}
