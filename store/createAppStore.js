import { createStore } from 'zustand/vanilla';

import { createPersistence } from './persistence';
import { isStorageEmpty, StoredDataError } from './readStorage';
import { trackUserChanges } from './userChanges';

function assertCollectionShapes(collections, initialRecords) {
  for (const [name, collection] of Object.entries(collections)) {
    if (Array.isArray(collection) !== Array.isArray(initialRecords[name])) {
      throw new StoredDataError('damaged', `Collection "${name}" has an unexpected type`);
    }
  }
}

/**
 * Holds the records in memory and saves every change.
 *
 * An action is a pure function `(records, ...args) => changedCollections`.
 */
export function createAppStore({ storage, initialRecords }) {
  const persistence = createPersistence(storage);
  const records = createStore(() => initialRecords);
  const status = createStore(() => ({
    phase: 'loading', // 'loading', 'ready' or 'recovery'
    recoveryReason: null,
    hasSaveFailed: false,
    // Changes when replaceRecords succeeds. Work that refers to the previous records must stop.
    replacementCount: 0,
    // Counts the calls of `dispatch` that changed the records.
    userChangeCount: 0,
  }));

  let lastStorageTask = Promise.resolve();
  let isSaveQueued = false;

  function enqueueStorageTask(runTask) {
    const result = lastStorageTask.then(runTask);
    lastStorageTask = result.catch(() => {});
    return result;
  }

  async function saveCurrentRecords() {
    isSaveQueued = false;
    try {
      await persistence.saveCollections(records.getState());
      status.setState({ hasSaveFailed: false });
    } catch {
      status.setState({ hasSaveFailed: true });
    }
  }

  /** Edits made while a save is in flight merge into one further save. */
  function requestSave() {
    if (isSaveQueued || status.getState().phase !== 'ready') return;
    isSaveQueued = true;
    enqueueStorageTask(saveCurrentRecords);
  }

  function applyChanges(changes) {
    const currentRecords = records.getState();
    if (Object.keys(changes).every((name) => changes[name] === currentRecords[name])) return;
    requestSave();
    records.setState(changes);
  }

  /** Runs an action on the user's behalf. */
  function dispatch(action, ...args) {
    const currentRecords = records.getState();
    applyChanges(trackUserChanges(currentRecords, action(currentRecords, ...args)));
    if (records.getState() === currentRecords) return;
    status.setState(({ userChangeCount }) => ({ userChangeCount: userChangeCount + 1 }));
  }

  /** Runs an action that the app starts itself, such as rolling a due date forward. */
  function dispatchAutomatic(action, ...args) {
    applyChanges(action(records.getState(), ...args));
  }

  /** Writes an empty manifest after `onEmptyStorage`, so that the next launch does not call it. */
  async function initializeEmptyStorage(onEmptyStorage) {
    if (!(await isStorageEmpty(storage))) return;
    await onEmptyStorage();
    // A full disk must not block the launch. The first successful save writes the manifest too.
    await persistence.saveCollections({}).catch(() => {});
  }

  /** `onEmptyStorage` runs before the records are ready, and can reject with a StoredDataError. */
  function loadRecords({ onEmptyStorage } = {}) {
    return enqueueStorageTask(async () => {
      try {
        const collections = await persistence.loadCollections();
        const hasCollections = Object.keys(collections).length > 0;
        if (onEmptyStorage && !hasCollections) await initializeEmptyStorage(onEmptyStorage);
        assertCollectionShapes(collections, initialRecords);
        records.setState({ ...initialRecords, ...collections }, true);
        status.setState({ phase: 'ready', recoveryReason: null });
      } catch (error) {
        const recoveryReason = error instanceof StoredDataError ? error.reason : 'readFailed';
        status.setState({ phase: 'recovery', recoveryReason });
      }
    });
  }

  /** Replaces every collection in one commit, and only then in memory. Rejects when it fails. */
  function replaceRecords(newRecords) {
    return enqueueStorageTask(async () => {
      try {
        await persistence.saveCollections(newRecords);
      } catch (error) {
        // The failed commit may have reached the disk, so commit the records on screen again.
        requestSave();
        throw error;
      }
      records.setState(newRecords, true);
      status.setState(({ replacementCount }) => ({
        phase: 'ready',
        recoveryReason: null,
        hasSaveFailed: false,
        replacementCount: replacementCount + 1,
      }));
    });
  }

  /** Calls `listener` after each successful replaceRecords. Returns a stop function. */
  function subscribeToReplacements(listener) {
    return status.subscribe((current, previous) => {
      if (current.replacementCount !== previous.replacementCount) listener();
    });
  }

  return {
    records,
    status,
    dispatch,
    dispatchAutomatic,
    loadRecords,
    replaceRecords,
    requestSave,
    subscribeToReplacements,
    waitUntilIdle: () => enqueueStorageTask(() => {}),
  };
}
