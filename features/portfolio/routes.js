export const portfolioRoutes = [
  {
    name: 'Portfolio',
    type: 'section',
    path: 'investments/portfolio',
    getComponent: () => require('./screens/PortfolioScreen').PortfolioScreen,
  },
  {
    name: 'PortfolioHistory',
    type: 'detail',
    path: 'investments/portfolio/history',
    getComponent: () => require('./screens/PortfolioHistoryScreen').PortfolioHistoryScreen,
  },
  {
    name: 'HoldingForm',
    type: 'form',
    getComponent: () => require('./screens/HoldingFormScreen').HoldingFormScreen,
  },
  {
    name: 'BuyForm',
    type: 'form',
    getComponent: () => require('./screens/BuyFormScreen').BuyFormScreen,
  },
  {
    name: 'SellForm',
    type: 'form',
    getComponent: () => require('./screens/SellFormScreen').SellFormScreen,
  },
  {
    name: 'ManualPriceForm',
    type: 'form',
    getComponent: () => require('./screens/ManualPriceFormScreen').ManualPriceFormScreen,
  },
];
