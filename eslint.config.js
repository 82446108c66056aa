const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'benchmark/**'];

/** Each layer may import only the layers after it. */
const LAYERS = [['screens'], ['components', 'hooks'], ['store'], ['services'], ['theme', 'utils']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  message: 'Imports run screens → components and hooks → store → services → packages.',
}));

const strictRules = Object.assign({}, ...typescriptEslint.configs.strict.map(({ rules }) => rules));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', 'output/']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...strictRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // RTK Query declares endpoints without an argument or a result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      // Reducers remove entries from records with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
      'no-nested-ternary': 'error',
      // TypeScript checks these, and the rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@tap-in/**', group: 'external' },
            { pattern: '{@,@test}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './packages', from: ['./src', './server'] },
            {
              target: ['./src', './index.ts', './packages'],
              from: ['./dev', './test', './server'],
            },
            { target: './server/src', from: ['./server/dev', './server/test', './src'] },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
]);
