import { clickRadio, scrollToEnd } from '../actions.mjs';

const path = '/investments/markets';

export default [
  { name: 'markets-top30', path },
  { name: 'markets-top30-end', path, prepare: scrollToEnd },
  { name: 'markets-sp500', path: `${path}?view=sp500` },
  {
    name: 'markets-sp500-no-results',
    path: `${path}?view=sp500`,
    async prepare(page) {
      await clickRadio(page, 'Energy');
      await page.getByRole('searchbox').fill('microsoft');
    },
  },
  { name: 'markets-superinvestors', path: `${path}?view=superinvestors` },
  {
    name: 'markets-superinvestors-collapsed',
    path: `${path}?view=superinvestors`,
    prepare: (page) => page.getByRole('button', { name: /^Warren Buffett/ }).click(),
  },
];
