import { t } from '../i18n';
import { DEFAULT_SETTINGS } from './settings';
import { findCurrency } from '../utils/currencies';

/** The records of a first launch. Its keys are the stored collections. */
export function createInitialRecords(regionCurrency) {
  const baseCurrency = findCurrency(regionCurrency)?.code ?? DEFAULT_SETTINGS.baseCurrency;
  return {
    settings: { ...DEFAULT_SETTINGS, baseCurrency },
    billSections: [
      { id: 'personal', name: t('common.defaults.personalSection'), order: 0 },
      { id: 'home', name: t('common.defaults.homeSection'), order: 1 },
    ],
    bills: [],
  };
}
