import { createUploadContract, removeMediaContract } from '@crosspaws/domain/media/media';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { assertOwnMedia } from './media-ownership';

export function createMediaFunctions(getServices: ServicesProvider) {
  return {
    createUpload: createCallable(getServices, createUploadContract, (context, request) =>
      context.mediaStorage.createUpload(context.uid, request),
    ),
    removeMedia: createCallable(getServices, removeMediaContract, (context, { url }) => {
      assertOwnMedia(context, [url]);
      return context.mediaStorage.remove(url);
    }),
  };
}
