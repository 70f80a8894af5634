import { clickButton, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/investments/portfolio';
const FAILURES = ['offline', 'rate-limited', 'unauthorized', 'not-configured', 'timeout'];

async function fillNewHolding(page, symbol) {
  await clickButton(page, 'Add a holding');
  await fillField(page, 'Symbol', symbol);
  await fillField(page, 'Shares', '10');
  await fillField(page, 'Average cost', '152.25');
}

async function chooseMenuOption(page, option) {
  await page.getByTestId('holding-h0').click();
  await clickButton(page, option);
}

export default [
  { name: 'portfolio-list', path, scenarios: ALL_SCENARIOS },
  { name: 'portfolio-end', path, scenarios: ['sample', 'long-text'], prepare: scrollToEnd },
  ...FAILURES.map((failure) => ({
    name: `portfolio-${failure}`,
    path: `${path}?quotes=${failure}`,
  })),
  {
    name: 'portfolio-first-day',
    path,
    scenario: 'empty',
    async prepare(page) {
      await fillNewHolding(page, 'AAPL');
      await clickButton(page, 'Add holding');
      await page.getByTestId('portfolio-total').waitFor();
    },
  },
  {
    name: 'portfolio-history',
    path: `${path}/history`,
    scenarios: ['sample', 'empty', 'long-text'],
  },
  { name: 'portfolio-menu', path, prepare: (page) => page.getByTestId('holding-h0').click() },
  {
    name: 'portfolio-form-suggestions',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a holding');
      await fillField(page, 'Symbol', 'micro');
    },
  },
  {
    name: 'portfolio-form-preview',
    path,
    async prepare(page) {
      await fillNewHolding(page, 'COST');
      await page.getByTestId('holding-preview-value').filter({ hasText: '$' }).waitFor();
      await clickButton(page, 'More options');
    },
  },
  {
    name: 'portfolio-form-unknown',
    path,
    async prepare(page) {
      await fillNewHolding(page, 'ZZZZ9');
      await clickButton(page, 'Add holding');
    },
  },
  {
    name: 'portfolio-form-manual',
    path,
    scenario: 'long-text',
    prepare: (page) => chooseMenuOption(page, 'Edit'),
  },
  {
    name: 'portfolio-form-buy',
    path,
    async prepare(page) {
      await chooseMenuOption(page, 'Buy');
      await fillField(page, 'Shares bought', '5');
    },
  },
  {
    name: 'portfolio-form-sell',
    path,
    async prepare(page) {
      await chooseMenuOption(page, 'Sell');
      await clickButton(page, 'Sell all');
    },
  },
  {
    name: 'portfolio-form-price',
    path,
    prepare: (page) => chooseMenuOption(page, 'Enter the price myself'),
  },
];
