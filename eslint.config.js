const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A layer may import only the layers after it. Hooks and contexts use each other, and the pure
// layers at the end may import the generated API types.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['constants', 'utils'],
];

const layerZones = LAYERS.slice(1).flatMap((directories, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
      except: upperDirectory === 'services' ? ['./api/generated'] : [],
    })),
);

const SERVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'axios',
  'expo-constants',
  'expo-crypto',
  'expo-document-picker',
  'expo-haptics',
  'expo-localization',
  'expo-network',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.e2e', 'server', 'src/services/api/generated']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // tsc already checks these, and the plugin's own analysis of each package is slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['*.config.js', 'dev/**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, even an empty pattern.
    files: ['e2e/support/fixtures.ts'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './e2e'] }] },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'subtitle', 'message', 'placeholder', 'accessibilityLabel'],
          },
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'window', 'document'],
      'no-restricted-imports': [
        'error',
        ...SERVICE_PACKAGES.map((name) => ({ name, message: 'Use it through src/services.' })),
      ],
    },
  },
]);
