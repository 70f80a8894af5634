export const habitRoutes = [
  {
    name: 'Habits',
    type: 'section',
    path: 'life/habits',
    getComponent: () => require('./screens/HabitsScreen').HabitsScreen,
  },
  {
    name: 'HabitDetail',
    type: 'detail',
    getComponent: () => require('./screens/HabitDetailScreen').HabitDetailScreen,
  },
  {
    name: 'HabitForm',
    type: 'form',
    getComponent: () => require('./screens/HabitFormScreen').HabitFormScreen,
  },
];
