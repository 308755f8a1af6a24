const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

/** Each layer with the directories of src/ that it may import. */
const LOWER_LAYERS = {
  domain: ['domain'],
  content: ['domain', 'content'],
  api: ['domain', 'api'],
  services: ['domain', 'api', 'services'],
  store: ['domain', 'content', 'api', 'services', 'store'],
};

const importZones = [
  ...Object.entries(LOWER_LAYERS).map(([layer, except]) => ({
    target: `src/${layer}`,
    from: 'src',
    except,
  })),
  { target: ['src/components', 'src/hooks'], from: 'src/screens' },
  { target: ['src', 'modules', 'scripts', 'index.ts'], from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'build',
    'dev/dist',
    'server',
    '**/.expo',
    'src/content/generated',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@(dev)?/'], ['^\\.']] },
      ],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
            name,
            allowTypeImports: true,
            message: 'Import the subpath, because Metro would bundle the whole package.',
          })),
        },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // A require() inside a function defers evaluating a generated file until it is needed.
    files: ['src/content/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
