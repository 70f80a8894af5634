import { Platform } from 'react-native';

import { deviceServices } from '../services/deviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevStorage } from './createDevStorage';
import { createFakeFileCache } from './fakes/files';
import { createFakeNotifications } from './fakes/notifications';
import { createFakeQuoteService } from './fakes/quoteService';
import { createFakeSecureStorage } from './fakes/secureStorage';

/** Keeps a scenario on a phone away from the real restore points, key and notifications. */
function createPhoneScenarioServices(query) {
  return {
    files: { ...deviceServices.files, ...createFakeFileCache() },
    notifications: createFakeNotifications({ isDenied: query.notifications === 'denied' }),
    secureStorage: createFakeSecureStorage(),
  };
}

function createStandIns(query) {
  if (Platform.OS === 'web') return createBrowserServices(query);
  return query.scenario ? createPhoneScenarioServices(query) : {};
}

export async function createDevServices(query) {
  return {
    ...deviceServices,
    ...createStandIns(query),
    quoteService: process.env.EXPO_PUBLIC_QUOTE_BASE_URL
      ? deviceServices.quoteService
      : createFakeQuoteService({ failure: query.quotes }),
    storage: await createDevStorage(query, deviceServices),
  };
}
