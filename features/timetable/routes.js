export const timetableRoutes = [
  {
    name: 'Timetable',
    type: 'section',
    path: 'life/timetable',
    getComponent: () => require('./screens/TimetableScreen').TimetableScreen,
  },
  {
    name: 'TimetableBlockForm',
    type: 'form',
    getComponent: () => require('./screens/TimetableBlockFormScreen').TimetableBlockFormScreen,
  },
];
