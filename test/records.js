import { createInitialRecords } from '../store/initialRecords';

/** First-launch records with `overrides`. `overrides.settings` merges into the defaults. */
export function buildRecords(overrides = {}) {
  const records = createInitialRecords('USD');
  const settings = { ...records.settings, onboardingDone: true, ...overrides.settings };
  return { ...records, ...overrides, settings };
}

/** Returns the records after an action. */
export function applyAction(records, action, ...args) {
  return { ...records, ...action(records, ...args) };
}
