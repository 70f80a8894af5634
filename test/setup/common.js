import { configureGlobal } from 'fast-check';
import i18next from 'i18next';

import '../../i18n';

configureGlobal({ seed: 20270111 });

i18next.options.saveMissing = true;
i18next.options.missingKeyHandler = (_languages, _namespace, key) => {
  throw new Error(`Missing translation key "${key}"`);
};

beforeEach(() => {
  setTimeZone('UTC');
});
