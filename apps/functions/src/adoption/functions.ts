import type { ServicesProvider } from '../core/services';

export function createAdoptionFunctions(_getServices: ServicesProvider) {
  return {};
}
