import { z } from 'zod';

/** English messages by stable code. The app translates by code. */
export const ERROR_MESSAGES = {
  unauthenticated: 'Please sign in again.',
  forbidden: "You don't have permission to do that.",
  'not-found': 'This is no longer available.',
  'invalid-input': "Some of those details aren't valid.",
  'rate-limited': "That's too many tries. Wait a little, then try again.",
  unavailable: "We can't reach Crosspaws. Check your connection and try again.",
  unexpected: 'Something went wrong. Please try again.',
  'update-required': 'Update Crosspaws to continue.',
  'storage-full': "This phone's storage is full. Free some space and try again.",

  'invalid-email': 'Enter an email address like ana@example.com.',
  'email-in-use': 'That email already has an account. Sign in instead.',
  'wrong-credentials': "That email and password don't match.",
  'weak-password': 'Choose a longer password.',
  'password-required': 'Enter your password, or choose a new one.',
  'account-disabled': 'This account has been disabled.',
  'incomplete-code': 'Enter all six digits.',
  'wrong-code': "That code isn't right. Check the email and try again.",
  'expired-code': 'That code has expired. Ask for a new one.',
  'too-many-code-attempts': 'Too many wrong tries. Ask for a new code.',
  'mail-unavailable': "We couldn't send the email. Try again in a moment.",
  'recent-sign-in-required': "Sign in again to confirm it's you.",
  'onboarding-required': 'Finish setting up your profile first.',

  'invalid-number': 'Enter a number, like 12.5.',
  'invalid-phone': 'Enter one phone number, in digits.',
  'date-in-future': "This can't be in the future.",
  'start-in-past': 'Choose a start in the future.',
  'start-too-late': 'Choose a start within the next 60 days.',
  'date-too-late': 'Choose a date within the next year.',
  'end-before-start': "This can't be before the first date.",
  'file-missing': 'That photo or file is no longer on this phone. Add it again.',
  'file-too-large': 'That file is too large.',
  'unsupported-file': 'Choose a photo or a PDF.',
  'unreadable-image': "We couldn't read that photo. Try another one.",
  'upload-quota': "You've reached today's limit for photos and files. Try again tomorrow.",
  'no-pdf-viewer': 'Install an app that opens PDFs to see this file.',

  'dog-not-found': 'One of those dogs is no longer in your profile.',
  'sharing-ended': 'Sharing has ended. Switch it on to share again.',
  'stale-fix': 'That position is out of date.',
  'area-limit': "You've looked at too many different areas today. New ones open again tomorrow.",
  'location-unavailable': "We can't find your position right now.",
  'inside-privacy-zone': "That's too close to your home. Choose a park or somewhere further away.",

  'invalid-coordinates': "That isn't a point on the map.",
  'outside-regions': "Routes aren't available here yet.",
  'no-nearby-street': "There's no street or path near that point.",
  'no-route': "We couldn't find a way to walk there.",
  'route-too-long': "That's too far to walk. Choose somewhere closer.",
  'too-many-avoided-points': 'There are too many dogs to avoid at once.',

  blocked: "You can't contact this owner.",
  'not-friends': 'You can only invite friends.',
  'friend-limit': "There's no room for more friends on one of your lists.",
  'already-accepted': 'That was accepted in the meantime, so we left it as it is.',
  'changed-meanwhile': 'That changed in the meantime. Take another look first.',
  'walk-closed': 'This walk was cancelled or has finished.',
  'walk-full': 'This walk is full.',
  'event-closed': 'This event was cancelled or has finished.',
  'event-full': 'This event is full.',
  'capacity-below-attendance': 'More people than that are already going.',
  'host-cannot-leave': "You're the host. Cancel it instead.",

  'already-reported-lost': 'This dog already has an open report.',
  'already-reunited': 'This dog is already back home.',
  'seen-before-loss': "That's before the dog went missing.",
  'not-a-member': 'Only members of this circle can do that.',
  'circle-full': 'This circle is full.',
  'admin-cannot-leave': 'Make another member the admin before you leave.',
  'request-closed': 'This request is no longer open.',
  'own-request': "You can't offer to help with your own request.",
  'listing-closed': "This dog isn't taking applications right now.",
  'too-many-photos': 'A listing holds up to 6 photos, and more were added on another phone.',
  'last-photo': 'A listing needs a photo, and the others were removed on another phone.',
  'own-listing': "You can't apply to your own listing.",
  'already-applied': "You've already applied for this dog.",
  'no-accepted-application': 'Accept an application first.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export const errorCodeSchema = z.custom<ErrorCode>(
  (value) => typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value),
);

/** The shape of an `HttpsError`'s details and of a refinement's params. */
export const errorDetailsSchema = z.object({ errorCode: errorCodeSchema });

/** An expected rejection, whose message is safe to show to the user. */
export class CallableError extends Error {
  override readonly name = 'CallableError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, options?: ErrorOptions) {
    super(ERROR_MESSAGES[code], options);
    this.code = code;
  }
}

/** The code that `withErrorCode` attached to a failed refinement, if any. */
export function getIssueErrorCode(issue: {
  code?: string;
  params?: unknown;
}): ErrorCode | undefined {
  return errorDetailsSchema.safeParse(issue.params).data?.errorCode;
}
