import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const product = ['mobile', 'server', 'shared'];
const tests = ['test/**', '**/__tests__/**', '**/*.config.*'];
const inApp = (...folders) => folders.map((folder) => `mobile/src/${folder}`);
const inServer = (...folders) => folders.map((folder) => `server/${folder}`);

/** Each `target` may not import `from`. */
const layers = [
  { target: product, from: ['test', 'dev', 'bench'] },
  { target: 'mobile', from: 'server' },
  { target: 'server', from: 'mobile' },
  { target: 'shared', from: ['mobile', 'server'] },
  {
    target: inServer('services'),
    from: inServer('routes', 'middleware', 'live', 'jobs', 'cli', 'adapters'),
  },
  { target: inApp('components'), from: inApp('api', 'stores', 'hooks', 'features', 'screens') },
  { target: inApp('hooks'), from: inApp('features', 'screens') },
  { target: inApp('features'), from: inApp('screens') },
];

/** These pass in Chromium, Jest and tsc, but throw in Hermes on iOS or Android. */
const unsupportedInHermes = [
  ...['toSorted', 'groupBy', 'fromAsync', 'formatRange', 'formatToParts'].map((property) => ({
    property,
  })),
  ...[
    'PluralRules',
    'ListFormat',
    'RelativeTimeFormat',
    'DisplayNames',
    'DurationFormat',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.cache',
    '**/.expo',
    '*/ios',
    '*/android',
    '**/expo-env.d.ts',
    'test-results',
  ]),
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      ...typescript.configs.recommendedTypeChecked.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'import/no-restricted-paths': ['error', { zones: layers }],
    },
  },
  {
    files: ['mobile/**', 'shared/**'],
    ignores: tests,
    rules: { 'no-restricted-properties': ['error', ...unsupportedInHermes] },
  },
  {
    files: ['mobile/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['zod', '**/api/schemas/*', '**/api/endpoints', '**/api/parseInput'],
              message: 'zod stays out of the app: use @splitstep/shared/api/types.',
            },
          ],
        },
      ],
    },
  },
);
