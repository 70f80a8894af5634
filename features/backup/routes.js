export const backupRoutes = [
  {
    name: 'Export',
    type: 'detail',
    path: 'more/export',
    getComponent: () => require('./screens/ExportScreen').ExportScreen,
  },
  {
    name: 'Import',
    type: 'detail',
    path: 'more/import',
    getComponent: () => require('./screens/ImportScreen').ImportScreen,
  },
  {
    name: 'RestorePoints',
    type: 'detail',
    path: 'more/restore-points',
    getComponent: () => require('./screens/RestorePointsScreen').RestorePointsScreen,
  },
  {
    name: 'DeleteAll',
    type: 'detail',
    path: 'more/delete-all',
    getComponent: () => require('./screens/DeleteAllScreen').DeleteAllScreen,
  },
];
