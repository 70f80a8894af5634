import { init } from 'i18next';

import bills from './en/bills.json';
import common from './en/common.json';
import dashboard from './en/dashboard.json';
import legal from './en/legal.json';
import navigation from './en/navigation.json';
import recovery from './en/recovery.json';
import settings from './en/settings.json';
import validation from './en/validation.json';

const translation = { bills, common, dashboard, legal, navigation, recovery, settings, validation };

init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});

/** The language is fixed at start-up, so components call this directly and need no subscription. */
export { t } from 'i18next';
