export const quoteRoutes = [
  {
    name: 'LivePrices',
    type: 'detail',
    path: 'more/live-prices',
    getComponent: () => require('./screens/LivePricesScreen').LivePricesScreen,
  },
  {
    name: 'QuoteKeyForm',
    type: 'form',
    getComponent: () => require('./screens/QuoteKeyFormScreen').QuoteKeyFormScreen,
  },
];
