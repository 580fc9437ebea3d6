import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';
import englishPermissions from './lib/i18n/locales/en/permissions.json';
import spanishPermissions from './lib/i18n/locales/es/permissions.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.crosspaws';

// Copies of theme/tokens.ts: Expo's config loader does not compile imported TypeScript.
const BRAND_COLOR = '#0066d6';
const BACKGROUND_COLORS = { light: '#f2f2f7', dark: '#000000' };

/** Absolute, so that an Expo project in another directory can reuse this configuration. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

/** expo-task-manager declares this mode, but a location task needs only `location`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/**
 * Expo applies expo-dev-client's plugin whenever the package resolves, even from another workspace.
 * Recording it as applied omits its `exp+` scheme and its local network permission.
 */
const withoutDevClient = createRunOncePlugin<void>((config) => config, 'expo-dev-client');

/** What the release and the development build share. */
export const sharedConfig: ExpoConfig = {
  name: 'Crosspaws',
  slug: 'crosspaws',
  scheme: 'crosspaws',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  locales: { en: { ios: englishPermissions }, es: { ios: spanishPermissions } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Lets a proximity alert through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
    // A backup would copy the session, the cached records and unsent writes to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // expo-task-manager delivers fixes through persisted jobs, which require this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Without it, Android 12 and later may delay a medication reminder.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    // Built with Xcode 27, an app without the scene life cycle terminates at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishPermissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but the App Store refuses a binary that links the API without it.
        motionUsagePermission: englishPermissions.NSMotionUsageDescription,
        // Together these keep a walk running on "While using" permission.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: getAssetPath('notification-icon.png'),
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPermissions.NSCameraUsageDescription,
        photosPermission: englishPermissions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: getAssetPath('notification-icon.png'),
        color: BRAND_COLOR,
        // Discards pushes after an offline sign-out; see phone-push-sender.ts.
        defaultChannel: 'signed-out',
      },
    ],
    [
      'expo-splash-screen',
      // Matches LaunchScreen, which replaces it.
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default withoutDevClient(withoutBackgroundFetch({ ...sharedConfig }));
