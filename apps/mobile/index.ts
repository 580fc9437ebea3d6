import { createFirebaseClient } from './lib/firebase/client';
import { registerApp } from './register-app';
import { parseConfiguration } from './services/configuration';
import { reportUncaughtErrors } from './services/error-reporter/uncaught-errors';
import { createPhoneServices } from './services/phone-services';

// Expo inlines a variable only where it is written out as `process.env.EXPO_PUBLIC_NAME`.
const { firebaseOptions, ...serviceOptions } = parseConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  EXPO_PUBLIC_MEDIA_BASE_URL: process.env.EXPO_PUBLIC_MEDIA_BASE_URL,
  EXPO_PUBLIC_APP_STORE_URL: process.env.EXPO_PUBLIC_APP_STORE_URL,
  EXPO_PUBLIC_PLAY_STORE_URL: process.env.EXPO_PUBLIC_PLAY_STORE_URL,
  EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  EXPO_PUBLIC_DELETION_URL: process.env.EXPO_PUBLIC_DELETION_URL,
});

const firebase = createFirebaseClient(firebaseOptions);
const services = createPhoneServices({ firebase, ...serviceOptions });

reportUncaughtErrors(services.errorReporter);
registerApp(services);
