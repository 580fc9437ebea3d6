import { compact } from 'es-toolkit';
import type { MediaStorage } from '../../media/media-storage';
import { writeStoredFile } from '../../media/stored-files';
import { fetchStatus } from './fetch-status';

const PROBE_OWNER_ID = 'deployment-probe';
const PROBE_CONTENT = new TextEncoder().encode('%PDF-');

async function isReadable(url: string): Promise<boolean> {
  return (await fetchStatus(url)) === 200;
}

/** What an anonymous client can do with the bucket that holds `url`. */
async function probeAccess(storage: MediaStorage, url: string) {
  await writeStoredFile(storage, url, PROBE_CONTENT);
  try {
    const signedUrl = await storage.signRead(url, 'full');
    const [objectUrl] = signedUrl.split('?');
    const [bucketUrl] = objectUrl.split(`/${PROBE_OWNER_ID}/`);
    const [baseUrl] = url.split(`/${PROBE_OWNER_ID}/`);
    return {
      acceptsSignature: await isReadable(signedUrl),
      isServedAtBaseUrl: await isReadable(url),
      isServedAtBucketUrl: await isReadable(objectUrl),
      isListable:
        (await isReadable(`${bucketUrl}?list-type=2`)) ||
        (await isReadable(`${baseUrl}?list-type=2`)),
    };
  } finally {
    await storage.remove(url);
  }
}

export async function checkPublicBucket(storage: MediaStorage): Promise<string[]> {
  const access = await probeAccess(
    storage,
    storage.createUrl(PROBE_OWNER_ID, 'photo', 'application/pdf'),
  );
  return compact([
    !access.isServedAtBaseUrl && 'MEDIA_BASE_URL does not serve its files.',
    access.isListable && 'Anyone can list it. Allow anonymous s3:GetObject only.',
  ]);
}

export async function checkPrivateBucket(storage: MediaStorage): Promise<string[]> {
  const access = await probeAccess(
    storage,
    storage.createUrl(PROBE_OWNER_ID, 'attachment', 'application/pdf'),
  );
  return compact([
    !access.acceptsSignature && 'It refuses a signed read.',
    (access.isServedAtBaseUrl || access.isServedAtBucketUrl) &&
      'Anyone can read its files. Remove all anonymous access.',
    access.isListable && 'Anyone can list it. Remove all anonymous access.',
  ]);
}
