import { clickButton, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/money/goals';

const openContributionForm = (page) => clickButton(page, /^Add contribution to/);

export default [
  { name: 'goals-list', path, scenarios: ALL_SCENARIOS },
  { name: 'goals-list-end', path, scenario: 'long-text', prepare: scrollToEnd },
  { name: 'goals-menu', path, prepare: (page) => clickButton(page, 'Options for House deposit') },
  {
    name: 'goals-contribution',
    path,
    scenarios: ['sample', 'long-text'],
    prepare: openContributionForm,
  },
  {
    name: 'goals-reached',
    path,
    async prepare(page) {
      await openContributionForm(page);
      await clickButton(page, /^The rest/);
      await clickButton(page, 'Add to goal');
    },
  },
  {
    name: 'goals-withdrawal-error',
    path,
    async prepare(page) {
      await clickButton(page, 'Take money out of New bike');
      await fillField(page, 'Amount', '700');
      await clickButton(page, 'Take out');
    },
  },
  {
    name: 'goals-form-error',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a goal');
      await clickButton(page, 'More options');
      await fillField(page, 'Name', 'Emergency fund');
      await fillField(page, 'Target', '0');
      await clickButton(page, 'Save goal');
    },
  },
];
