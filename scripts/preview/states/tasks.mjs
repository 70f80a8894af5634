import { clickButton, clickTab, dragBy, fillField } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/life/tasks';

const scrollToHeading = (name) => (page) =>
  page
    .getByText(name, { exact: true })
    .first()
    .evaluate((element) => element.scrollIntoView());

export default [
  { name: 'tasks-list', path, scenarios: ALL_SCENARIOS },
  { name: 'tasks-custom', path: `${path}?listId=move`, scenarios: ['sample', 'long-text'] },
  {
    name: 'tasks-custom-new',
    path,
    async prepare(page) {
      await clickButton(page, 'New list');
      await fillField(page, 'Name', 'Holiday');
      await clickButton(page, 'Save list');
    },
  },
  { name: 'tasks-typing', path, prepare: (page) => fillField(page, 'New task', 'Buy stamps') },
  {
    name: 'tasks-dragged',
    path,
    async prepare(page) {
      await page.getByRole('button', { name: 'Options for Take the recycling out' }).hover();
      await page.mouse.down();
    },
  },
  {
    name: 'tasks-swiped',
    isShiftedSideways: true,
    path,
    prepare: (page) =>
      dragBy(page, page.getByRole('button', { name: 'Edit Take the recycling out' }), { x: -120 }),
  },
  {
    name: 'tasks-menu',
    path,
    prepare: (page) => clickButton(page, 'Options for Water the plants'),
  },
  {
    name: 'tasks-list-menu',
    path,
    async prepare(page) {
      await clickTab(page, 'Moving house');
      await clickButton(page, 'List options');
    },
  },
  {
    name: 'tasks-form',
    path,
    scenarios: ['sample', 'long-text'],
    prepare: (page) => clickButton(page, /^Edit /),
  },
  {
    name: 'tasks-dashboard',
    path: '/',
    scenarios: ['sample', 'long-text', 'large'],
    prepare: scrollToHeading('Today'),
  },
];
