const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const COMPOSERS = ['today', 'calendar', 'insights', 'settings', 'onboarding', 'backup'];
const OWNERS = [
  'meals',
  'notes',
  'water',
  'fasting',
  'reminders',
  'subscription',
  'account',
  'preferences',
];
const EDGES_WITHIN_A_ROW = {
  calendar: ['today'],
  settings: ['backup'],
  notes: ['meals'],
  meals: ['fasting'],
  subscription: ['account'],
};

const TEST_CODE = ['**/*.test.{ts,tsx}', '**/*.contract.ts', '**/testing/**', 'e2e/**'];
const PLATFORM_SUFFIXES = ['', '.native', '.ios', '.android', '.web'];

const importableBy = (feature) => [
  ...new Set([
    feature,
    ...(COMPOSERS.includes(feature) ? OWNERS : ['preferences']),
    ...(EDGES_WITHIN_A_ROW[feature] ?? []),
  ]),
];

// Read from disk, so that a new feature is held too until it is given a row.
const zones = [
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: importableBy(feature),
    message: `Features that ${feature} may import: ${importableBy(feature).join(', ')}.`,
  })),
  {
    target: ['src/features', 'src/shared'],
    from: 'src/app',
    message: 'src/app hands things down; nothing imports it.',
  },
  { target: 'src/shared', from: 'src/features', message: 'Shared code knows no feature.' },
  {
    target: 'src',
    from: ['server', 'testing', 'e2e', 'bench', 'scripts'],
    message: 'This would be bundled into the app.',
  },
  {
    target: 'src/features/*/domain/**',
    from: ['src/features/*/{application,infrastructure,ui}/**', 'src/shared/{storage,theme,ui}/**'],
    message: 'A domain holds pure rules: pass in what it needs.',
  },
];

const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use the text and field components of @/shared/ui, which carry the font and theme.',
};
const REACT_AND_DEVICE_PACKAGES = {
  regex: '^(@?react|@?expo|@hookform|nativewind|zustand|node:)',
  message: 'A domain holds pure rules: no React, storage or device.',
};

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'dist-phone',
    '.expo',
    'ios',
    'android',
    'coverage',
    'test-results',
    'playwright-report',
  ]),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: {
          extensions: [
            ...PLATFORM_SUFFIXES.flatMap((suffix) => [`${suffix}.ts`, `${suffix}.tsx`]),
            '.d.ts',
            '.js',
          ],
        },
      },
      // Parsing packages to check their exports is slow, and the compiler does it anyway.
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_CODE, 'src/shared/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [RAW_TEXT] }] },
  },
  {
    files: ['src/features/*/domain/**/*.{ts,tsx}'],
    ignores: TEST_CODE,
    rules: { 'no-restricted-imports': ['error', { patterns: [REACT_AND_DEVICE_PACKAGES] }] },
  },
  {
    // Screens load lazily, and Jest's mock factories cannot use imports.
    files: ['src/app/**', ...TEST_CODE],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // These rules concern what Metro inlines and React renders; the rest runs in Node.
    ignores: ['src/**', 'index.ts'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
