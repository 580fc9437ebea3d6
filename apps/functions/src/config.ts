import { trimEnd } from 'es-toolkit';
import { z } from 'zod';
import { SMTP_SECURITY_MODES } from './mail/smtp-mail-sender';

const MIN_KEY_LENGTH = 32;
const SMTP_SUBMISSION_PORT = 587;
const MAX_PORT = 65_535;

const textSchema = z.string().trim();
const httpsUrlSchema = z
  .url({ protocol: /^https$/, error: 'expected an https:// URL' })
  .transform((url) => trimEnd(url, '/'));

const requiredSettingsSchema = z.object({
  MEDIA_BASE_URL: httpsUrlSchema,
  S3_BUCKET_URL: httpsUrlSchema,
  S3_PRIVATE_BUCKET_URL: httpsUrlSchema,
  S3_REGION: textSchema,
  PUSH_GATEWAY_URL: httpsUrlSchema,
  IOS_BUNDLE_ID: textSchema,
  SMTP_HOST: textSchema,
  SMTP_USER: textSchema,
  MAIL_FROM: textSchema.includes('@', { error: 'expected an email address' }),
  OPERATOR_EMAIL: textSchema.includes('@', { error: 'expected an email address' }),
});

const secretsSchema = z.object({
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
  PUSH_GATEWAY_TOKEN: textSchema,
  SMTP_PASSWORD: textSchema,
  SIGN_IN_CODE_KEY: textSchema.min(MIN_KEY_LENGTH),
});

const configSchema = z
  .object({
    ...requiredSettingsSchema.shape,
    ...secretsSchema.shape,
    SMTP_PORT: z.coerce.number().int().min(1).max(MAX_PORT).default(SMTP_SUBMISSION_PORT),
    SMTP_SECURITY: textSchema.toLowerCase().pipe(z.enum(SMTP_SECURITY_MODES)).optional(),
  })
  .refine((config) => config.S3_PRIVATE_BUCKET_URL !== config.S3_BUCKET_URL, {
    path: ['S3_PRIVATE_BUCKET_URL'],
    error: 'expected a bucket other than S3_BUCKET_URL',
  });

export type Config = z.infer<typeof configSchema>;

export const REQUIRED_SETTING_NAMES = Object.keys(requiredSettingsSchema.shape);
export const SECRET_NAMES = Object.keys(secretsSchema.shape);

/** Throws an error that names every missing or invalid variable, and quotes no value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const presentEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const variables = Object.fromEntries(presentEntries);
  const result = configSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid (${message})` : `${name} is missing`;
  });
  throw new Error(`Invalid functions configuration: ${problems.join('; ')}`);
}
