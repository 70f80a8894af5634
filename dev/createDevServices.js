import { Platform } from 'react-native';

import { deviceServices } from '../services/deviceServices';
import { createBrowserServices } from './browser/createBrowserServices';
import { createDevStorage } from './createDevStorage';

export async function createDevServices(query) {
  const browserServices = Platform.OS === 'web' ? createBrowserServices(query) : {};
  return {
    ...deviceServices,
    ...browserServices,
    storage: await createDevStorage(query, deviceServices),
  };
}
