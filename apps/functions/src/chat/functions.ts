import type { ServicesProvider } from '../core/services';

export function createChatFunctions(_getServices: ServicesProvider) {
  return {};
}
