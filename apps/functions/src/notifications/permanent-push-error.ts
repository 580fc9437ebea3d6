/** A refusal by the gateway or the platform that sending the same push again cannot change. */
export class PermanentPushError extends Error {
  override readonly name = 'PermanentPushError';
}
