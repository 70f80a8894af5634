import { clickButton, clickTab, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/money/assets';
const mapPath = '/money/asset-map';

async function addAsset(page) {
  await clickButton(page, 'Add an asset');
  await fillField(page, 'Name', 'Savings account');
  await fillField(page, 'Value', '10000');
  await clickButton(page, 'Save asset');
}

async function openFirstHistory(page) {
  await addAsset(page);
  await clickButton(page, 'History');
}

export default [
  { name: 'assets-list', path, scenarios: ALL_SCENARIOS },
  { name: 'assets-list-end', path, scenarios: ['sample', 'long-text'], prepare: scrollToEnd },
  { name: 'assets-one-point', path, scenario: 'empty', prepare: addAsset },
  {
    name: 'assets-flat',
    path,
    scenario: 'empty',
    async prepare(page) {
      await openFirstHistory(page);
      await clickButton(page, 'Add a past value');
      await fillField(page, 'Net worth', '10000');
      await clickButton(page, 'Save value');
      await clickButton(page, 'Back');
    },
  },
  {
    name: 'assets-cursor',
    path,
    async prepare(page) {
      await page.getByRole('img', { name: /^Net worth chart/ }).hover();
      await page.mouse.down();
    },
  },
  {
    name: 'assets-with-portfolio',
    path,
    async prepare(page) {
      await page.getByRole('switch', { name: /^Include my portfolio/ }).click();
      await page.mouse.wheel(0, 400);
    },
  },
  {
    name: 'assets-form-error',
    path,
    async prepare(page) {
      await clickButton(page, 'Add an asset');
      await fillField(page, 'Value', '-2000');
      await clickButton(page, 'Save asset');
    },
  },
  { name: 'assets-form-edit', path, prepare: (page) => page.getByTestId('asset-a0').click() },
  {
    name: 'assets-history',
    path,
    scenarios: ['sample', 'long-text'],
    prepare: (page) => clickButton(page, 'History'),
  },
  { name: 'assets-history-empty', path, scenario: 'empty', prepare: openFirstHistory },
  {
    name: 'assets-history-form',
    path,
    async prepare(page) {
      await clickButton(page, 'History');
      await page
        .getByTestId(/^snapshot-/)
        .first()
        .click();
    },
  },
  { name: 'assets-map', path: mapPath, scenarios: ALL_SCENARIOS },
  {
    name: 'assets-map-one-block',
    path,
    scenario: 'empty',
    async prepare(page) {
      await addAsset(page);
      await clickTab(page, 'Asset map');
    },
  },
  {
    name: 'assets-map-group',
    path: mapPath,
    scenarios: ['sample', 'long-text'],
    prepare: (page) => clickButton(page, /^Cash/),
  },
];
