import { clickButton } from '../actions.mjs';

export default [
  {
    name: 'notifications-options',
    path: '/more?notifications=denied',
    prepare: (page) => clickButton(page, /^Notifications/),
  },
];
