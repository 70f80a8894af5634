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
  {
    name: 'CurrencyConversionForm',
    type: 'form',
    getComponent: () =>
      require('./screens/CurrencyConversionFormScreen').CurrencyConversionFormScreen,
  },
  {
    name: 'About',
    type: 'detail',
    path: 'more/about',
    getComponent: () => require('./screens/AboutScreen').AboutScreen,
  },
];
