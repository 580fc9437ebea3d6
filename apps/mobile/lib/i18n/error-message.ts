import { toCallableError } from '../firebase/errors';
import { i18n } from './i18n';

export function getErrorMessage(error: unknown): string {
  return i18n.t(toCallableError(error).code, { ns: 'errors' });
}
