import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

const renderArticle = (articleId, readArticleIds = []) =>
  renderApp({ path: `/learn/${articleId}`, records: { settings: { readArticleIds } } });

async function readStoredArticleIds({ readStoredRecords }) {
  return (await readStoredRecords()).settings.readArticleIds;
}

/** The footer starts at 2,800 points in a window of 800, so it shows from an `offset` of 2,000. */
async function scrollArticleTo(offset, { isFooterLaidOut = true } = {}) {
  if (isFooterLaidOut) {
    fireEvent(screen.getByTestId('article-footer'), 'layout', {
      nativeEvent: { layout: { y: 2800 } },
    });
  }
  fireEvent.scroll(screen.getByTestId('article-scroll'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 3000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
  await advanceTime();
}

describe('content', () => {
  test('renders the chapter to its last paragraph', async () => {
    await renderArticle('what-makes-a-moat');

    expect(screen.getByText(/notice which plan is harder to begin\.$/)).toBeOnTheScreen();
  });

  test('reads a table row out with its column headings', async () => {
    await renderArticle('working-capital');

    expect(screen.getByLabelText('Cycle, Oak Supply 75, Quick Mart −15')).toBeOnTheScreen();
  });

  test('leads from an unknown chapter to the list', async () => {
    await renderArticle('unknown');

    await pressButton('See all chapters');

    expect(screen.getByText('0 of 10 chapters read')).toBeOnTheScreen();
  });
});

describe('read status', () => {
  test('leaves a half-read chapter unread', async () => {
    const app = await renderArticle('cash-flow');

    await scrollArticleTo(1100);

    expect(await readStoredArticleIds(app)).toEqual([]);
  });

  test('leaves a chapter unread while only its opening is laid out', async () => {
    const app = await renderArticle('cash-flow');

    await scrollArticleTo(2200, { isFooterLaidOut: false });

    expect(await readStoredArticleIds(app)).toEqual([]);
  });

  test('marks a chapter read at its end', async () => {
    const app = await renderArticle('cash-flow');

    await scrollArticleTo(2200);

    expect(await readStoredArticleIds(app)).toEqual(['cash-flow']);
  });

  test('keeps a chapter that was marked unread so on further scrolling', async () => {
    const app = await renderArticle('cash-flow', ['judgement', 'cash-flow']);

    await pressButton(/Mark as unread/);
    await scrollArticleTo(2200);

    expect(await readStoredArticleIds(app)).toEqual(['judgement']);
  });

  test('marks a chapter read on opening the next', async () => {
    const app = await renderArticle('cash-flow');

    await pressButton('Read the next chapter');

    expect(await readStoredArticleIds(app)).toEqual(['cash-flow']);
  });
});

describe('next chapter', () => {
  test('follows the last guide chapter with the first on accounting', async () => {
    await renderArticle('compounding');

    await pressButton('Read the next chapter');

    expect(screen.getByRole('heading', { name: 'The three statements' })).toBeOnTheScreen();
  });

  test('follows the last accounting chapter with the books', async () => {
    await renderArticle('returns-and-price');

    await pressButton('See the books');

    expect(screen.getByRole('heading', { name: 'Where to start' })).toBeOnTheScreen();
  });
});
