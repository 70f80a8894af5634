export const searchRoutes = [
  {
    name: 'Search',
    type: 'detail',
    path: 'search',
    getComponent: () => require('./screens/SearchScreen').SearchScreen,
  },
];
