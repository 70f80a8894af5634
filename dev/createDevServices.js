import { Platform } from 'react-native';

import { deviceServices } from '../services/deviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevStorage } from './createDevStorage';
import { createFakeQuoteService } from './fakes/quoteService';

export async function createDevServices(query) {
  const browserServices = Platform.OS === 'web' ? createBrowserServices(query) : {};
  return {
    ...deviceServices,
    ...browserServices,
    quoteService: process.env.EXPO_PUBLIC_QUOTE_BASE_URL
      ? deviceServices.quoteService
      : createFakeQuoteService({ failure: query.quotes }),
    storage: await createDevStorage(query, deviceServices),
  };
}
