export const assetRoutes = [
  {
    name: 'Assets',
    type: 'section',
    path: 'money/assets',
    getComponent: () => require('./screens/AssetsScreen').AssetsScreen,
  },
  {
    name: 'AssetMap',
    type: 'section',
    path: 'money/asset-map',
    getComponent: () => require('./screens/AssetMapScreen').AssetMapScreen,
  },
  {
    name: 'AssetGroup',
    type: 'detail',
    getComponent: () => require('./screens/AssetGroupScreen').AssetGroupScreen,
  },
  {
    name: 'AssetForm',
    type: 'form',
    getComponent: () => require('./screens/AssetFormScreen').AssetFormScreen,
  },
  {
    name: 'NetWorthHistory',
    type: 'detail',
    getComponent: () => require('./screens/NetWorthHistoryScreen').NetWorthHistoryScreen,
  },
  {
    name: 'NetWorthSnapshotForm',
    type: 'form',
    getComponent: () => require('./screens/SnapshotFormScreen').SnapshotFormScreen,
  },
];
