import type { ServicesProvider } from '../core/services';

export function createAuthFunctions(_getServices: ServicesProvider) {
  return {};
}
