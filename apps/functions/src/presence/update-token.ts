import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { timestampSchema } from '@crosspaws/domain/core/fields';
import type { Presence } from '@crosspaws/domain/presence/presence';
import { trailPointSchema } from '@crosspaws/domain/presence/trail';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

const KEY_BYTE_COUNT = 32;
const SIGNATURE_BYTE_COUNT = 32;

/** What an update needs from the Presence document, as it was at `updateTime`. */
export interface PresenceVersion extends Pick<Presence, 'trail' | 'fixAt' | 'expiresAt'> {
  updateTime: Timestamp;
}

const payloadSchema = z.object({
  trail: z.array(trailPointSchema),
  fixAt: timestampSchema,
  expiresAt: timestampSchema,
  updateTime: z
    .tuple([z.number(), z.number()])
    .transform(([seconds, nanoseconds]) => new Timestamp(seconds, nanoseconds)),
});

function signPayload(key: string, payload: Buffer): Buffer {
  return createHmac('sha256', key).update(payload).digest();
}

export function createUpdateTokenKey(): string {
  return randomBytes(KEY_BYTE_COUNT).toString('hex');
}

/** Signed, because other users' phones receive the `trail` that comes back in it. */
export function encodeUpdateToken(key: string, version: PresenceVersion): string {
  const { trail, fixAt, expiresAt } = version;
  const updateTime = [version.updateTime.seconds, version.updateTime.nanoseconds];
  const payload = Buffer.from(JSON.stringify({ trail, fixAt, expiresAt, updateTime }));
  return Buffer.concat([signPayload(key, payload), payload]).toString('base64url');
}

/** Undefined unless `token` was signed with `key`. */
export function decodeUpdateToken(key: string, token: string): PresenceVersion | undefined {
  const bytes = Buffer.from(token, 'base64url');
  if (bytes.length < SIGNATURE_BYTE_COUNT) return undefined;
  const signature = bytes.subarray(0, SIGNATURE_BYTE_COUNT);
  const payload = bytes.subarray(SIGNATURE_BYTE_COUNT);
  if (!timingSafeEqual(signature, signPayload(key, payload))) return undefined;
  return payloadSchema.parse(JSON.parse(payload.toString()));
}
