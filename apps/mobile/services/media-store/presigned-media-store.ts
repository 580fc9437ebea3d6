import { CallableError } from '@crosspaws/domain/core/errors';
import {
  createUploadContract,
  MAX_MEDIA_SIZE_BYTES,
  removeMediaContract,
} from '@crosspaws/domain/media/media';
import { trimEnd } from 'es-toolkit/string';
import { callFunction } from '../../lib/firebase/call-function';
import type { FirebaseClient } from '../../lib/firebase/client';
import type { FileService } from '../files/file-service';
import type { MediaStore } from './media-store';
import { runTransfer } from './run-transfer';

/** Admits no dot segment, escape, query or fragment, so a key cannot leave `mediaBaseUrl`. */
const OBJECT_KEY_PATTERN = /^[\w-]+(\/[\w-]+)*\.(jpg|pdf)$/;

export function createMediaStore(
  firebase: FirebaseClient,
  files: FileService,
  mediaBaseUrl: string,
): MediaStore {
  const urlPrefix = `${trimEnd(mediaBaseUrl, '/')}/`;

  return {
    async put({ uri, contentType }, kind, signal) {
      const sizeBytes = await files.getSizeBytes(uri);
      if (sizeBytes > MAX_MEDIA_SIZE_BYTES[kind]) throw new CallableError('file-too-large');
      const request = { kind, contentType, sizeBytes };
      const upload = await callFunction(firebase, createUploadContract, request);
      await runTransfer(
        (options) => files.uploadFile(uri, upload.uploadUrl, upload.headers, options),
        signal,
      );
      return upload.url;
    },

    remove(url) {
      return callFunction(firebase, removeMediaContract, { url });
    },

    isStoredUrl(url) {
      return url.startsWith(urlPrefix) && OBJECT_KEY_PATTERN.test(url.slice(urlPrefix.length));
    },
  };
}
