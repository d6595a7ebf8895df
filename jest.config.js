const iosPreset = require('jest-expo/ios/jest-preset');

const babelTransform = iosPreset.transform['\\.[jt]sx?$'];

// These packages ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'arktype',
  'arkregex',
  '@ark',
  'fourier-transform',
  '@litertjs',
  'p-',
];

const sharedConfig = {
  roots: ['src', 'test', 'scripts', 'plugins', 'dev'].map((name) => `<rootDir>/${name}`),
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // Babel's coverage counters are not worklets, so they would fail the worklet isolation test.
  coverageProvider: 'v8',
  // With an empty transform cache, the first render compiles React Native's lazy modules.
  testTimeout: 180_000,
  // A worker grows with each file, and a large one exits too slowly for Jest's shutdown.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': babelTransform },
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.mjs$': babelTransform },
    },
  ],
};
