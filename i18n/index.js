import { init } from 'i18next';

import appLock from './en/appLock.json';
import assets from './en/assets.json';
import backup from './en/backup.json';
import bills from './en/bills.json';
import common from './en/common.json';
import company from './en/company.json';
import coverage from './en/coverage.json';
import dashboard from './en/dashboard.json';
import goals from './en/goals.json';
import gym from './en/gym.json';
import habits from './en/habits.json';
import learn from './en/learn.json';
import legal from './en/legal.json';
import markets from './en/markets.json';
import navigation from './en/navigation.json';
import notifications from './en/notifications.json';
import portfolio from './en/portfolio.json';
import projection from './en/projection.json';
import quotes from './en/quotes.json';
import recovery from './en/recovery.json';
import reminders from './en/reminders.json';
import research from './en/research.json';
import search from './en/search.json';
import settings from './en/settings.json';
import tasks from './en/tasks.json';
import timetable from './en/timetable.json';
import today from './en/today.json';
import validation from './en/validation.json';

const translation = {
  appLock,
  assets,
  backup,
  bills,
  common,
  company,
  coverage,
  dashboard,
  goals,
  gym,
  habits,
  learn,
  legal,
  markets,
  navigation,
  notifications,
  portfolio,
  projection,
  quotes,
  recovery,
  reminders,
  research,
  search,
  settings,
  tasks,
  timetable,
  today,
  validation,
};

init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});

/** The language is fixed at start-up, so components call this directly and need no subscription. */
export { t } from 'i18next';
