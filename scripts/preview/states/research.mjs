import { clickButton, clickTab, fillField } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/investments/research';
const watchlistPath = `${path}?view=watchlist`;

export default [
  { name: 'research-notes', path, scenarios: ALL_SCENARIOS },
  { name: 'research-watchlist', path: watchlistPath, scenarios: ALL_SCENARIOS },
  { name: 'research-map', path: `${path}?view=map`, scenarios: ALL_SCENARIOS },
  {
    name: 'research-notes-no-results',
    path,
    prepare: (page) => page.getByRole('searchbox').fill('zzzz'),
  },
  {
    name: 'research-editor',
    path,
    scenarios: ['sample', 'long-text'],
    prepare: (page) => page.getByTestId('note-n1').click(),
  },
  { name: 'research-editor-new', path, prepare: (page) => clickButton(page, 'Add a note') },
  {
    name: 'research-editor-over-limit',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a note');
      await fillField(page, 'Title', 'A very long title. '.repeat(27));
    },
  },
  {
    name: 'research-editor-company',
    path,
    async prepare(page) {
      await clickButton(page, 'Add a note');
      await clickButton(page, 'Choose a company');
    },
  },
  {
    name: 'research-watch-form',
    path,
    async prepare(page) {
      await clickTab(page, 'Watchlist');
      await clickButton(page, 'Add to watchlist');
    },
  },
];
