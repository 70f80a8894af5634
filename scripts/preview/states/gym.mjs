import { clickButton, clickRadio, clickTab, fillField, scrollToEnd } from '../actions.mjs';
import { ALL_SCENARIOS } from '../scenarios.mjs';

const path = '/life/gym';

export default [
  { name: 'gym', path, scenarios: ALL_SCENARIOS },
  { name: 'gym-end', path, scenario: 'long-text', prepare: scrollToEnd },
  {
    name: 'gym-earlier-week',
    path,
    scenarios: ['sample', 'long-text'],
    prepare: (page) => clickButton(page, 'Previous week'),
  },
  { name: 'gym-rest-day', path, prepare: (page) => clickTab(page, 'Tue, rest day') },
  { name: 'gym-menu', path, prepare: (page) => clickButton(page, 'Plan options') },
  {
    name: 'gym-copy-week',
    path,
    async prepare(page) {
      await clickButton(page, 'Plan options');
      await clickButton(page, /^Copy week/);
    },
  },
  {
    name: 'gym-exercise-form',
    path,
    async prepare(page) {
      await clickButton(page, /^Edit Back squat/);
      await clickRadio(page, 'lb');
    },
  },
  {
    name: 'gym-steps-error',
    path,
    async prepare(page) {
      await clickButton(page, /^Monday .* steps$/);
      await fillField(page, 'Steps', '100001');
      await clickButton(page, 'Save steps');
    },
  },
  { name: 'gym-step-goal', path, prepare: (page) => clickButton(page, /^Edit step goal/) },
];
