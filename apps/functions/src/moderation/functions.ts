import type { ServicesProvider } from '../core/services';

export function createModerationFunctions(_getServices: ServicesProvider) {
  return {};
}
