const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const APP_FILES = ['src/**/*.{ts,tsx}', 'domain/**/*.ts'];

const VIEW_LAYERS = ['src/screens', 'src/navigation', 'src/components', 'src/hooks'];
const ACTION_LAYERS = ['src/usecases', 'src/sync'];

/** Files in `target` may not import from `from`. */
const IMPORT_ZONES = [
  {
    target: ['index.js', 'src', 'domain', 'functions'],
    from: ['dev', 'test'],
    message: 'Shipped code must work with dev/ and test/ deleted.',
  },
  { target: 'domain', from: ['src', 'functions'], message: 'domain/ is the lowest layer.' },
  { target: 'functions', from: 'src', message: 'Share code through domain/.' },
  { target: 'src', from: 'functions', message: 'Share code through domain/.' },
  {
    target: ['src/*.*', 'src/!(native)/**'],
    from: 'src/native',
    message: 'Only entry points import src/native.',
  },
  {
    target: ['src/screens', 'src/components'],
    from: ['src/repositories', 'src/sync'],
    message: 'Views read the store and call use cases.',
  },
  {
    target: 'src/components/ui',
    from: ['src/store', 'src/usecases', 'src/navigation'],
    message: 'UI primitives take their data as props.',
  },
  {
    target: 'src/components/ui',
    from: 'src/components',
    except: ['./ui'],
    message: 'UI primitives do not depend on product components.',
  },
  ...[
    { target: ['src/components', 'src/hooks'], from: 'src/screens' },
    { target: ACTION_LAYERS, from: VIEW_LAYERS },
    {
      target: ['src/store', 'src/repositories', 'src/services', 'src/theme', 'src/config'],
      from: [...VIEW_LAYERS, ...ACTION_LAYERS],
    },
  ].map(zone => ({
    ...zone,
    message: 'Imports run screens → hooks → usecases, sync → store, repositories → domain.',
  })),
];

const STORAGE_PACKAGES = {
  regex: '^(@?firebase|@react-native-async-storage)/',
  message: 'Only src/repositories imports Firebase and AsyncStorage.',
};
const SERVICE_IMPLEMENTATIONS = {
  regex: '^(\\.\\./)+services/',
  allowTypeImports: true,
  message: 'An entry point injects the services. Import only their types.',
};
const REPOSITORY_IMPLEMENTATIONS = {
  regex: '^(\\.\\./)+repositories/',
  allowTypeImports: true,
  message: 'src/services imports only types from src/repositories.',
};
const PLATFORM_PACKAGES = {
  regex: '^(node:|@?react|@?firebase|@reduxjs)',
  message: 'domain/ runs in both the app and the functions.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it, although Node and browsers do.';

module.exports = [
  { ignores: ['android', 'ios', 'vendor', 'out', 'coverage', '.dev-data', 'functions/lib'] },
  ...reactNativeConfig,
  {
    // The project has no Flow code, and these rules do not support ESLint 9.
    files: ['**/*.js'],
    rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __filename: 'readonly' } } },
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', destructuredArrayIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.js', ...APP_FILES, 'functions/src/**/*.ts'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}'], [STORAGE_PACKAGES, SERVICE_IMPLEMENTATIONS]),
  restrictImports(['src/services/**/*.{ts,tsx}'], [STORAGE_PACKAGES, REPOSITORY_IMPLEMENTATIONS]),
  restrictImports(['src/repositories/**/*.ts'], [SERVICE_IMPLEMENTATIONS]),
  restrictImports(['src/native/**/*.{ts,tsx}'], [STORAGE_PACKAGES]),
  restrictImports(['src/native/*[pP]ersistence*.ts', 'src/**/*.d.ts'], []),
  restrictImports(['domain/**/*.ts'], [PLATFORM_PACKAGES]),
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Inject development behaviour from an entry point in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'toReversed', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/AppList.tsx'],
    rules: {
      'react/forbid-elements': [
        'error',
        {
          forbid: [
            { element: 'FlashList', message: 'use AppList, which ignores stale layout events.' },
          ],
        },
      ],
    },
  },
];
