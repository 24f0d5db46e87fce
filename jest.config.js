const { readFileSync } = require('node:fs');
const { availableParallelism } = require('node:os');

const { parse } = require('yaml');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'color',
];

// Parsed here once, because parsing it inside each test file's sandbox takes seconds.
const contractPaths = parse(
  readFileSync(require.resolve('./server/api/openapi.yaml'), 'utf8'),
).paths;

const createProject = (platform, testPattern) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  globals: { contractPaths },
  roots: ['<rootDir>/src'],
  testMatch: [testPattern],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
});

module.exports = {
  // A test that renders nothing is the same on both platforms, so it runs once.
  projects: [createProject('ios', '**/*.test.ts?(x)'), createProject('android', '**/*.test.tsx')],
  // Jest's default leaves one core idle, which on two cores is half of them.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a file loads every route, which is slow without a transform cache.
  testTimeout: 300_000,
  // A worker keeps the modules of every file that it has run, and slows down as they pile up.
  workerIdleMemoryLimit: '2500MB',
};
