export const goalRoutes = [
  {
    name: 'Goals',
    type: 'section',
    path: 'money/goals',
    getComponent: () => require('./screens/GoalsScreen').GoalsScreen,
  },
  {
    name: 'GoalForm',
    type: 'form',
    getComponent: () => require('./screens/GoalFormScreen').GoalFormScreen,
  },
  {
    name: 'GoalContributionForm',
    type: 'form',
    getComponent: () => require('./screens/GoalContributionFormScreen').GoalContributionFormScreen,
  },
  {
    name: 'GoalWithdrawalForm',
    type: 'form',
    getComponent: () => require('./screens/GoalWithdrawalFormScreen').GoalWithdrawalFormScreen,
  },
];
