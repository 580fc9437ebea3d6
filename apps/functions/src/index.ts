import { join } from 'node:path';
import { createRegionCatalog } from '@crosspaws/routing/region-catalog';
import { memoize } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { parseConfig, REQUIRED_SETTING_NAMES, SECRET_NAMES, type Config } from './config';
import type { ServerServices } from './core/services';
import { createFunctions } from './create-functions';
import { createSmtpMailSender } from './mail/smtp-mail-sender';
import { createS3MediaStorage } from './media/s3-media-storage';
import { createGorushPushSender } from './notifications/gorush-push-sender';

function createServices(config: Config): ServerServices {
  return {
    regions: createRegionCatalog(join(__dirname, 'regions')),
    mediaStorage: createS3MediaStorage({
      bucketUrl: config.S3_BUCKET_URL,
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
    signInCodeKey: config.SIGN_IN_CODE_KEY,
  };
}

const getServices = memoize(() => createServices(parseConfig(process.env)));

// Declared values make `firebase deploy` ask for any that is missing.
for (const name of REQUIRED_SETTING_NAMES) defineString(name);
setGlobalOptions({ secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

// A deployment loads this module without secrets, so validation waits for an instance's start.
onInit(getServices);
initializeApp();

module.exports = createFunctions(getServices);
