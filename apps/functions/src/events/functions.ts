import type { ServicesProvider } from '../core/services';

export function createEventFunctions(_getServices: ServicesProvider) {
  return {};
}
