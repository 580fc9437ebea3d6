import { CallableError, errorDetailsSchema, type ErrorCode } from '@crosspaws/domain/core/errors';
import { z } from 'zod';

const firebaseErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });

const ERROR_CODE_BY_FIREBASE_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'wrong-credentials',
  'auth/invalid-email': 'invalid-email',
  'auth/network-request-failed': 'unavailable',
  'auth/requires-recent-login': 'recent-sign-in-required',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-not-found': 'wrong-credentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak-password',
  'auth/wrong-password': 'wrong-credentials',
  'functions/aborted': 'unavailable',
  'functions/cancelled': 'unavailable',
  'functions/deadline-exceeded': 'unavailable',
  // The Functions SDK reports a network failure as `internal`.
  'functions/internal': 'unavailable',
  'functions/resource-exhausted': 'rate-limited',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unavailable',
  // A gateway's or a captive portal's HTTP status, such as 502.
  'functions/unknown': 'unavailable',
  aborted: 'unavailable',
  cancelled: 'unavailable',
  'deadline-exceeded': 'unavailable',
  'not-found': 'not-found',
  'permission-denied': 'forbidden',
  'resource-exhausted': 'rate-limited',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
  // Firestore's own SDK treats these two as transient too.
  internal: 'unavailable',
  unknown: 'unavailable',
};

function getErrorCode(error: unknown): ErrorCode {
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) return 'unexpected';
  const serverCode = errorDetailsSchema.safeParse(firebaseError.details).data?.errorCode;
  return serverCode ?? ERROR_CODE_BY_FIREBASE_CODE[firebaseError.code] ?? 'unexpected';
}

/** Maps any thrown value to a translatable error. The code `unexpected` marks a defect. */
export function toCallableError(error: unknown): CallableError {
  if (error instanceof CallableError) return error;
  return new CallableError(getErrorCode(error), { cause: error });
}
