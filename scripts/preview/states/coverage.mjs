import { clickTab, scrollToEnd } from '../actions.mjs';

const path = '/investments/coverage';

const openSection = (name) => async (page) => {
  await clickTab(page, name);
  await page.getByRole('tab', { name, exact: true }).evaluate((tab) => tab.scrollIntoView());
};

export default [
  { name: 'coverage-list', path },
  { name: 'coverage-list-end', path, prepare: scrollToEnd },
  { name: 'coverage-business', path: '/company/COST', prepare: openSection('Business') },
  { name: 'coverage-moat', path: '/company/COST', prepare: openSection('Moat') },
  { name: 'coverage-financials', path: '/company/V', prepare: openSection('Financials') },
  { name: 'coverage-financials-loss', path: '/company/AMZN', prepare: openSection('Financials') },
  { name: 'coverage-risks', path: '/company/JNJ', prepare: openSection('Risks') },
];
