import type { ServicesProvider } from '../core/services';

export function createPostFunctions(_getServices: ServicesProvider) {
  return {};
}
