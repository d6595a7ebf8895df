const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/!(fakes)/**'];
const FEATURES = ['camera', 'gallery', 'onboarding', 'practice', 'settings', 'subscription'];

/** For each directory in src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'state', 'services', 'ui', 'domain'],
  features: ['state', 'database', 'services', 'ui', 'domain'],
  state: ['database', 'detection', 'services', 'domain'],
  database: ['services', 'domain'],
  native: ['services', 'detection', 'domain'],
  services: ['domain'],
  detection: ['domain'],
  ui: ['domain'],
  domain: [],
};

const DEVICE_LIBRARIES = [
  'expo-asset',
  'expo-audio',
  'expo-brightness',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-iap',
  'expo-image-manipulator',
  'expo-keep-awake',
  'expo-media-library',
  'expo-speech',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-video',
  'react-native-fast-tflite',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera*',
  '@shopify/react-native-skia',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'The app makes no network request apart from the subscription store.';

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
}));
const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));
const entryZones = [
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './scripts'] },
  { target: ['./src/App.tsx', './dev'], from: './src/native' },
];

const networkImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  {
    name: 'expo-iap',
    importNames: ['verifyPurchase', 'verifyPurchaseWithProvider', 'kitApi'],
    message: NETWORK_MESSAGE,
  },
];
const deviceImports = {
  group: DEVICE_LIBRARIES,
  allowTypeImports: true,
  message: 'Only src/native/ imports device libraries.',
};
const reactImports = {
  group: ['react', 'react-native', '/react-native-*'],
  message: 'This directory also runs in Node and in the frame worklet.',
};

function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { paths: networkImports, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'android', 'coverage', 'dist', 'ios', 'test-results']),
  expoConfig,
  {
    // TypeScript reports these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // A synchronous implementation of an asynchronous interface must still reject, not throw.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**', 'dev/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...entryZones] },
      ],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([deviceImports]),
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
      ],
    },
  },
  { files: ['src/native/**'], ignores: TEST_FILES, rules: restrictImports([]) },
  {
    files: ['src/detection/**', 'src/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports([deviceImports, reactImports]),
  },
]);
