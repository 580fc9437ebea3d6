import { CallableError } from '@crosspaws/domain/core/errors';

/** Refuses an action that the user confirmed while their screen showed another status. */
export function assertExpectedStatus<Status extends string>(
  { status }: { status: Status },
  expectedStatus: NoInfer<Status> | undefined,
): void {
  if (expectedStatus !== undefined && status !== expectedStatus) {
    throw new CallableError('changed-meanwhile');
  }
}
