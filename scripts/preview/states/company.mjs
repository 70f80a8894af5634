import { clickButton } from '../actions.mjs';

export default [
  { name: 'company-covered', path: '/company/AAPL', scenarios: ['empty', 'sample'] },
  {
    name: 'company-notes',
    path: '/company/MSFT',
    scenarios: ['sample', 'long-text'],
    prepare: (page) => clickButton(page, /^\d notes?$/),
  },
  { name: 'company-uncovered', path: '/company/OXY' },
  { name: 'company-unknown', path: '/company/WWWWWWWWWWWWWWWWWWWW', scenario: 'long-text' },
  { name: 'company-invalid', path: '/company/not%20a%20symbol' },
];
