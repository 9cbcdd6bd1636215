const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const TOOLING_FILES = ['dev/**', 'scripts/**', 'benchmarks/**', '*.config.{js,ts}'];

const PROJECT_IMPORT_PATTERN =
  '^(App|createServices|routes|assets|benchmarks|components|database|dev|device|domain|e2e|hooks|logging|map-page|network|scripts|services|store|tests|theme|types|utils|widgets)(/|$)';

const RELATIVE_IMPORTS = {regex: '^\\.', message: 'Import by the path from the project root.'};
const DEV_IMPORTS = {regex: '^(dev|tests|scripts)/', message: 'Production code must work without the development tooling.'};
const IO_IMPORTS = {regex: '^(network|database|device)/', message: 'Reach I/O through the store or a service.'};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|@expo|@react|@reduxjs|axios|node:|(components|hooks|store|services|logging)/)',
  message: 'domain/ holds pure functions.',
};

const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'RegExp', property: 'escape'},
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({object: 'Intl', property})),
].map(entry => ({...entry, message: 'Hermes does not implement it.'}));

const restrictImports = (...patterns) => ({'no-restricted-imports': ['error', {patterns: [RELATIVE_IMPORTS, ...patterns]}]});

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', '.cache', 'types/generated', '**/expo-env.d.ts']),
  expoConfig,
  {
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    settings: {react: {version: '19.3'}, 'import/resolver': {typescript: true}},
    // These rules parse every imported package to repeat checks that TypeScript makes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The map page is a build product, which can be absent.
  {rules: {'import/no-unresolved': ['error', {ignore: ['^assets/map/page\\.html$']}]}},
  {files: ['**/*.config.js'], languageOptions: {globals: {__dirname: 'readonly', __filename: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    plugins: {'simple-import-sort': simpleImportSort},
    languageOptions: {parserOptions: {project: './tsconfig.eslint.json', tsconfigRootDir: __dirname}},
    rules: {
      ...restrictImports(),
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
      curly: 'error',
      'no-nested-ternary': 'error',
      'react/jsx-no-bind': 'error',
      'simple-import-sort/imports': ['error', {groups: [['^node:'], ['^'], [PROJECT_IMPORT_PATTERN]]}],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...TOOLING_FILES],
    rules: {
      ...restrictImports(DEV_IMPORTS),
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Temporal'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES, {object: 'Date', property: 'now', message: 'Use the Clock service.'}],
      'no-restricted-syntax': [
        'error',
        {selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Use the Clock service.'},
        {selector: 'Literal[value="web"]', message: 'Browser stand-ins belong in dev/.'},
      ],
    },
  },
  {files: ['components/**', 'hooks/**'], ignores: TEST_FILES, rules: restrictImports(DEV_IMPORTS, IO_IMPORTS)},
  {files: ['domain/**'], ignores: TEST_FILES, rules: restrictImports(DEV_IMPORTS, IO_IMPORTS, IMPURE_IMPORTS)},
  // Expo loads its configuration without the TypeScript path mapping.
  {files: ['dev/app.config.ts'], rules: {'no-restricted-imports': 'off'}},
  // expo-widgets embeds the initial layouts with a bundler that resolves only relative imports.
  {files: ['widgets/**'], rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]}},
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: {parserOptions: {project: './tsconfig.eslint.json'}},
    rules: {'@typescript-eslint/explicit-function-return-type': 'off', '@typescript-eslint/no-floating-promises': 'error'},
  },
]);
