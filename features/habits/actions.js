import { findById, removeById, updateById, upsertById } from '../../utils/collections';

/** Creates or updates the habit with `id`. */
export function saveHabit({ habits }, { id, name, color }, today) {
  const habit = findById(habits, id) ?? { id, createdAt: today, doneDates: [] };
  return { habits: upsertById(habits, { ...habit, name, color }) };
}

/** A `day` after `today` is left unchanged. */
export function setHabitDayDone({ habits }, { habitId, day, isDone }, today) {
  const habit = findById(habits, habitId);
  if (!habit || day > today) return {};
  const otherDates = habit.doneDates.filter((doneDate) => doneDate !== day);
  const doneDates = isDone ? [...otherDates, day] : otherDates;
  return { habits: updateById(habits, habitId, { doneDates }) };
}

export function deleteHabit({ habits }, habitId) {
  return { habits: removeById(habits, habitId) };
}

/** Undoes deleteHabit. */
export function restoreHabit({ habits }, habit, index) {
  return { habits: removeById(habits, habit.id).toSpliced(index, 0, habit) };
}
