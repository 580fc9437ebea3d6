const path = require('node:path');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const TEST_TIMEOUT_MS = 180_000;
const SETUP_DIRECTORY = '<rootDir>/tests/support/jest';

const ESM_ONLY_PACKAGES = [
  'd3-polygon',
  'flatbush',
  'flatqueue',
  'get-port',
  'kdbush',
  'osm-pbf-parser-node',
  'pbf',
  'supercluster',
];
const REACT_NATIVE_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  'expo',
  'react-native',
  'standard-navigation',
];

function resolvePackageFile(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

// Firestore's WebChannel build, whose transport phones use. The Node build uses gRPC, whose streams
// the emulator can corrupt: https://github.com/firebase/firebase-tools/issues/8654
const NODE_PROJECT_MODULES = {
  '^@?firebase/firestore$': resolvePackageFile('@firebase/firestore', 'dist/index.cjs.js'),
};

// Under the React Native presets these resolve to ES modules, so tests load their CommonJS builds.
const MOBILE_PROJECT_MODULES = {
  '^@?firebase/app$': require.resolve('@firebase/app'),
  // gRPC, because the emulator never removes the listeners of a disconnected WebChannel client.
  '^firebase/firestore$': require.resolve('@firebase/firestore'),
  '^firebase/functions$': require.resolve('@firebase/functions'),
  '^@firebase/util$': require.resolve('@firebase/util'),
  '^firebase/auth$': resolvePackageFile('@firebase/auth', 'dist/rn/index.js'),
  // A dependency of firebase-admin, which the test helpers use.
  '^uuid$': require.resolve('uuid'),
};

const commonOptions = {
  cacheDirectory: '<rootDir>/.cache/jest',
  modulePathIgnorePatterns: ['<rootDir>/.cache/', '<rootDir>/(apps|dev)/[^/]+/dist/'],
};

// Projects with the same `id` share one transform cache.
function createNodeProject(displayName, testPattern) {
  return {
    ...commonOptions,
    id: 'node',
    displayName,
    testMatch: [`<rootDir>/${testPattern}`],
    testEnvironment: 'node',
    moduleNameMapper: NODE_PROJECT_MODULES,
    transform: { '\\.m?[jt]s$': `${SETUP_DIRECTORY}/esbuild-transformer.js` },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
    setupFilesAfterEnv: [`${SETUP_DIRECTORY}/setup-teardown.ts`],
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
    moduleNameMapper: { ...preset.moduleNameMapper, ...MOBILE_PROJECT_MODULES },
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
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  testSequencer: `${SETUP_DIRECTORY}/sequencer.js`,
  watchman: false,
  projects: [
    createNodeProject('unit', '{packages,apps/functions,benchmarks,dev,scripts}/**/*.test.ts'),
    createMobileProject('mobile', 'apps/mobile/**/*.test.{ts,tsx}', iosPreset),
    createNodeProject('rules', 'tests/rules/**/*.test.ts'),
    createNodeProject('functions', 'tests/functions/**/*.test.ts'),
    createAppProject('acceptance-ios', 'tests/acceptance/*.test.tsx', iosPreset),
    createAppProject('acceptance-android', 'tests/acceptance/*.test.tsx', androidPreset),
    createAppProject('app', 'tests/app/**/*.test.tsx', iosPreset),
    createNodeProject('browser', 'tests/browser/**/*.test.ts'),
    createNodeProject('storage', 'tests/storage/**/*.test.ts'),
  ],
};
