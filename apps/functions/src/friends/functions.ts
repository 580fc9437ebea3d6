import type { ServicesProvider } from '../core/services';

export function createFriendFunctions(_getServices: ServicesProvider) {
  return {};
}
