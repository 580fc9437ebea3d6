import { SECOND_MS } from '@crosspaws/domain/core/time';
import { retry } from 'es-toolkit';
import { z } from 'zod';
import { hashText } from '../core/hash';
import type { PushSender, PushToken } from '../core/services';
import { PermanentPushError } from './permanent-push-error';

const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 200;
const ANDROID_CHANNEL_ID = 'updates';
const PLATFORM_CODES = { ios: 1, android: 2 };

/** Gorush passes on APNs' `reason` and FCM's error message; it reports no code of its own. */
const REJECTED_TOKEN_PATTERNS = [
  /BadDeviceToken|ExpiredToken|InvalidRegistration|NotRegistered/,
  /unregistered/i,
  /Requested entity was not found/,
  /not a valid FCM registration token/,
];

/** The message, the app's identity or the gateway's credentials are wrong. */
const PERMANENT_ERROR_PATTERNS = [
  /Bad(Certificate|CollapseId|ExpirationDate|MessageId|Priority|Topic)/,
  /DeviceTokenNotForTopic|MissingTopic|TopicDisallowed|InvalidProviderToken|InvalidPushType/,
  /Payload(Empty|TooLarge)|MessageTooBig|message is too big/i,
  /MismatchSenderId|SenderId mismatch|invalid.argument/i,
];
const TRANSIENT_CLIENT_ERROR_STATUSES = [408, 429];

export interface GorushConfig {
  /** The push endpoint, such as `https://push.example.com/api/push`. */
  url: string;
  accessToken: string;
  iosBundleId: string;
  /** Limits one `send`, retries included. */
  timeoutMs?: number;
}

/** `logs` lists only failures, and only when Gorush runs with `core.sync: true`. */
const replySchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ error: z.string() })),
});

function createStatusError(status: number): Error {
  const message = `Gorush request failed with status ${status}`;
  const isTransient = status >= 500 || TRANSIENT_CLIENT_ERROR_STATUSES.includes(status);
  return isTransient ? new Error(message) : new PermanentPushError(message);
}

function getSendResult(replyText: string, { platform }: PushToken) {
  const { counts, logs } = replySchema.parse(JSON.parse(replyText));
  if (counts === 0) throw new PermanentPushError(`Gorush has platform ${platform} disabled`);

  const error = logs.at(-1)?.error;
  if (error === undefined) return 'sent';
  if (REJECTED_TOKEN_PATTERNS.some((pattern) => pattern.test(error))) return 'token-rejected';
  const message = `Gorush could not send to platform ${platform}: ${error}`;
  const isPermanent = PERMANENT_ERROR_PATTERNS.some((pattern) => pattern.test(error));
  throw isPermanent ? new PermanentPushError(message) : new Error(message);
}

export function createGorushPushSender(config: GorushConfig): PushSender {
  const { url, accessToken, iosBundleId, timeoutMs = DEFAULT_TIMEOUT_MS } = config;

  /** On the phone, a push that is resent after a lost reply replaces the one with its `collapseId`. */
  function getPlatformFields({ platform }: PushToken, collapseId: string) {
    if (platform === 'ios') {
      // On Android, `topic` would also broadcast the push to the FCM topic of that name.
      return { topic: iosBundleId, push_type: 'alert', sound: 'default', collapse_id: collapseId };
    }
    const notification = { channel_id: ANDROID_CHANNEL_ID, tag: collapseId };
    return { android: { priority: 'high', notification } };
  }

  async function postRequest(body: string, signal: AbortSignal): Promise<string> {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    const replyText = await response.text();
    if (!response.ok) throw createStatusError(response.status);
    return replyText;
  }

  return {
    async send(token, title, body, data) {
      const notification = {
        // Gorush masks the tokens in its reply, so only a request with one can be attributed.
        tokens: [token.value],
        platform: PLATFORM_CODES[token.platform],
        title,
        message: body,
        // expo-notifications reads a push's `content.data` from the payload's `body` key.
        data: { body: data },
        ...getPlatformFields(token, hashText(JSON.stringify(data))),
      };
      const requestBody = JSON.stringify({ notifications: [notification] });
      const signal = AbortSignal.timeout(timeoutMs);
      const replyText = await retry(() => postRequest(requestBody, signal), {
        retries: RETRY_COUNT,
        delay: RETRY_DELAY_MS,
        shouldRetry: (error) => !(error instanceof PermanentPushError),
        signal,
      });
      return getSendResult(replyText, token);
    },
  };
}
