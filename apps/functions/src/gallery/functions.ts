import type { ServicesProvider } from '../core/services';

export function createGalleryFunctions(_getServices: ServicesProvider) {
  return {};
}
