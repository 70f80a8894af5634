import { clickButton, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/money/projection';

export default [
  { name: 'projection', path, scenarios: ALL_SCENARIOS },
  { name: 'projection-end', path, scenario: 'long-text', prepare: scrollToEnd },
  {
    name: 'projection-what-if',
    path,
    prepare: (page) => page.getByRole('checkbox').first().click(),
  },
  {
    name: 'projection-income-only',
    path,
    scenario: 'empty',
    async prepare(page) {
      await clickButton(page, 'Add income');
      await fillField(page, 'Income', '3000');
      await clickButton(page, 'Save income');
    },
  },
  {
    name: 'projection-form-error',
    path,
    async prepare(page) {
      await clickButton(page, 'Change assumptions');
      await fillField(page, 'Years ahead', '50');
      await clickButton(page, 'Update outlook');
    },
  },
];
