import type { ServicesProvider } from '../core/services';

export function createHealthFunctions(_getServices: ServicesProvider) {
  return {};
}
