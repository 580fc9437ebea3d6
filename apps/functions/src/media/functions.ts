import {
  createUploadContract,
  removeMediaContract,
  signMediaReadsContract,
} from '@crosspaws/domain/media/media';
import { createScheduledJob } from '../core/background';
import { createCallable } from '../core/callable';
import type { ServicesProvider } from '../core/services';
import { createUpload } from './create-upload';
import { assertOwnMedia, removeOwnedMedia } from './media-ownership';
import { isMediaReferenced } from './media-references';
import { signMediaReads } from './sign-media-reads';
import { sweepUploads } from './sweep-uploads';

export function createMediaFunctions(getServices: ServicesProvider) {
  return {
    createUpload: createCallable(getServices, createUploadContract, createUpload),
    signMediaReads: createCallable(getServices, signMediaReadsContract, signMediaReads),
    removeMedia: createCallable(getServices, removeMediaContract, async (context, { url }) => {
      assertOwnMedia(context, [url]);
      // A sender must not be able to remove a photo before its recipient reports it.
      if (await isMediaReferenced(context.db, url)) return;
      await removeOwnedMedia(context, context.uid, [url]);
    }),
    sweepUploads: createScheduledJob(getServices, 'every 60 minutes', sweepUploads),
  };
}
