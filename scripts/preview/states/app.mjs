import { clickButton, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

export default [
  { name: 'dashboard', path: '/', scenarios: ALL_SCENARIOS },
  { name: 'dashboard-end', path: '/', scenarios: ['sample', 'long-text'], prepare: scrollToEnd },
  { name: 'dashboard-quick-add', path: '/', prepare: (page) => clickButton(page, 'Quick add') },
  { name: 'dashboard-hidden', path: '/', prepare: (page) => clickButton(page, 'Hide amounts') },
  { name: 'dashboard-cards', path: '/', prepare: (page) => clickButton(page, 'Choose cards') },
  { name: 'app-drawer', path: '/', prepare: (page) => clickButton(page, 'Open menu') },
  { name: 'app-recovery', path: '/?storage=damaged' },
  {
    name: 'app-save-failure',
    path: '/money/bills?storage=full',
    async prepare(page) {
      await clickButton(page, /^Edit income/);
      await fillField(page, 'Income', '5000');
      await clickButton(page, 'Save income');
    },
  },
  { name: 'legal-privacy', path: '/privacy' },
  { name: 'legal-terms', path: '/terms' },
];
