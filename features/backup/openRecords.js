import { removeSecureValues } from './deleteAllData';
import { listRestorePoints } from './restorePoints';
import { StoredDataError } from '../../store/readStorage';

/** Storage is empty on a new install, and on both platforms also after corruption. */
async function handleEmptyStorage({ files, secureStorage }) {
  // Neither a cache nor a keychain failure may keep a new user out of the app.
  const restorePoints = await listRestorePoints(files).catch(() => []);
  if (restorePoints.length > 0) {
    throw new StoredDataError('missing', 'Storage is empty although a restore point exists');
  }
  // The iOS keychain outlives an uninstall.
  await removeSecureValues(secureStorage).catch(() => {});
}

/** Loads the records. The store's phase becomes `ready` or `recovery`. */
export function openRecords({ services, store }) {
  return store.loadRecords({ onEmptyStorage: () => handleEmptyStorage(services) });
}
