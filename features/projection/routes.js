export const projectionRoutes = [
  {
    name: 'Projection',
    type: 'section',
    path: 'money/projection',
    getComponent: () => require('./screens/ProjectionScreen').ProjectionScreen,
  },
  {
    name: 'ProjectionForm',
    type: 'form',
    getComponent: () => require('./screens/ProjectionFormScreen').ProjectionFormScreen,
  },
];
