const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// The browser preview and Jest have these, so only a phone would fail.
const HERMES_MESSAGE = 'It cannot be relied on under Hermes.';
const UNAVAILABLE_GLOBALS = ['crypto', 'document', 'localStorage', 'window'];
const UNAVAILABLE_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = [
  { ignores: ['server/', '**/dist/', '**/.expo/', 'test-results/', 'src/api/schema.d.ts'] },
  ...expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...UNAVAILABLE_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNAVAILABLE_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [{ target: '.', from: ['./dev', './server', './e2e'] }] },
      ],
    },
  },
  {
    files: ['*.js', 'dev/**/*.{js,mjs}', 'e2e/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'dev/{bench,testing}/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
];
