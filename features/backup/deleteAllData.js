import { removeAllRestorePoints } from './restorePoints';
import { SECURE_STORAGE_KEYS } from '../../constants/secureStorageKeys';
import { createInitialRecords } from '../../store/initialRecords';

export function removeSecureValues(secureStorage) {
  return Promise.all(
    Object.values(SECURE_STORAGE_KEYS).map((key) => secureStorage.removeItem(key)),
  );
}

/**
 * Ends at a first launch. The records go last, so an interruption never shows an empty app that
 * still holds a copy of them. Notifications follow the records through their subscription.
 */
export async function deleteAllData({ services: { files, secureStorage, region }, store }) {
  await removeAllRestorePoints(files);
  await files.removeTemporaryFiles();
  await removeSecureValues(secureStorage);
  await store.replaceRecords(createInitialRecords(region.getCurrency()));
  // A daily restore point can fall due between the first removal and the commit.
  await removeAllRestorePoints(files);
}
