/** Dependencies that resolve to ES modules under Node's export conditions. */
const NODE_ESM_PACKAGES = ['@react-native-async-storage', 'jose', 'uuid'];

/** Dependencies that resolve to ES modules, Flow or JSX under React Native's export conditions. */
const PHONE_SOURCE_PACKAGES = [
  ...NODE_ESM_PACKAGES,
  '@?react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'react-error-boundary',
  'react-redux',
];

const ignoreAllExcept = packages => [`/node_modules/(?!.*node_modules/|(${packages.join('|')})/)`];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/out/', '<rootDir>/functions/lib/'],
};

function defineNodeProject(displayName, directories) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map(directory => `<rootDir>/${directory}/**/*.test.ts`),
    transformIgnorePatterns: ignoreAllExcept(NODE_ESM_PACKAGES),
  };
}

function defineBackendProject(displayName, directories, setupFiles = []) {
  return {
    ...defineNodeProject(displayName, directories),
    setupFiles: ['<rootDir>/test/support/setEmulatorEnvironment.ts', ...setupFiles],
  };
}

function definePhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/{src,test/phone}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
    },
    transformIgnorePatterns: ignoreAllExcept(PHONE_SOURCE_PACKAGES),
  };
}

module.exports = {
  // One per backend in test/support/backend.ts.
  maxWorkers: 2,
  // A test's first render or callable includes a cold Babel transform or a function's cold start.
  testTimeout: 120_000,
  projects: [
    defineNodeProject('unit', ['domain', 'src', 'functions/src', 'dev']),
    definePhoneProject('ios'),
    definePhoneProject('android'),
    defineNodeProject('native', ['test/native']),
    defineBackendProject('rules', ['test/rules']),
    defineBackendProject(
      'functions',
      ['test/functions'],
      ['<rootDir>/test/functions/support/isolateProject.ts'],
    ),
    defineBackendProject('sync', ['test/sync', 'test/faults']),
  ],
};
