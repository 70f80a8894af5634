const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature imports only from the layers before its own.
const FEATURE_LAYERS = [
  [
    ...['bills', 'goals', 'quotes', 'tasks', 'habits', 'reminders'],
    ...['gym', 'timetable', 'learn', 'legal', 'app-lock'],
  ],
  ['portfolio', 'research'],
  ['assets', 'markets', 'coverage'],
  ['projection', 'company', 'search', 'notifications', 'backup'],
  ['dashboard', 'settings'],
];

const SHARED_DIRECTORIES = [
  ...['components', 'constants', 'content', 'context'],
  ...['hooks', 'i18n', 'services', 'store', 'utils'],
];
const PRODUCTION_PATHS = ['index.js', 'app', 'features', ...SHARED_DIRECTORIES];
const PRODUCTION_FILES = PRODUCTION_PATHS.map((path) =>
  path.endsWith('.js') ? path : `${path}/**/*.{js,jsx}`,
);
const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**/*.{js,jsx}'];

const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ['dev', 'test', 'scripts'] },
  { target: ['features', ...SHARED_DIRECTORIES], from: 'app' },
  { target: SHARED_DIRECTORIES, from: 'features' },
  { target: ['app', 'features', 'components', 'hooks', 'store'], from: 'services' },
  ...FEATURE_LAYERS.flatMap((layer, layerIndex) =>
    layer.map((feature) => ({
      target: `features/${feature}`,
      from: 'features',
      except: [feature, ...FEATURE_LAYERS.slice(0, layerIndex).flat()],
    })),
  ),
];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({ name, message: 'Import the single module: the barrel bundles all of them.' }),
);

const DEVICE_IMPORTS = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'axios',
  'expo-clipboard',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-intent-launcher',
  'expo-local-authentication',
  'expo-localization',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'react-native-webview',
].map((name) => ({ name, message: 'Use its adapter through useServices().' }));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto' },
  ...['RelativeTimeFormat', 'PluralRules', 'Segmenter', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes lacks this on at least one platform.' }));

const SLOW_IN_HERMES = ['toLocaleString', 'toLocaleDateString', 'localeCompare'].map(
  (property) => ({
    property,
    message: 'This constructs an Intl object on every call. Use a cached one.',
  }),
);

const RESTRICTED_SYNTAX = [
  ['Property[key.name=/^(notation|signDisplay)$/]', 'Hermes on iOS ignores this Intl option.'],
  ['Property[key.name="fontWeight"]', 'Android ignores fontWeight for Inter. Select a family.'],
  ['JSXAttribute[name.name="numberOfLines"]', 'Text wraps in full.'],
  ['BinaryExpression[right.value="web"]', 'Browser stand-ins belong in dev/.'],
  [
    'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
    'NativeWind drops a style function on phones. Use an active: class.',
  ],
].map(([selector, message]) => ({ selector, message }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-named-as-default': 'off',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, ...DEVICE_IMPORTS] }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...SLOW_IN_HERMES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node, setTimeZone: 'readonly' } },
  },
  {
    files: ['**/*.config.js', '**/*.mjs', 'scripts/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
]);
