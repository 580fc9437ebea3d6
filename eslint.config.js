const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids `layer` of the mobile app to import from the directories `upperLayers`. */
function restrictMobileLayer(layer, upperLayers) {
  return {
    target: `apps/mobile/${layer}`,
    from: upperLayers.map((upperLayer) => `apps/mobile/${upperLayer}`),
    message: 'Imports run one way: screens, components, hooks, stores and lib, services, domain.',
  };
}

const IMPORT_ZONES = [
  { target: ['apps', 'packages'], from: ['dev', 'tests', 'benchmarks', 'scripts'] },
  { target: 'packages', from: 'apps' },
  { target: 'packages/domain', from: 'packages/routing' },
  { target: 'apps/functions', from: 'apps/mobile' },
  { target: 'apps/mobile', from: ['apps/functions', 'packages/routing'] },
  restrictMobileLayer('components', ['screens']),
  restrictMobileLayer('hooks', ['screens', 'components']),
  restrictMobileLayer('stores', ['screens', 'components', 'hooks']),
  restrictMobileLayer('lib', ['screens', 'components', 'hooks']),
  restrictMobileLayer('services', ['screens', 'components', 'hooks', 'stores']),
  { target: 'apps/mobile/services', from: 'apps/mobile/lib', except: ['./firebase', './i18n'] },
  {
    target: 'apps/mobile/components/ui',
    from: 'apps/mobile/components',
    except: ['./ui'],
    message: 'The design system imports no feature.',
  },
];

/** Imports run one way: benchmarks, tests, dev, scripts. */
const TOOLING_IMPORT_ZONES = [
  { target: 'tests', from: 'benchmarks' },
  { target: 'dev', from: ['benchmarks', 'tests'] },
  { target: 'scripts', from: ['benchmarks', 'tests', 'dev'] },
];

const FIREBASE_IMPORTS = { regex: '^@?firebase', message: 'Only lib/ and apps/functions use it.' };

const BARREL_IMPORTS = {
  regex: '^(date-fns|es-toolkit(/[a-z]+)?)$',
  message: "Import the function's own module, because Metro bundles every export of a barrel.",
};

/** The DOM types declare these, so a missing local variable of the same name would type-check. */
const BROWSER_GLOBALS = ['document', 'event', 'length', 'location', 'name', 'origin', 'status'];

/** Node and Chromium have these, so no test would fail without them. */
const PROPERTIES_MISSING_ON_PHONES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'It is undefined in the app on a phone.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', '{apps,dev}/*/{ios,android}/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      // TypeScript checks the same, and these rules parse every imported package again.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Only Metro inlines `process.env` by name.
    files: ['{apps/functions,benchmarks,scripts,tests}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass the stand-in from an entry point in dev/.' },
        ...BROWSER_GLOBALS,
      ],
    },
  },
  {
    files: ['{dev,scripts,tests}/**/*.{ts,tsx}'],
    ignores: ['{dev,scripts}/**/*.test.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: TOOLING_IMPORT_ZONES }],
    },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: ['apps/mobile/lib/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }] },
  },
  {
    files: ['{apps/mobile,packages/domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONES],
      // A second rule of this kind, because options for one rule replace each other.
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [BARREL_IMPORTS] }],
    },
  },
  {
    files: ['apps/mobile/lib/**/*.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { name: 'react', message: 'Move it to hooks/.' }] },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [/(label|hint|title|placeholder|message|description|caption|text)$/i],
          },
          words: { exclude: ['Crosspaws', /^\P{L}+$/u] },
          'should-validate-template': true,
        },
      ],
    },
  },
]);
