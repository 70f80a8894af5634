import { convertDayToNumber } from '../../utils/days';

/** `step` is 1 to count forwards from `startDayNumber`, or -1 to count backwards. */
function countConsecutiveDays(dayNumbers, startDayNumber, step) {
  let dayCount = 0;
  while (dayNumbers.has(startDayNumber + dayCount * step)) dayCount += 1;
  return dayCount;
}

/**
 * The current streak ends today, or yesterday while today is not done. `doneDates` may be unsorted
 * or hold duplicates; dates after `today` do not count.
 */
export function calculateStreaks(doneDates, today) {
  const dayNumbers = new Set(doneDates.filter((day) => day <= today).map(convertDayToNumber));
  const todayNumber = convertDayToNumber(today);
  const endDayNumber = dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;

  let bestStreak = 0;
  for (const dayNumber of dayNumbers) {
    const isStreakStart = !dayNumbers.has(dayNumber - 1);
    if (isStreakStart) {
      bestStreak = Math.max(bestStreak, countConsecutiveDays(dayNumbers, dayNumber, 1));
    }
  }
  return { currentStreak: countConsecutiveDays(dayNumbers, endDayNumber, -1), bestStreak };
}

/** Returns a Set of the done dates from `startDay` to `endDay` inclusive. */
export function selectDoneDates(doneDates, startDay, endDay) {
  return new Set(doneDates.filter((day) => day >= startDay && day <= endDay));
}
