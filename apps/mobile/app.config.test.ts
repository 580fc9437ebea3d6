import { execFileSync } from 'node:child_process';
import englishPermissions from './lib/i18n/locales/en/permissions.json';
import spanishPermissions from './lib/i18n/locales/es/permissions.json';

type Elements = { $: Record<string, string> }[];

interface NativeConfiguration {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: {
      manifest: { 'uses-permission': Elements; application: { 'meta-data': Elements }[] };
    };
  };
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

test('iOS adopts the scene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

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
  'NSLocalNetworkUsageDescription',
])('iOS does not declare %s', (key) => {
  expect(ios.infoPlist).not.toHaveProperty(key);
});

test('iOS explains the motion API that expo-location links', () => {
  expect(ios.infoPlist).toHaveProperty('NSMotionUsageDescription');
});

test('location is the only background mode on iOS', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test("neither platform declares the development client's scheme", () => {
  expect(JSON.stringify([ios.infoPlist, android.manifest])).not.toContain('exp+');
});

test("FCM's default channel is the one that an offline sign-out disables", () => {
  const [application] = android.manifest.manifest.application;

  expect(application['meta-data'].map((element) => element.$)).toContainEqual({
    'android:name': 'com.google.firebase.messaging.default_notification_channel_id',
    'android:value': 'signed-out',
  });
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
