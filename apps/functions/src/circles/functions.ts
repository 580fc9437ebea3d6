import type { ServicesProvider } from '../core/services';

export function createCircleFunctions(_getServices: ServicesProvider) {
  return {};
}
