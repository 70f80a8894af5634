import { shallow } from 'zustand/vanilla/shallow';

import { recordNetWorth } from './actions';
import { hasNetWorthItems, selectNetWorthInputs } from './netWorth';

function hasNetWorthChanged(currentRecords, previousRecords) {
  const current = selectNetWorthInputs(currentRecords);
  const previous = selectNetWorthInputs(previousRecords);
  return !shallow(current, previous) && (hasNetWorthItems(current) || hasNetWorthItems(previous));
}

/** Records net worth after each change to it. A launch, an import and delete-all are not changes. */
function startNetWorthSnapshots({ store, timeStore }) {
  const getReplacementCount = () => store.status.getState().replacementCount;

  return store.records.subscribe((current, previous) => {
    if (!hasNetWorthChanged(current, previous)) return;
    const replacementCount = getReplacementCount();
    // replaceRecords increments the count after it has notified this listener.
    queueMicrotask(() => {
      if (getReplacementCount() !== replacementCount) return;
      store.dispatchAutomatic(recordNetWorth, timeStore.getState().today);
    });
  });
}

export const assetSubscriptions = [startNetWorthSnapshots];
