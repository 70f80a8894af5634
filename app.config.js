const { version } = require('./package.json');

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
    'expo-localization',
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
