import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';
import { listChapters } from '../chapters';

const renderLearn = (readArticleIds = []) =>
  renderApp({ path: '/investments/learn', records: { settings: { readArticleIds } } });

test('offers the first chapter to a new reader', async () => {
  await renderLearn();

  await pressButton(/Start reading · chapter 1/);

  expect(screen.getByRole('heading', { name: 'A share is part of a business' })).toBeOnTheScreen();
});

test('offers the first unread chapter', async () => {
  await renderLearn(['part-of-a-business', 'what-you-understand']);

  await pressButton(/Continue reading · chapter 3/);

  expect(screen.getByRole('heading', { name: 'What makes a moat' })).toBeOnTheScreen();
});

test('counts the chapters of each section separately', async () => {
  await renderLearn(['part-of-a-business', 'what-you-understand', 'cash-flow']);

  await pressTab('Accounting');

  expect(screen.getByText('1 of 8 chapters read')).toBeOnTheScreen();
});

test('shows a chapter as finished on returning from it', async () => {
  await renderLearn();

  await pressButton(/^Chapter 3, /);
  await pressButton('Mark as read');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Chapter 3, What makes a moat, Finished' }),
  ).toBeOnTheScreen();
});

test('leads from a finished guide to the accounting chapters', async () => {
  await renderLearn(listChapters('guide').map((chapter) => chapter.id));

  await pressButton(/You have finished the guide/);

  expect(screen.getByText('0 of 8 chapters read')).toBeOnTheScreen();
});

test('lists a book with its author and a reason', async () => {
  await renderLearn();

  await pressTab('Books');

  expect(screen.getByText('The Intelligent Investor')).toBeOnTheScreen();
  expect(screen.getByText('Benjamin Graham')).toBeOnTheScreen();
  expect(screen.getByText(/^The source of the margin of safety/)).toBeOnTheScreen();
});

test('says that the guide is not advice', async () => {
  await renderLearn();

  expect(screen.getByText(/This is education, not advice\./)).toBeOnTheScreen();
});
