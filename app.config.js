const { version } = require('./package.json');

const FACE_ID_OPTIONS = { faceIDPermission: 'Evenkeel uses Face ID to unlock your records.' };

// Added by Expo's template or by a library, for features that the app does not have.
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-file-system and expo-screen-capture. The system picker needs no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // Firebase Messaging, which expo-notifications links for push notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, which expo-notifications links for counts on the launcher icon.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Evenkeel',
  slug: 'evenkeel',
  scheme: 'evenkeel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.evenkeel.mobile',
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: 'app.evenkeel.mobile',
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#6D35E0',
    },
  },
  plugins: [
    './plugins/withAsyncStorageLimit',
    '@react-native-community/datetimepicker',
    'expo-font',
    ['expo-local-authentication', FACE_ID_OPTIONS],
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#6D35E0' }],
    // Its backup rules also keep the records out of Android's device-to-device transfer, which
    // `allowBackup` does not cover from Android 12.
    ['expo-secure-store', FACE_ID_OPTIONS],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F7F5FC',
        dark: { backgroundColor: '#0F071A' },
      },
    ],
  ],
};
