const sumLengths = (...collections) => collections.reduce((sum, { length }) => sum + length, 0);

/** Counts records by display group. Sections and lists are left out, so a first launch has none. */
export function countRecordsByGroup(records) {
  const exercises = records.workoutPlan.weeks.flatMap(({ days }) => days.flat());
  return {
    bills: records.bills.length,
    assetsAndGoals: sumLengths(records.assets, records.goals),
    holdingsAndNotes: sumLengths(records.holdings, records.researchNotes),
    tasksAndHabits: sumLengths(records.tasks, records.habits),
    other: sumLengths(
      records.netWorthSnapshots,
      records.portfolioSnapshots,
      records.watchItems,
      records.reminders,
      records.birthdays,
      records.stepDays,
      records.timetableBlocks,
      exercises,
    ),
  };
}

export function countRecords(records) {
  return Object.values(countRecordsByGroup(records)).reduce((sum, count) => sum + count, 0);
}
