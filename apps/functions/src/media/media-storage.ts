import { randomUUID } from 'node:crypto';
import {
  MEDIA_SIZES,
  type ContentType,
  type MediaKind,
  type MediaSize,
} from '@crosspaws/domain/media/media';
import { getSizedPath, parseMediaUrl, toPrivateUrl } from '@crosspaws/domain/media/media-url';
import { difference, forEachAsync } from 'es-toolkit';

const EXTENSIONS: Record<ContentType, string> = {
  'image/jpeg': 'jpg',
  'image/webp': 'webp',
  'application/pdf': 'pdf',
};
const UPLOAD_URL_LIFETIME_S = 600;
const READ_URL_LIFETIME_S = 300;
const DELETE_CONCURRENCY = 10;

/** What the signature of a PUT request fixes besides its key. */
interface UploadContent {
  contentType: ContentType;
  sizeBytes: number;
}

export interface Bucket {
  signUpload(key: string, content: UploadContent, lifetimeS: number): Promise<string>;
  signRead(key: string, lifetimeS: number): Promise<string>;
  /** Succeeds when the object is already absent. */
  deleteObject(key: string): Promise<void>;
  /** One page in ascending order. It is empty after the last key. */
  listKeys(prefix: string, afterKey?: string): Promise<string[]>;
}

async function deletePrefix(bucket: Bucket, prefix: string, keptKeys: string[]): Promise<void> {
  let keys = await bucket.listKeys(prefix);
  while (keys.length > 0) {
    await forEachAsync(difference(keys, keptKeys), (key) => bucket.deleteObject(key), {
      concurrency: DELETE_CONCURRENCY,
    });
    keys = await bucket.listKeys(prefix, keys.at(-1));
  }
}

/** The server half of the app's `MediaStore`. `baseUrl` serves `publicBucket` to anyone. */
export function createMediaStorage(baseUrl: string, publicBucket: Bucket, privateBucket: Bucket) {
  function locateObject(url: string, size: MediaSize) {
    const file = parseMediaUrl(baseUrl, url);
    if (!file) throw new Error(`url is not a file under the media base URL ${baseUrl}`);
    const key = getSizedPath(`${file.ownerId}/${file.fileName}`, size);
    return { bucket: file.isPrivate ? privateBucket : publicBucket, key };
  }

  return {
    /** Anyone who has a public file's URL can read it, so the name is unguessable. */
    createUrl(ownerId: string, kind: MediaKind, contentType: ContentType): string {
      const url = `${baseUrl}/${ownerId}/${randomUUID()}.${EXTENSIONS[contentType]}`;
      return kind === 'photo' ? url : toPrivateUrl(url);
    },

    /** Null when `url` is not a file of this store. */
    parseUrl(url: string) {
      return parseMediaUrl(baseUrl, url);
    },

    async signUpload(url: string, size: MediaSize, content: UploadContent): Promise<string> {
      const { bucket, key } = locateObject(url, size);
      return bucket.signUpload(key, content, UPLOAD_URL_LIFETIME_S);
    },

    async signRead(url: string, size: MediaSize, lifetimeS = READ_URL_LIFETIME_S): Promise<string> {
      const { bucket, key } = locateObject(url, size);
      return bucket.signRead(key, lifetimeS);
    },

    /** Removes the file with its thumbnails. Succeeds when they are already absent. */
    async remove(url: string): Promise<void> {
      const objects = MEDIA_SIZES.map((size) => locateObject(url, size));
      await Promise.all(objects.map(({ bucket, key }) => bucket.deleteObject(key)));
    },

    async removeOwnerFiles(ownerId: string, keptUrls: string[] = []): Promise<void> {
      const keptKeys = keptUrls
        .filter((url) => parseMediaUrl(baseUrl, url))
        .flatMap((url) => MEDIA_SIZES.map((size) => locateObject(url, size).key));
      await deletePrefix(publicBucket, `${ownerId}/`, keptKeys);
      await deletePrefix(privateBucket, `${ownerId}/`, keptKeys);
    },

    /** One page, without thumbnails. `nextCursor` is null after the last file. */
    async listPublicUrls(cursor: string | null) {
      const keys = await publicBucket.listKeys('', cursor ?? undefined);
      const urls = keys
        .map((key) => `${baseUrl}/${key}`)
        .filter((url) => parseMediaUrl(baseUrl, url));
      return { urls, nextCursor: keys.at(-1) ?? null };
    },
  };
}

export type MediaStorage = ReturnType<typeof createMediaStorage>;
