import { serializeExport, serializeRawExport } from './exportFormat';
import { recordUnexportedChange } from './exportStatus';
import { ImportError } from './import/ImportError';
import { pruneRestorePoints, writeRestorePoint } from './restorePoints';
import { readRawValues } from '../../store/readStorage';
import { convertDateToDay } from '../../utils/days';

/** Returns the new restore point, or null when storage holds nothing to keep. */
async function saveCurrentData({ services: { files, storage, clock }, store }) {
  const savedAt = clock.getNow();
  if (store.status.getState().phase === 'ready') {
    const text = serializeExport(store.records.getState(), savedAt);
    return writeRestorePoint(files, { kind: 'replaced', savedAt, text });
  }
  const rawValues = await readRawValues(storage);
  if (Object.keys(rawValues).length === 0) return null;
  const text = serializeRawExport(rawValues, savedAt);
  return writeRestorePoint(files, { kind: 'raw', savedAt, text });
}

/**
 * Saves a restore point, then replaces the records with `collections` in one commit. Rejects with
 * an ImportError.
 *
 * @param options.isRestore true when `collections` come from a restore point, not a saved export
 */
export async function replaceData(appContext, collections, { isRestore = false } = {}) {
  const { services, store } = appContext;
  const restorePoint = await saveCurrentData(appContext).catch((cause) => {
    throw new ImportError('restorePointFailed', { cause });
  });

  const currentRecords = store.records.getState();
  const today = convertDateToDay(services.clock.getNow());
  const statusChanges = isRestore
    ? recordUnexportedChange(currentRecords, today)
    : { exportStatus: { ...currentRecords.exportStatus, hasUnexportedChanges: false } };
  await store
    .replaceRecords({ ...currentRecords, ...collections, ...statusChanges })
    .catch((cause) => {
      throw new ImportError('saveFailed', { cause });
    });

  // Only after the commit, because the surplus can be the point that is being restored. If this
  // fails, the next replacement prunes again.
  if (restorePoint) await pruneRestorePoints(services.files, restorePoint).catch(() => {});
}
