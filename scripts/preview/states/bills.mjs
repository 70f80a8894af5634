import { clickButton, clickRadio, dragBy, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/money/bills';

export default [
  { name: 'bills-list', path, scenarios: ALL_SCENARIOS },
  { name: 'bills-forecast', path: `${path}?view=forecast`, scenarios: ALL_SCENARIOS },
  { name: 'bills-calendar', path: `${path}?view=calendar`, scenarios: ALL_SCENARIOS },
  { name: 'bills-list-end', path, scenario: 'long-text', prepare: scrollToEnd },
  {
    name: 'bills-swiped',
    isShiftedSideways: true,
    path,
    prepare: (page) => dragBy(page, page.getByTestId('bill-b1'), { x: -120 }),
  },
  { name: 'bills-menu', path, prepare: (page) => page.getByTestId('bill-b1').click() },
  {
    name: 'bills-section-delete',
    path,
    async prepare(page) {
      await clickButton(page, 'Options for Home');
      await clickButton(page, 'Delete section');
    },
  },
  { name: 'bills-income-form', path, prepare: (page) => clickButton(page, /^Edit income/) },
  {
    name: 'bills-form-error',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a bill');
      await fillField(page, 'Name', 'Car insurance');
      await clickRadio(page, 'Yearly');
      await fillField(page, 'Amount', '840.505');
      await clickButton(page, 'Save bill');
    },
  },
  {
    name: 'bills-form-edit',
    path,
    async prepare(page) {
      await page.getByTestId('bill-b1').click();
      await clickButton(page, 'Edit');
      await clickButton(page, 'More options');
      await scrollToEnd(page);
    },
  },
  {
    name: 'bills-form-currency',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a bill');
      await clickButton(page, 'Currency, USD');
    },
  },
  {
    name: 'bills-form-discard',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a bill');
      await fillField(page, 'Name', 'Rent');
      await clickButton(page, 'Close');
    },
  },
];
