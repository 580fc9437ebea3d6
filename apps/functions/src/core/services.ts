import type { InputOf, OutputOf } from '@crosspaws/domain/core/contract';
import type { createUploadContract } from '@crosspaws/domain/media/media';
import type { RegionCatalog } from '@crosspaws/routing/region-catalog';

export type UploadRequest = InputOf<typeof createUploadContract>;
export type SignedUpload = OutputOf<typeof createUploadContract>;

/** The server half of the app's `MediaStore`. Every file lies under its owner's prefix. */
export interface MediaStorage {
  createUpload(ownerId: string, request: UploadRequest): Promise<SignedUpload>;
  /** The uid that owns the file at `url`, or null when `url` is not a file of this store. */
  getOwnerId(url: string): string | null;
  /** Succeeds when the file is already absent. */
  remove(url: string): Promise<void>;
  removeOwnerFiles(ownerId: string): Promise<void>;
}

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
  /** The HMAC key of one-time sign-in codes. */
  signInCodeKey: string;
}

/** Secrets are readable only during an invocation, so functions resolve their services lazily. */
export type ServicesProvider = () => ServerServices;
