const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'nativewind',
  'd3-',
  'internmap',
];

const sharedOptions = {
  testEnvironment: '<rootDir>/test/setup/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createScreenProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.jsx'],
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.js' },
  setupFilesAfterEnv: ['<rootDir>/test/setup/common.js', '<rootDir>/test/setup/screens.js'],
});

// `.test.js` files test code without React Native, once. `.test.jsx` files run on both platforms.
module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'rules',
      testMatch: ['**/*.test.js'],
      transform: { '\\.m?jsx?$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/test/setup/common.js'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
