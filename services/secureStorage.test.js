import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test.each([
  ['getItem', SecureStore.getItemAsync, ['key']],
  ['setItem', SecureStore.setItemAsync, ['key', 'value']],
  ['removeItem', SecureStore.deleteItemAsync, ['key']],
])('%s limits the value to this device', (method, libraryFunction, args) => {
  secureStorage[method](...args);

  expect(libraryFunction).toHaveBeenCalledWith(...args, {
    keychainAccessible: 'thisDeviceOnly',
  });
});
