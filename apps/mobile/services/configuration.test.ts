import { parseConfiguration } from './configuration';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.token',
  EXPO_PUBLIC_MEDIA_BASE_URL: 'https://media.example.com',
  EXPO_PUBLIC_APP_STORE_URL: 'https://apps.example.com/crosspaws',
  EXPO_PUBLIC_PLAY_STORE_URL: 'https://play.example.com/crosspaws',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  EXPO_PUBLIC_DELETION_URL: 'https://example.com/delete-account',
};

test('maps the variables to service options', () => {
  expect(parseConfiguration(ENVIRONMENT)).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'project-id', appId: 'app-id' },
    mapboxToken: 'pk.token',
    mediaBaseUrl: 'https://media.example.com',
    links: {
      storeUrl: 'https://apps.example.com/crosspaws',
      supportEmail: 'support@example.com',
      deletionUrl: 'https://example.com/delete-account',
    },
  });
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: undefined })).toThrow(
    `${name} is missing`,
  );
});

test.each([
  ['EXPO_PUBLIC_MAPBOX_TOKEN', ' ', 'is missing'],
  ['EXPO_PUBLIC_MAPBOX_TOKEN', 'sk.secret', 'must be a public token'],
  ['EXPO_PUBLIC_MEDIA_BASE_URL', 'http://media.example.com', 'must be an https URL'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'mailto:support@example.com', 'must be an email address'],
])('rejects %s="%s"', (name, value, problem) => {
  expect(() => parseConfiguration({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} ${problem}`);
});
