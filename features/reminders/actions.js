import { findById, removeById, upsertById } from '../../utils/collections';

/** Creates or updates the reminder with `id`. It also undoes deleteReminder. */
export function saveReminder({ reminders }, { id, title, at, repeat }) {
  const notificationId = findById(reminders, id)?.notificationId ?? null;
  return { reminders: upsertById(reminders, { id, title, at, repeat, notificationId }) };
}

export function deleteReminder({ reminders }, reminderId) {
  return { reminders: removeById(reminders, reminderId) };
}

/** `notificationIds` maps a reminder ID to its next notification. Other reminders get null. */
export function setNotificationIds({ reminders }, notificationIds) {
  const updatedReminders = reminders.map((reminder) => {
    const notificationId = notificationIds.get(reminder.id) ?? null;
    return notificationId === reminder.notificationId ? reminder : { ...reminder, notificationId };
  });
  const hasChanged = updatedReminders.some((reminder, index) => reminder !== reminders[index]);
  return hasChanged ? { reminders: updatedReminders } : {};
}

/** Creates or updates the birthday with `id`. It also undoes deleteBirthday. */
export function saveBirthday({ birthdays }, { id, name, day, month, year }) {
  return { birthdays: upsertById(birthdays, { id, name, day, month, year }) };
}

export function deleteBirthday({ birthdays }, birthdayId) {
  return { birthdays: removeById(birthdays, birthdayId) };
}
