import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  type requestSignInCodeContract,
} from '@crosspaws/domain/auth/sign-in-code';
import type { InputOf, RateLimit } from '@crosspaws/domain/core/contract';
import { CallableError } from '@crosspaws/domain/core/errors';
import { DAY_MS, HOUR_MS } from '@crosspaws/domain/core/time';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import type { ServerContext } from '../core/context';
import { enforceRateLimit } from '../core/rate-limit';
import { formatCodeMail } from './code-mail';
import { getCodeRecordRef, hashCode } from './code-record';

const ADDRESS_RATE_LIMITS: RateLimit[] = [
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: DAY_MS },
];

/** The loggable part of an SMTP error; its message can quote the recipient's address. */
const mailErrorSchema = z.object({
  code: z.string().optional(),
  responseCode: z.number().optional(),
});

/** Never looks up the account, so neither the reply nor its timing reveals whether one exists. */
export async function requestSignInCode(
  context: ServerContext,
  { email, language }: InputOf<typeof requestSignInCodeContract>,
): Promise<void> {
  const recordRef = getCodeRecordRef(context, email);
  for (const rateLimit of ADDRESS_RATE_LIMITS) {
    await enforceRateLimit(context, `signInCodes/${recordRef.id}`, rateLimit);
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  try {
    await context.mailSender.send({ to: email, ...formatCodeMail(language, code) });
  } catch (error) {
    logger.error('Sending a sign-in code failed', mailErrorSchema.safeParse(error).data);
    throw new CallableError('mail-unavailable');
  }
  // Stored last, so that a failed resend leaves the delivered code valid.
  await recordRef.set({
    id: recordRef.id,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    deleteAt: Timestamp.fromMillis(context.now + CODE_LIFETIME_MS),
  });
}
