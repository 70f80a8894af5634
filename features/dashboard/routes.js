export const dashboardRoutes = [
  {
    name: 'Dashboard',
    type: 'section',
    path: '',
    getComponent: () => require('./screens/DashboardScreen').DashboardScreen,
  },
];
