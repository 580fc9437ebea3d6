import type { ServicesProvider } from '../core/services';

export function createLostDogFunctions(_getServices: ServicesProvider) {
  return {};
}
