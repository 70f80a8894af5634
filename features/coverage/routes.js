export const coverageRoutes = [
  {
    name: 'Coverage',
    type: 'section',
    path: 'investments/coverage',
    getComponent: () => require('./screens/CoverageScreen').CoverageScreen,
  },
];
