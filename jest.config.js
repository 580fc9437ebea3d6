const { availableParallelism } = require('node:os');
const path = require('node:path');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const TEST_TIMEOUT_MS = 180_000;
const SETUP_DIRECTORY = '<rootDir>/tests/support/jest';
const SOURCE_DIRECTORIES = ['apps', 'benchmarks', 'dev', 'packages', 'scripts', 'tests'];

const ESM_ONLY_PACKAGES = [
  'd3-polygon',
  'flatbush',
  'flatqueue',
  'get-port',
  'kdbush',
  'pbf',
  'supercluster',
];
const REACT_NATIVE_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@mdi',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  'expo',
  'react-native',
  'standard-navigation',
];

// The phone builds of these packages need WebChannel and ES modules, so tests load the Node builds.
// Auth keeps its React Native build, which persists the session in AsyncStorage.
const FIREBASE_MODULES = {
  '^@?firebase/app$': require.resolve('@firebase/app'),
  '^firebase/firestore$': require.resolve('@firebase/firestore'),
  '^firebase/functions$': require.resolve('@firebase/functions'),
  '^@firebase/util$': require.resolve('@firebase/util'),
  '^firebase/auth$': path.join(
    path.dirname(require.resolve('@firebase/auth/package.json')),
    'dist/rn/index.js',
  ),
  // A dependency of firebase-admin, which the test helpers use.
  '^uuid$': require.resolve('uuid'),
};

const commonOptions = {
  cacheDirectory: '<rootDir>/.cache/jest',
  // Reading a global is slow in Jest's sandbox, and geometry code reads this one constantly.
  sandboxInjectedGlobals: ['Math'],
  // By default Jest would scan node_modules at every start.
  roots: SOURCE_DIRECTORIES.map((directory) => `<rootDir>/${directory}`),
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/(apps|dev)/[^/]+/dist/'],
};

// Projects with the same `id` share one transform cache.
function createNodeProject(displayName, testPattern) {
  return {
    ...commonOptions,
    id: 'node',
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    testEnvironment: `${SETUP_DIRECTORY}/node-environment.js`,
    transform: { '\\.m?[jt]s$': `${SETUP_DIRECTORY}/esbuild-transformer.js` },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: [
      `${SETUP_DIRECTORY}/setup-retry.ts`,
      `${SETUP_DIRECTORY}/setup-teardown.ts`,
    ],
  };
}

function createMobileProject(displayName, testPattern, preset) {
  const platform = preset.haste.defaultPlatform;
  const babelTransform = [`${SETUP_DIRECTORY}/babel-transformer.js`, { platform }];
  const transformedPackages = [...REACT_NATIVE_PACKAGE_PREFIXES, ...ESM_ONLY_PACKAGES];
  return {
    ...commonOptions,
    id: platform,
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    testEnvironment: `${SETUP_DIRECTORY}/mobile-environment.js`,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: { ...preset.moduleNameMapper, ...FIREBASE_MODULES },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      // Already compiled, and the largest input by far.
      '/react-native/Libraries/Renderer/implementations/',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      `${SETUP_DIRECTORY}/setup-mobile.ts`,
      `${SETUP_DIRECTORY}/setup-retry.ts`,
      `${SETUP_DIRECTORY}/setup-teardown.ts`,
    ],
  };
}

function createAppProject(displayName, testPattern, preset) {
  const project = createMobileProject(displayName, testPattern, preset);
  return {
    ...project,
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, `${SETUP_DIRECTORY}/setup-app.ts`],
  };
}

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  // The emulators need the remaining cores; on two cores, the default would be a single worker.
  maxWorkers: availableParallelism() < 4 ? 2 : 3,
  workerIdleMemoryLimit: '1500MB',
  testSequencer: `${SETUP_DIRECTORY}/sequencer.js`,
  watchman: false,
  projects: [
    createNodeProject('unit', '{packages,apps/functions,benchmarks,dev,scripts}/**/*.test.ts'),
    createMobileProject('mobile', 'apps/mobile/**/*.test.{ts,tsx}', iosPreset),
    createNodeProject('rules', 'tests/rules/**/*.test.ts'),
    createNodeProject('functions', 'tests/functions/!(callables)/**/*.test.ts'),
    createNodeProject('properties', 'tests/functions/callables/*.test.ts'),
    createAppProject('acceptance-ios', 'tests/acceptance/*.test.tsx', iosPreset),
    createAppProject('acceptance-android', 'tests/acceptance/*.test.tsx', androidPreset),
    createAppProject('app', 'tests/app/**/*.test.tsx', iosPreset),
    createNodeProject('browser', 'tests/browser/**/*.test.ts'),
    createNodeProject('storage', 'tests/storage/**/*.test.ts'),
  ],
};
