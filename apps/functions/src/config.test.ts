import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { parseConfig, REQUIRED_SETTING_NAMES, SECRET_NAMES } from './config';

const environment = {
  ...parseEnv(readFileSync(join(__dirname, '../.env.example'), 'utf8')),
  ...Object.fromEntries(SECRET_NAMES.map((name) => [name, 'x'.repeat(32)])),
};

test('.env.example with the secrets is a valid configuration', () => {
  expect(parseConfig(environment)).toMatchObject({ SMTP_PORT: 587, SMTP_SECURITY: 'starttls' });
});

test.each([...REQUIRED_SETTING_NAMES, ...SECRET_NAMES])('a missing %s is named', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(`${name} is missing`);
});

test('every blank value is named in one error', () => {
  expect(() => parseConfig({ ...environment, S3_REGION: '', SMTP_HOST: ' ' })).toThrow(
    'S3_REGION is missing; SMTP_HOST is missing',
  );
});

test('a URL without TLS is rejected', () => {
  expect(() => parseConfig({ ...environment, S3_BUCKET_URL: 'http://s3.example.com/a' })).toThrow(
    'S3_BUCKET_URL is invalid (expected an https:// URL)',
  );
});

test('the public bucket is rejected as the private bucket', () => {
  const url = 'https://s3.example.com/media';

  expect(() =>
    parseConfig({ ...environment, S3_BUCKET_URL: url, S3_PRIVATE_BUCKET_URL: `${url}/` }),
  ).toThrow('S3_PRIVATE_BUCKET_URL is invalid');
});

test('a short key is rejected without being quoted', () => {
  const parseShortKey = () => parseConfig({ ...environment, SIGN_IN_CODE_KEY: 'hunter2' });

  expect(parseShortKey).toThrow('SIGN_IN_CODE_KEY is invalid');
  expect(parseShortKey).not.toThrow('hunter2');
});

test.each([
  ['MEDIA_BASE_URL', ' https://media.example.com/ ', 'https://media.example.com'],
  ['PUSH_GATEWAY_TOKEN', 'token\n', 'token'],
  ['SMTP_SECURITY', 'TLS', 'tls'],
  ['SMTP_PORT', '', 587],
])('%s=%j is read as %j', (name, value, expected) => {
  expect(parseConfig({ ...environment, [name]: value })).toHaveProperty(name, expected);
});
