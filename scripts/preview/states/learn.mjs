import { scrollToEnd } from '../actions.mjs';

const path = '/investments/learn';

async function scrollToTable(page) {
  await page.getByTestId('article-footer').waitFor();
  await page
    .getByRole('heading', { name: 'Worked example' })
    .evaluate((heading) => heading.nextElementSibling.nextElementSibling.scrollIntoView());
}

export default [
  { name: 'learn-guide', path, scenarios: ['empty', 'sample', 'large'] },
  { name: 'learn-accounting', path: `${path}?view=accounting` },
  { name: 'learn-books', path: `${path}?view=books` },
  { name: 'learn-books-end', path: `${path}?view=books`, prepare: scrollToEnd },
  { name: 'learn-article', path: '/learn/what-makes-a-moat' },
  { name: 'learn-article-table', path: '/learn/compounding', prepare: scrollToTable },
  { name: 'learn-article-totals', path: '/learn/three-statements', prepare: scrollToTable },
  { name: 'learn-article-end', path: '/learn/what-makes-a-moat', prepare: scrollToEnd },
  { name: 'learn-article-last', path: '/learn/returns-and-price', prepare: scrollToEnd },
  { name: 'learn-article-missing', path: '/learn/unknown' },
];
