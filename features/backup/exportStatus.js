import { EXPORT_PROMPT_DAY_COUNT } from './constants';
import { countDaysBetween } from '../../utils/days';

// `exportStatus` is `{ lastExportDay?, hasUnexportedChanges?, promptStartDay? }`. The prompt counts
// its days from `promptStartDay`: the last export, the last dismissal or else the first change.
// Run these actions with `dispatchAutomatic`, because they are not changes to the user's data.

export function recordUnexportedChange({ exportStatus }, today) {
  if (exportStatus.hasUnexportedChanges) return {};
  return { exportStatus: { promptStartDay: today, ...exportStatus, hasUnexportedChanges: true } };
}

export function recordExport(_records, today) {
  return {
    exportStatus: { lastExportDay: today, hasUnexportedChanges: false, promptStartDay: today },
  };
}

export function dismissExportPrompt({ exportStatus }, today) {
  return { exportStatus: { ...exportStatus, promptStartDay: today } };
}

export function isExportPromptDue({ hasUnexportedChanges = false, promptStartDay }, today) {
  return hasUnexportedChanges && countDaysBetween(promptStartDay, today) >= EXPORT_PROMPT_DAY_COUNT;
}
