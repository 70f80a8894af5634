import { Platform } from 'react-native';

import { createPersistence } from '../store/persistence';
import { MANIFEST_KEY } from '../store/storageFormat';
import { convertDateToDay } from '../utils/days';
import { createMemoryStorage } from './fakes/memoryStorage';
import { createScenarioRecords } from './scenarios';

/** Returns the device's storage, or one filled with `query.scenario`. */
export async function createDevStorage(query, { storage: deviceStorage, clock }) {
  if (!query.scenario) return deviceStorage;

  // Never on a phone, where it would overwrite real records.
  const isPersistent = query.storage === 'persistent' && Platform.OS === 'web';
  const storage = isPersistent ? deviceStorage : createMemoryStorage();
  const records = createScenarioRecords(query.scenario, {
    today: convertDateToDay(clock.getNow()),
    seed: Number(query.seed ?? 1),
    scale: Number(query.scale ?? 1),
  });
  await createPersistence(storage).saveCollections(records);

  if (query.storage === 'damaged') await storage.setItem(MANIFEST_KEY, '{');
  if (query.storage === 'full') storage.multiSet = () => Promise.reject(new Error('Disk is full'));
  return storage;
}
