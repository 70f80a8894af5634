import { clickButton } from '../actions.mjs';

export default [
  { name: 'more', path: '/more' },
  { name: 'more-appearance', path: '/more', prepare: (page) => clickButton(page, /^Appearance/) },
  { name: 'more-rates', path: '/more/exchange-rates', scenarios: ['empty', 'large', 'long-text'] },
  {
    name: 'more-rate-form',
    path: '/more/exchange-rates',
    scenario: 'large',
    prepare: (page) => clickButton(page, /^Euro/),
  },
];
