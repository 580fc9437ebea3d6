import type { ErrorCode } from '@crosspaws/domain/core/errors';
import type { Services } from '../../services/services';
import { toCallableError } from '../firebase/errors';
import type { Session } from './session';

/** The part of a `Session` that a headless launch has too. */
export type UserContext = Pick<Session, 'uid' | 'services'>;

/** For unattended calls, where a network failure or a rejection is routine. Returns the code. */
export function reportIfUnexpected(
  { services }: { services: Pick<Services, 'errorReporter'> },
  error: unknown,
): ErrorCode {
  const { code } = toCallableError(error);
  if (code === 'unexpected' || code === 'invalid-input') services.errorReporter.report(error);
  return code;
}
