process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'adhan',
  'approx-string-match',
  'lucide-react-native',
  'p-timeout',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests that render screens or import native libraries. */
const PHONE_TEST_PATTERNS = ['\\.test\\.tsx$', '/src/services/.*\\.test\\.ts$'];

const phoneProjects = ['ios', 'android'].map(platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testRegex: PHONE_TEST_PATTERNS,
  testMatch: null,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    ...sharedConfig.moduleNameMapper,
    // The entry that Metro resolves. The worklets plugin cannot process the CommonJS build.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
}));

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testRegex: '\\.test\\.ts$',
  testPathIgnorePatterns: PHONE_TEST_PATTERNS,
};

module.exports = {
  projects: [nodeProject, ...phoneProjects],
  testTimeout: 60_000,
  // The default of one worker fewer than there are cores uses only one of two.
  maxWorkers: '100%',
  // A worker's heap grows by about 150 MB with each test file that loads the app.
  workerIdleMemoryLimit: '1GB',
};
