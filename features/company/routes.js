export const companyRoutes = [
  {
    name: 'Company',
    type: 'detail',
    path: 'company/:symbol',
    getComponent: () => require('./screens/CompanyScreen').CompanyScreen,
  },
];
