import type { RegionCatalog } from '@crosspaws/routing/region-catalog';
import type { MediaStorage } from '../media/media-storage';

export interface PushToken {
  value: string;
  platform: 'ios' | 'android';
}

/** The server half of `PushSender`. `send` throws when the gateway is unreachable. */
export interface PushSender {
  send(
    token: PushToken,
    title: string,
    body: string,
    data: Record<string, string>,
  ): Promise<'sent' | 'token-rejected'>;
}

export interface MailSender {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface ServerServices {
  regions: RegionCatalog;
  mediaStorage: MediaStorage;
  pushSender: PushSender;
  mailSender: MailSender;
  /** The address that is told of new abuse reports. */
  operatorEmail: string;
  /** The HMAC key of one-time sign-in codes. */
  signInCodeKey: string;
}

/** Secrets are readable only during an invocation, so functions resolve their services lazily. */
export type ServicesProvider = () => ServerServices;
