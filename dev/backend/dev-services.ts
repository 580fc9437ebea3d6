import type { ServerServices } from '@crosspaws/functions/core/services';
import { createSmtpMailSender } from '@crosspaws/functions/mail/smtp-mail-sender';
import { createRegionCatalog } from '@crosspaws/routing/region-catalog';
import {
  getDevServerUrl,
  getMediaBaseUrl,
  LOOPBACK_HOST,
  type BackendAddresses,
} from './addresses';
import { createFakeMediaStorage } from './fake-media-storage';
import { createFakePushSender } from './fake-push-sender';
import { REGIONS_DIRECTORY } from './paths';

/** The fakes keep their state in the dev server, so every process that creates them shares it. */
export function createDevServices(
  addresses: BackendAddresses,
  regionsDirectory = REGIONS_DIRECTORY,
): ServerServices {
  return {
    regions: createRegionCatalog(regionsDirectory),
    mediaStorage: createFakeMediaStorage(getMediaBaseUrl(addresses)),
    pushSender: createFakePushSender(getDevServerUrl(addresses)),
    mailSender: createSmtpMailSender({
      host: LOOPBACK_HOST,
      port: addresses.ports.smtp,
      security: 'none',
      from: 'Crosspaws <hello@example.com>',
    }),
    operatorEmail: 'operator@example.com',
    signInCodeKey: 'dev-sign-in-code-key',
  };
}
