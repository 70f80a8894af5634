export const legalRoutes = [
  {
    name: 'PrivacyPolicy',
    type: 'detail',
    path: 'privacy',
    getComponent: () => require('./screens/LegalScreens').PrivacyPolicyScreen,
  },
  {
    name: 'Terms',
    type: 'detail',
    path: 'terms',
    getComponent: () => require('./screens/LegalScreens').TermsScreen,
  },
];
