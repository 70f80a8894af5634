import { t } from '../i18n';
import { DEFAULT_SETTINGS } from './settings';
import { createRange } from '../utils/collections';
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
    assets: [],
    netWorthSnapshots: [],
    goals: [],
    holdings: [],
    portfolioSnapshots: [],
    watchItems: [],
    researchNotes: [],
    taskLists: ['daily', 'weekly', 'general'].map((kind, order) => ({
      id: kind,
      name: t(`common.defaults.${kind}List`),
      kind,
      order,
    })),
    tasks: [],
    habits: [],
    reminders: [],
    birthdays: [],
    stepDays: [],
    workoutPlan: { weeks: createRange(4).map(() => ({ days: createRange(7).map(() => []) })) },
    timetableBlocks: [],
    // These two belong to the device and are not exported. `priceCache` is keyed by symbol.
    priceCache: {},
    exportStatus: {},
  };
}
