export const researchRoutes = [
  {
    name: 'Research',
    type: 'section',
    path: 'investments/research',
    getComponent: () => require('./screens/ResearchScreen').ResearchScreen,
  },
  {
    name: 'NoteEditor',
    type: 'detail',
    getComponent: () => require('./screens/NoteEditorScreen').NoteEditorScreen,
  },
  {
    name: 'WatchItemForm',
    type: 'form',
    getComponent: () => require('./screens/WatchItemFormScreen').WatchItemFormScreen,
  },
];
