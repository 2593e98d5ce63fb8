const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/__tests__/**', 'playwright.config.ts'];

// A layer may import only from the layers before it.
const LAYERS = [
  ['types'],
  ['utils'],
  ['services'],
  ['store'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];

const layerZones = LAYERS.flatMap(([layer], index) =>
  LAYERS.slice(index + 1).map(([higherLayer]) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
  })),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './tests'] },
            {
              target: ['./src/store', './src/hooks', './src/components', './src/screens'],
              from: ['./src/services/companionApi', './src/services/revisionApi'],
              message: 'Use DesktopClient: only src/services knows the protocol.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/utils/**', 'src/types/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TEST_FILES,
    languageOptions: {
      globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' },
    },
  },
]);
