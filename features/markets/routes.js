export const marketRoutes = [
  {
    name: 'Markets',
    type: 'section',
    path: 'investments/markets',
    getComponent: () => require('./screens/MarketsScreen').MarketsScreen,
  },
];
