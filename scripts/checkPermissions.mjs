// Checks the permissions and backup settings that a native build would get, without a vendor SDK.
// Gradle dependencies, such as Firebase, merge further permissions that only a real build shows.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const EXPECTED_ANDROID_PERMISSIONS = [
  // expo-screen-capture, for the app lock. It registers a callback that throws without this.
  'android.permission.DETECT_SCREEN_CAPTURE',
  // Live prices.
  'android.permission.INTERNET',
  // Reminders.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  // The app lock.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Haptics.
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSFaceIDUsageDescription'];

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

/** Merges the app's manifest with the libraries', as Android's build does. */
function listAndroidPermissions(manifest) {
  const entries = manifest['uses-permission'].map(({ $: attributes }) => attributes);
  const names = new Set(listLibraryPermissions());
  for (const entry of entries) names.add(entry['android:name']);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

const config = JSON.parse(execSync('npx expo config --type introspect --json'));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const androidPermissions = listAndroidPermissions(manifest);
const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(iosUsageKeys, EXPECTED_IOS_USAGE_KEYS);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false', 'Android backup is on');
assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true, 'iOS backs up AsyncStorage');

console.log(
  `Android: ${androidPermissions.length} permissions; iOS: ${iosUsageKeys.length}; backups are off`,
);
