import { addDays, addMonths, countCalendarMonthsBetween, countDaysBetween } from './days';

// A series is an anchor day and a frequency. Each occurrence is computed from the anchor, never from
// its predecessor, so the 31st returns after a short month.

const INTERVALS = {
  daily: { days: 1 },
  weekly: { days: 7 },
  biweekly: { days: 14 },
  monthly: { months: 1 },
  quarterly: { months: 3 },
  yearly: { months: 12 },
};

/** Index 0 is the anchor. A negative index extends the series backwards. */
export function getOccurrence(anchorDay, frequency, index) {
  const { days, months } = INTERVALS[frequency];
  return days ? addDays(anchorDay, days * index) : addMonths(anchorDay, months * index);
}

function findIndexOnOrAfter(anchorDay, frequency, day) {
  const { days, months } = INTERVALS[frequency];
  if (days) return Math.ceil(countDaysBetween(anchorDay, day) / days);
  const index = Math.floor(countCalendarMonthsBetween(anchorDay, day) / months);
  return getOccurrence(anchorDay, frequency, index) < day ? index + 1 : index;
}

/** The result precedes `anchorDay` when `day` is early enough: the series has no first occurrence. */
export function findOccurrenceOnOrAfter(anchorDay, frequency, day) {
  return getOccurrence(anchorDay, frequency, findIndexOnOrAfter(anchorDay, frequency, day));
}

/** `startDay` and `endDay` are inclusive. */
export function listOccurrences(anchorDay, frequency, startDay, endDay) {
  const startIndex = findIndexOnOrAfter(anchorDay, frequency, startDay);
  const occurrences = [];
  for (let index = startIndex; ; index += 1) {
    const day = getOccurrence(anchorDay, frequency, index);
    if (day > endDay) return occurrences;
    occurrences.push(day);
  }
}
