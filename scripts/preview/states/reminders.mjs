import { clickButton, clickRadio, fillField } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/life/reminders';

export default [
  { name: 'reminders-list', path, scenarios: ALL_SCENARIOS },
  { name: 'reminders-denied', path: `${path}?notifications=denied` },
  {
    name: 'reminders-add',
    path,
    prepare: (page) => clickButton(page, 'Add a reminder or birthday'),
  },
  {
    name: 'reminders-form',
    path,
    scenarios: ['sample', 'long-text'],
    prepare: (page) => page.getByTestId('reminder-r1').click(),
  },
  {
    name: 'reminders-birthday-form-error',
    path,
    scenario: 'empty',
    async prepare(page) {
      await clickButton(page, 'Add a birthday');
      await fillField(page, 'Name', 'Grandad');
      await fillField(page, 'Day', '31');
      await clickRadio(page, 'April');
      await clickButton(page, 'Save birthday');
    },
  },
];
