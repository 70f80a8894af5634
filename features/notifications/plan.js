import { listNotificationSeries } from './series';
import { sortBy } from '../../utils/collections';
import { addDays, convertDateToDay, convertDateToTime, convertDayToDate } from '../../utils/days';
import { findFirstDayAhead } from '../reminders/occurrences';

// iOS keeps 64 pending notifications and drops the rest without an error.
const MAX_NOTIFICATION_COUNT = 60;
// How far ahead a dated series is scheduled. Its next occurrence is scheduled at any distance.
const HORIZON_DAY_COUNT = 366;
const PRIORITY_TRIGGER_TYPES = ['daily', 'weekly'];

function getSortKey({ series, day }) {
  const priority = PRIORITY_TRIGGER_TYPES.includes(series.repeatRule?.type) ? 0 : 1;
  return `${priority}${day}${series.time}`;
}

function selectWithinBudget(occurrences) {
  return sortBy(occurrences, getSortKey).slice(0, MAX_NOTIFICATION_COUNT);
}

/** A series with a repeating trigger needs only its first occurrence. */
function expandOccurrence({ series, day: firstDay }, horizonDay) {
  const occurrences = [{ series, day: firstDay }];
  if (series.repeatRule || firstDay > horizonDay) return occurrences;

  let day = series.findDayOnOrAfter(addDays(firstDay, 1));
  while (day !== null && day <= horizonDay && occurrences.length < MAX_NOTIFICATION_COUNT) {
    occurrences.push({ series, day });
    day = series.findDayOnOrAfter(addDays(day, 1));
  }
  return occurrences;
}

function createRequest({ series, day }) {
  const { kind, recordId, time, repeatRule } = series;
  const [hour, minute] = time.split(':').map(Number);
  return {
    id: `${kind}:${recordId}:${repeatRule?.type ?? day}:${time}`,
    ...series.createContent(),
    data: { kind, recordId },
    trigger: repeatRule
      ? { ...repeatRule, hour, minute }
      : { type: 'date', timestamp: convertDayToDate(day, time).getTime() },
  };
}

/**
 * Returns the requests that should be pending at the Date `now`: daily and weekly triggers first,
 * and the rest by next occurrence.
 */
export function planNotifications(records, now) {
  const localTime = { today: convertDateToDay(now), time: convertDateToTime(now) };
  const horizonDay = addDays(localTime.today, HORIZON_DAY_COUNT);

  const firstOccurrences = listNotificationSeries(records, localTime)
    .map((series) => ({
      series,
      day: series.findDayOnOrAfter(findFirstDayAhead(series.time, localTime)),
    }))
    .filter(({ day }) => day !== null);
  const occurrences = selectWithinBudget(firstOccurrences).flatMap((occurrence) =>
    expandOccurrence(occurrence, horizonDay),
  );

  // In the hour that repeats when clocks go back, a later wall-clock time can be a past instant.
  return selectWithinBudget(occurrences)
    .map(createRequest)
    .filter(({ trigger }) => trigger.type !== 'date' || trigger.timestamp > now.getTime());
}
