export const reminderRoutes = [
  {
    name: 'Reminders',
    type: 'section',
    path: 'life/reminders',
    getComponent: () => require('./screens/RemindersScreen').RemindersScreen,
  },
  {
    name: 'ReminderForm',
    type: 'form',
    getComponent: () => require('./screens/ReminderFormScreen').ReminderFormScreen,
  },
  {
    name: 'BirthdayForm',
    type: 'form',
    getComponent: () => require('./screens/BirthdayFormScreen').BirthdayFormScreen,
  },
];
