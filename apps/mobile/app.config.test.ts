import { execFileSync } from 'node:child_process';
import englishPermissions from './lib/i18n/locales/en/permissions.json';
import spanishPermissions from './lib/i18n/locales/es/permissions.json';

interface NativeConfiguration {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
}

/** Runs every config plugin, without generating the native projects. */
function introspectConfiguration(): NativeConfiguration {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfiguration();

test('iOS shows our own permission texts', () => {
  expect(ios.infoPlist).toMatchObject(englishPermissions);
});

test('every iOS permission text has a Spanish translation', () => {
  expect(Object.keys(spanishPermissions)).toEqual(Object.keys(englishPermissions));
});

test.each([
  'NSLocationAlwaysUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
])('iOS does not declare %s', (key) => {
  expect(ios.infoPlist).not.toHaveProperty(key);
});

test('iOS can track a walk in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
});

test('the Android manifest adds only the permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
