import { CallableError } from '@crosspaws/domain/core/errors';
import {
  createUploadContract,
  listMediaSizes,
  MAX_MEDIA_SIZE_BYTES,
  MAX_SIGNED_READ_COUNT,
  removeMediaContract,
  signMediaReadsContract,
  type MediaKind,
  type MediaSize,
} from '@crosspaws/domain/media/media';
import { parseMediaUrl } from '@crosspaws/domain/media/media-url';
import DataLoader from 'dataloader';
import { trimEnd } from 'es-toolkit/string/trimEnd';
import { callFunction } from '../../lib/firebase/call-function';
import type { FirebaseClient } from '../../lib/firebase/client';
import { detectContentType } from '../files/content-type';
import type { FileService } from '../files/file-service';
import { createLocalCopies } from './local-copies';
import type { MediaStore } from './media-store';
import { runTransfer } from './run-transfer';

/** Lets the photos of one screen share a request for their signatures. */
const SIGNATURE_BATCH_DELAY_MS = 10;

interface SizedFile {
  size: MediaSize;
  uri: string;
}

function createReadSigner(firebase: FirebaseClient) {
  const loader = new DataLoader(
    async (requestedFiles: readonly { url: string; size: MediaSize }[]) => {
      const input = { files: [...requestedFiles] };
      return (await callFunction(firebase, signMediaReadsContract, input)).readUrls;
    },
    {
      cache: false,
      maxBatchSize: MAX_SIGNED_READ_COUNT,
      batchScheduleFn: (sendBatch) => setTimeout(sendBatch, SIGNATURE_BATCH_DELAY_MS),
    },
  );
  return (url: string, size: MediaSize) => loader.load({ url, size });
}

export function createMediaStore(
  firebase: FirebaseClient,
  files: FileService,
  mediaBaseUrl: string,
): MediaStore {
  const baseUrl = trimEnd(mediaBaseUrl, '/');
  const { addLocalCopy, ...localCopies } = createLocalCopies(files, createReadSigner(firebase));
  const unfinishedUrlsByUri = new Map<string, string>();

  async function uploadSizes(
    sourceUri: string,
    sizedFiles: SizedFile[],
    kind: MediaKind,
    signal?: AbortSignal,
  ) {
    const contentType = await detectContentType(files, sizedFiles[0].uri);
    const { url, uploadUrls } = await callFunction(firebase, createUploadContract, {
      kind,
      contentType,
      byteCounts: await Promise.all(sizedFiles.map(({ uri }) => files.getSizeBytes(uri))),
      retriedUrl: unfinishedUrlsByUri.get(sourceUri) ?? null,
    });
    unfinishedUrlsByUri.set(sourceUri, url);
    const headers = { 'Content-Type': contentType };
    for (const [index, { uri }] of sizedFiles.entries()) {
      const uploadUrl = uploadUrls[index];
      await runTransfer((options) => files.uploadFile(uri, uploadUrl, headers, options), signal);
    }
    unfinishedUrlsByUri.delete(sourceUri);
    return url;
  }

  /** Saves the uploader a download. A full disk must not fail an upload that has succeeded. */
  async function keepUploadedCopies(url: string, sizedFiles: SizedFile[]): Promise<void> {
    try {
      for (const { size, uri } of sizedFiles) await addLocalCopy(url, size, uri);
    } catch (error) {
      if (!(error instanceof CallableError && error.code === 'storage-full')) throw error;
    }
  }

  return {
    ...localCopies,

    async put(file, kind, signal) {
      const uri = await files.resolveUri(file.uri);
      const sizeBytes = await files.getSizeBytes(uri);
      if (sizeBytes > MAX_MEDIA_SIZE_BYTES[kind]) throw new CallableError('file-too-large');

      const thumbnails: SizedFile[] = [];
      try {
        for (const size of listMediaSizes(kind).filter((mediaSize) => mediaSize !== 'full')) {
          thumbnails.push({ size, uri: await files.createThumbnail(uri, size) });
        }
        const sizedFiles: SizedFile[] = [{ size: 'full', uri }, ...thumbnails];
        const url = await uploadSizes(file.uri, sizedFiles, kind, signal);
        if (kind !== 'photo') await keepUploadedCopies(url, sizedFiles);
        return url;
      } finally {
        await Promise.all(thumbnails.map((thumbnail) => files.deleteFile(thumbnail.uri)));
      }
    },

    remove(url) {
      return callFunction(firebase, removeMediaContract, { url });
    },

    parseUrl(url) {
      return parseMediaUrl(baseUrl, url);
    },
  };
}
