import { createRegionCatalog } from '@crosspaws/routing/region-catalog';
import type { Config } from './config';
import type { ServerServices } from './core/services';
import { createSmtpMailSender } from './mail/smtp-mail-sender';
import { createS3MediaStorage } from './media/s3-media-storage';
import { createGorushPushSender } from './notifications/gorush-push-sender';

export function createProductionServices(config: Config, regionsDirectory: string): ServerServices {
  return {
    regions: createRegionCatalog(regionsDirectory),
    mediaStorage: createS3MediaStorage({
      bucketUrl: config.S3_BUCKET_URL,
      privateBucketUrl: config.S3_PRIVATE_BUCKET_URL,
      mediaBaseUrl: config.MEDIA_BASE_URL,
      region: config.S3_REGION,
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    }),
    pushSender: createGorushPushSender({
      url: config.PUSH_GATEWAY_URL,
      accessToken: config.PUSH_GATEWAY_TOKEN,
      iosBundleId: config.IOS_BUNDLE_ID,
    }),
    mailSender: createSmtpMailSender({
      host: config.SMTP_HOST,
      port: config.SMTP_PORT,
      from: config.MAIL_FROM,
      security: config.SMTP_SECURITY,
      credentials: { user: config.SMTP_USER, password: config.SMTP_PASSWORD },
    }),
    operatorEmail: config.OPERATOR_EMAIL,
    signInCodeKey: config.SIGN_IN_CODE_KEY,
  };
}
