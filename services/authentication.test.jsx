import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { authentication } from './authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
// An automatic mock has only the functions that the library exports.
jest.mock('expo-screen-capture');

const { NONE, SECRET, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;

afterEach(() => jest.clearAllMocks());

test('leaves the passcode fallback on', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

  await authentication.authenticate('Unlock');

  expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test.each([
  [{ success: true }, SECRET, 'success'],
  [{ success: false, error: 'user_cancel' }, BIOMETRIC_STRONG, 'failure'],
  [{ success: false, error: 'not_enrolled' }, SECRET, 'failure'],
  [{ success: false, error: 'not_enrolled' }, NONE, 'unavailable'],
  [{ success: false, error: 'passcode_not_set' }, NONE, 'unavailable'],
])('%j at security level %i is %s', async (libraryResult, securityLevel, expected) => {
  LocalAuthentication.authenticateAsync.mockResolvedValue(libraryResult);
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(securityLevel);

  expect(await authentication.authenticate('Unlock')).toBe(expected);
});

test.each([
  [
    true,
    {
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
      android: ScreenCapture.preventScreenCaptureAsync,
    },
  ],
  [
    false,
    {
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
      android: ScreenCapture.allowScreenCaptureAsync,
    },
  ],
])("app switcher protection %s calls the platform's function", (isProtected, libraryFunctions) => {
  authentication.setAppSwitcherProtection(isProtected);

  expect(libraryFunctions[Platform.OS]).toHaveBeenCalledTimes(1);
});
