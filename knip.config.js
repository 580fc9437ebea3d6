/** @type {import('knip').KnipConfig} */
module.exports = {
  // A prerequisite, not a dependency.
  ignoreBinaries: ['firebase'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  // `cycles` is off by default, and `include` replaces the default issue types.
  include: [
    'files',
    'subpaths',
    'dependencies',
    'unlisted',
    'binaries',
    'unresolved',
    'exports',
    'types',
    'enumMembers',
    'namespaceMembers',
    'duplicates',
    'cycles',
  ],
  rules: { cycles: 'error' },
  workspaces: {
    '.': {
      // Files that a script loads by path.
      entry: [
        'dev/functions/index.ts',
        'dev/seed/features/*.ts',
        'tests/screenshots/scenarios/*.ts',
        'benchmarks/*.bench.ts',
        '**/*.test.{ts,tsx}',
      ],
      // jest.config.js selects a build of these dependencies of `firebase` and `firebase-admin`.
      ignoreDependencies: ['@firebase/(app|auth|firestore|functions|util)', 'uuid'],
    },
    'apps/functions': { entry: ['**/*.test.ts'], includeEntryExports: true },
    'apps/mobile': { entry: ['**/*.test.{ts,tsx}'] },
    'packages/*': { entry: ['**/*.test.ts'], includeEntryExports: true },
    'dev/phone': {
      // It re-exports the app's configuration, whose plugins apps/mobile declares.
      expo: false,
      entry: ['app.config.ts'],
    },
  },
};
