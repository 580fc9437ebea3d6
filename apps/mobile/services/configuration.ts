import { Platform } from 'react-native';
import { z } from 'zod';

const requiredTextSchema = z.string('is missing').trim().min(1, 'is missing');
const httpsUrlSchema = requiredTextSchema.pipe(
  z.url({ protocol: /^https$/, error: 'must be an https URL' }),
);

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  EXPO_PUBLIC_MAPBOX_TOKEN: requiredTextSchema.pipe(
    z.string().startsWith('pk.', 'must be a public token, which starts with "pk."'),
  ),
  EXPO_PUBLIC_MEDIA_BASE_URL: httpsUrlSchema,
  EXPO_PUBLIC_APP_STORE_URL: httpsUrlSchema,
  EXPO_PUBLIC_PLAY_STORE_URL: httpsUrlSchema,
  EXPO_PUBLIC_SUPPORT_EMAIL: requiredTextSchema.pipe(z.email('must be an email address')),
  EXPO_PUBLIC_DELETION_URL: httpsUrlSchema,
});

type Environment = Record<keyof z.input<typeof environmentSchema>, string | undefined>;

/** Throws an error that names every missing or invalid variable. */
export function parseConfiguration(environment: Environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid configuration: ${problems.join('; ')}. See apps/mobile/.env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    mapboxToken: data.EXPO_PUBLIC_MAPBOX_TOKEN,
    mediaBaseUrl: data.EXPO_PUBLIC_MEDIA_BASE_URL,
    links: {
      storeUrl:
        Platform.OS === 'ios' ? data.EXPO_PUBLIC_APP_STORE_URL : data.EXPO_PUBLIC_PLAY_STORE_URL,
      supportEmail: data.EXPO_PUBLIC_SUPPORT_EMAIL,
      deletionUrl: data.EXPO_PUBLIC_DELETION_URL,
    },
  };
}
