export const taskRoutes = [
  {
    name: 'Tasks',
    type: 'section',
    path: 'life/tasks',
    getComponent: () => require('./screens/TasksScreen').TasksScreen,
  },
  {
    name: 'TaskForm',
    type: 'form',
    getComponent: () => require('./screens/TaskFormScreen').TaskFormScreen,
  },
  {
    name: 'TaskListForm',
    type: 'form',
    getComponent: () => require('./screens/TaskListFormScreen').TaskListFormScreen,
  },
];
