import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export const authentication = {
  /**
   * Shows the system's biometric prompt, with the passcode as fallback. Resolves to `success`,
   * `failure` (a cancel too) or `unavailable` (the phone has no passcode).
   */
  async authenticate(promptMessage) {
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage });
    if (success) return 'success';
    // The error codes differ by platform, and `not_enrolled` can mean only "no biometrics".
    const securityLevel = await LocalAuthentication.getEnrolledLevelAsync();
    return securityLevel === LocalAuthentication.SecurityLevel.NONE ? 'unavailable' : 'failure';
  },

  /**
   * Hides the app's content in the app switcher. Android takes its thumbnail before JavaScript can
   * cover the screen, so it needs FLAG_SECURE, which also blocks screenshots.
   */
  setAppSwitcherProtection(isProtected) {
    if (Platform.OS === 'android') {
      return isProtected
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    }
    return isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  },
};
