import { updateSettings } from './settings';

/** Adds what follows from any edit by the user to that edit's `changes`. */
export function trackUserChanges(records, changes) {
  const updatedRecords = { ...records, ...changes };
  const { settings } = updatedRecords;
  const hasSavedData =
    settings.monthlyIncome > 0 || Object.keys(changes).some((name) => name !== 'settings');
  if (settings.onboardingDone || !hasSavedData) return changes;
  return { ...changes, ...updateSettings(updatedRecords, { onboardingDone: true }) };
}
