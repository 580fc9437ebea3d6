import type { ServicesProvider } from '../core/services';

export function createDogFunctions(_getServices: ServicesProvider) {
  return {};
}
