import { clickButton, clickTab } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/life/timetable';

export default [
  { name: 'timetable-week', path, scenarios: ALL_SCENARIOS },
  {
    name: 'timetable-week-daytime',
    path,
    scenarios: ['sample', 'long-text', 'large'],
    prepare: (page) =>
      page.getByText('08', { exact: true }).evaluate((element) => element.scrollIntoView()),
  },
  { name: 'timetable-day', path: `${path}?view=day`, scenarios: ALL_SCENARIOS },
  {
    name: 'timetable-day-overlap',
    path: `${path}?view=day`,
    prepare: (page) => clickTab(page, /^Wednesday/),
  },
  {
    name: 'timetable-form-edit',
    path,
    async prepare(page) {
      await page.getByTestId('block-tb6').click();
      await clickButton(page, 'More options');
    },
  },
  {
    name: 'timetable-form-error',
    path,
    async prepare(page) {
      await page.getByTestId('block-tb6').click();
      await clickButton(page, /^End, /);
      await page.getByLabel('End picker').fill('13:00');
    },
  },
];
