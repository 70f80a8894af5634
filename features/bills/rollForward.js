import { rollBillsForward } from './actions';

/** Keeps due dates current: now, when the day changes, and after an import or an Undo. */
export function startBillRollForward({ store, timeStore }) {
  const rollForward = () => store.dispatchAutomatic(rollBillsForward, timeStore.getState().today);

  rollForward();
  const stopFunctions = [
    timeStore.subscribe((current, previous) => current.today !== previous.today && rollForward()),
    store.records.subscribe(
      (current, previous) => current.bills !== previous.bills && rollForward(),
    ),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
