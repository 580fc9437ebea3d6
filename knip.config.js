const functionsPackage = require('./apps/functions/package.json');
const mobilePackage = require('./apps/mobile/package.json');

// Tests and dev code must load the very copy of a library that the apps use, so the root package
// does not declare a second version of it.
const APP_DEPENDENCIES = Object.keys({
  ...functionsPackage.dependencies,
  ...mobilePackage.dependencies,
});

/** @type {import('knip').KnipConfig} */
module.exports = {
  ignoreBinaries: ['firebase'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      // Files that a script loads by path.
      entry: [
        'dev/functions/index.ts',
        'dev/seed/features/*.ts',
        'dev/screenshots/scenarios/*.ts',
        'benchmarks/*.bench.ts',
        '**/*.test.{ts,tsx}',
      ],
      ignoreDependencies: [...APP_DEPENDENCIES, '@firebase/.+', 'babel-jest'],
    },
    'apps/functions': { entry: ['**/*.test.ts'], includeEntryExports: true },
    'apps/mobile': { entry: ['**/*.test.{ts,tsx}'] },
    'packages/*': { entry: ['**/*.test.ts'], includeEntryExports: true },
    // Linked natively; no source file imports it.
    'dev/phone': { ignoreDependencies: ['expo-dev-client'] },
  },
};
