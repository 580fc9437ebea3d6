import type { ServicesProvider } from '../core/services';

export function createPlannedWalkFunctions(_getServices: ServicesProvider) {
  return {};
}
