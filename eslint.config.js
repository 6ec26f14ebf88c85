const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'screenshots',
    'test-results',
    'ios',
    'android',
    'dev/ios',
    'dev/android',
    '**/*.d.ts',
  ]),
  js.configs.recommended,
  { ignores: ['server/**', 'e2e/**', 'scripts/**'], extends: [expoConfig] },
  {
    files: ['server/**', 'e2e/**', 'scripts/**', '**/*.config.js', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  // These also hold code that runs in a page.
  {
    files: ['server/src/guest/client/**', 'server/bench/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['src/**/*.{test,bench}.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**', 'server/src/**'],
    ignores: ['**/*.{test,bench}.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/*'], message: 'Production code must not import from dev/.' }] },
      ],
    },
  },
]);
