const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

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
    files: ['**/*.test.js', 'dev/testing/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
];
