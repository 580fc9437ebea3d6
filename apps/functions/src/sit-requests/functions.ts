import type { ServicesProvider } from '../core/services';

export function createSitRequestFunctions(_getServices: ServicesProvider) {
  return {};
}
