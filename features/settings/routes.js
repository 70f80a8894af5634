export const settingsRoutes = [
  {
    name: 'More',
    type: 'section',
    path: 'more',
    getComponent: () => require('./screens/MoreScreen').MoreScreen,
  },
  {
    name: 'ExchangeRates',
    type: 'detail',
    path: 'more/exchange-rates',
    getComponent: () => require('./screens/ExchangeRatesScreen').ExchangeRatesScreen,
  },
  {
    name: 'ExchangeRateForm',
    type: 'form',
    getComponent: () => require('./screens/ExchangeRateFormScreen').ExchangeRateFormScreen,
  },
];
