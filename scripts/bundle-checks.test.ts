import { assertHermesBundleSize, assertProductionSources } from './bundle-checks';

describe('assertProductionSources', () => {
  test.each([
    'dev/seed/logins.ts',
    '/dev/seed/logins.ts',
    '../../dev/seed/logins.ts',
    '/node_modules/maplibre-gl/dist/maplibre-gl.js',
    '/node_modules/react-native-web/dist/index.js',
  ])('rejects a bundle that contains %s', (sourcePath) => {
    const sourcePaths = ['/apps/mobile/App.tsx', sourcePath];

    expect(() => assertProductionSources('ios', sourcePaths)).toThrow(sourcePath);
  });

  test('accepts a library that has its own dev directory', () => {
    const sourcePaths = ['/node_modules/expo/src/dev/index.js'];

    expect(() => assertProductionSources('ios', sourcePaths)).not.toThrow();
  });
});

describe('assertHermesBundleSize', () => {
  test('accepts a bundle of exactly 8 MB', () => {
    expect(() => assertHermesBundleSize('ios', 8_000_000)).not.toThrow();
  });

  test('rejects a bundle over 8 MB', () => {
    expect(() => assertHermesBundleSize('ios', 8_000_001)).toThrow('ios is 8000001 bytes');
  });
});
