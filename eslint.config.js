const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'playwright-report', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}', '*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Sort a copy.' },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks it.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons to bundle one font.' },
            { name: 'moment-timezone', message: 'Import @/lib/moment, which bundles less zone data.' },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'Production code must not import from dev/.' }],
        },
      ],
    },
  },
]);
