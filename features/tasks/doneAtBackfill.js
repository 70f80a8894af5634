import { fillMissingDoneAt } from './actions';
import { convertDateToDoneAt } from './completion';

/** An imported task can be done without `doneAt`. It counts as checked when it arrives. */
export function startDoneAtBackfill({ services, store }) {
  const backfill = () =>
    store.dispatchAutomatic(fillMissingDoneAt, convertDateToDoneAt(services.clock.getNow()));

  backfill();
  return store.records.subscribe(
    (current, previous) => current.tasks !== previous.tasks && backfill(),
  );
}
