export const billRoutes = [
  {
    name: 'Bills',
    type: 'section',
    path: 'money/bills',
    getComponent: () => require('./screens/BillsScreen').BillsScreen,
  },
  {
    name: 'BillForm',
    type: 'form',
    getComponent: () => require('./screens/BillFormScreen').BillFormScreen,
  },
  {
    name: 'BillSectionForm',
    type: 'form',
    getComponent: () => require('./screens/BillSectionFormScreen').BillSectionFormScreen,
  },
  {
    name: 'IncomeForm',
    type: 'form',
    getComponent: () => require('./screens/IncomeFormScreen').IncomeFormScreen,
  },
];
