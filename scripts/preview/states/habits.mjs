import { clickButton } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/life/habits';

const openDetail = (page) => page.getByTestId('habit-h0-best-streak').click();

function scrollToHabitsCard(page) {
  return page
    .getByRole('button', { name: 'See all habits' })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export default [
  { name: 'habits-list', path, scenarios: ALL_SCENARIOS },
  { name: 'habits-detail', path, scenarios: ['sample', 'long-text'], prepare: openDetail },
  {
    name: 'habits-form',
    path,
    scenario: 'long-text',
    async prepare(page) {
      await openDetail(page);
      await clickButton(page, 'Edit habit');
    },
  },
  {
    name: 'habits-card',
    path: '/',
    scenarios: ['sample', 'long-text', 'large'],
    prepare: scrollToHabitsCard,
  },
];
