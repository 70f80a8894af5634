export const gymRoutes = [
  {
    name: 'Gym',
    type: 'section',
    path: 'life/gym',
    getComponent: () => require('./screens/GymScreen').GymScreen,
  },
  {
    name: 'ExerciseForm',
    type: 'form',
    getComponent: () => require('./screens/ExerciseFormScreen').ExerciseFormScreen,
  },
  {
    name: 'StepDayForm',
    type: 'form',
    getComponent: () => require('./screens/StepDayFormScreen').StepDayFormScreen,
  },
  {
    name: 'StepGoalForm',
    type: 'form',
    getComponent: () => require('./screens/StepGoalFormScreen').StepGoalFormScreen,
  },
];
