export const learnRoutes = [
  {
    name: 'Learn',
    type: 'section',
    path: 'investments/learn',
    getComponent: () => require('./screens/LearnScreen').LearnScreen,
  },
  {
    name: 'Article',
    type: 'detail',
    path: 'learn/:articleId',
    getComponent: () => require('./screens/ArticleScreen').ArticleScreen,
  },
];
